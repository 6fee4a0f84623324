import { useMemo } from 'react';
import { useTrialCourses } from '@/features/trial';
import type { Schedule } from '@/shared/schedule/types';
import { buildTrialSchedule } from '../model/dayPlan';

export function useTrialSchedule(schedule: Schedule): Schedule {
  const trialCourses = useTrialCourses();
  return useMemo(() => buildTrialSchedule(schedule, trialCourses), [schedule, trialCourses]);
}
