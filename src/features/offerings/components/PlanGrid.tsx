import type { Offering } from '@nextbell/contract/offerings';
import type { ReactNode } from 'react';
import { buildPlanBlocks, type Plan, type PlannedCourse } from '@/features/trial';
import { WeekGrid } from '@/shared/design-system/WeekGrid';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { getBellTimes } from '@/shared/schedule/meetings';

interface PlanGridProps {
  plan: Plan;
  /** Called for a trial course. An enrolled course opens its own screen. */
  onOpen: (offering: Offering) => void;
}

export function PlanGrid({ plan, onOpen }: PlanGridProps): ReactNode {
  useTranslation();
  const navigate = useNavigate();

  function openCourse({ id }: PlannedCourse): void {
    const trialCourse = plan.trialCourses.find(course => course.id === id);
    if (trialCourse) onOpen(trialCourse);
    else navigate('course', { id });
  }

  return (
    <WeekGrid
      blocks={buildPlanBlocks(plan, openCourse)}
      bellTimes={getBellTimes(plan.schedule, plan.schedule.homeCampusId)}
    />
  );
}
