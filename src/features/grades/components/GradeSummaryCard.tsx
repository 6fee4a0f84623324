import type { ReactNode } from 'react';
import { Touchable } from '@/shared/design-system/Touchable';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useGradeSettings } from '../data/settings';
import { findLatestTerm } from '../model/averages';
import type { Transcript } from '../model/transcript';
import { AverageCard } from './AverageCard';

/** The latest average and the trend, as a link to Grades. */
export function GradeSummaryCard({ transcript }: { transcript: Transcript }): ReactNode {
  const navigate = useNavigate();
  const settings = useGradeSettings();
  const term = findLatestTerm(transcript);
  if (!settings || !term) return null;
  return (
    <Touchable onPress={() => navigate('grades')}>
      <AverageCard transcript={transcript} settings={settings} term={term} />
    </Touchable>
  );
}
