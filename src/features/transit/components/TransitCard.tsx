import type { ReactNode } from 'react';
import { useNow } from '@/shared/runtime/useNow';
import type { Schedule } from '@/shared/schedule/types';
import { findDepartureMeeting, getCurrentVenue } from '../model/departure';
import { TransitSummary } from './TransitSummary';

export function TransitCard({ schedule }: { schedule: Schedule }): ReactNode {
  const now = useNow();
  const meeting = findDepartureMeeting(schedule, now);
  return <TransitSummary venue={meeting ?? getCurrentVenue(schedule, now)} bellAt={meeting?.end} />;
}
