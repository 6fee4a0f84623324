import type { Offering } from '@nextbell/contract/offerings';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { buildPlanBlocks, saveTrialCourse, type PlannedCourse } from '@/features/trial';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { runAction } from '@/shared/design-system/toast';
import { WeekGrid } from '@/shared/design-system/WeekGrid';
import { DropTarget } from '@/shared/drag-drop/DropTarget';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { getBellTimes } from '@/shared/schedule/meetings';
import type { Planner } from '../data/usePlanner';

interface TrialPaneProps {
  planner: Planner;
  onOpen: (offering: Offering) => void;
}

/** The trial timetable beside the offerings, as a target for their rows. */
export function TrialPane({ planner: { plan, catalog }, onOpen }: TrialPaneProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigate = useNavigate();

  function addCourse(offeringId: string): void {
    const offering = catalog.offerings.find(({ id }) => id === offeringId);
    if (offering) runAction(saveTrialCourse(runtime, offering));
  }

  function openCourse({ id }: PlannedCourse): void {
    const trialCourse = plan.trialCourses.find(course => course.id === id);
    if (trialCourse) onOpen(trialCourse);
    else navigate('course', { id });
  }

  return (
    <Section title={t('offerings.trial.title')}>
      <Text variant="caption" color="quiet">
        {t('tablet.trialHint')}
      </Text>
      <DropTarget kind="course" onDrop={addCourse}>
        <WeekGrid
          blocks={buildPlanBlocks(plan, openCourse)}
          bellTimes={getBellTimes(plan.schedule, plan.schedule.homeCampusId)}
        />
      </DropTarget>
    </Section>
  );
}
