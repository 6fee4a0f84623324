import type { Offering } from '@nextbell/contract/offerings';
import type { ReactNode } from 'react';
import { saveTrialCourse } from '@/features/trial';
import { Section } from '@/shared/design-system/Section';
import { Text } from '@/shared/design-system/Text';
import { runAction } from '@/shared/design-system/toast';
import { DropTarget } from '@/shared/drag-drop/DropTarget';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { Planner } from '../data/usePlanner';
import { PlanGrid } from './PlanGrid';

interface TrialPaneProps {
  planner: Planner;
  onOpen: (offering: Offering) => void;
}

/** The trial timetable beside the offerings, as a target for their rows. */
export function TrialPane({ planner: { plan, catalog }, onOpen }: TrialPaneProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();

  function addCourse(offeringId: string): void {
    const offering = catalog.offeringById.get(offeringId);
    if (offering) runAction(saveTrialCourse(runtime, offering));
  }

  return (
    <Section title={t('offerings.trial.title')}>
      <Text variant="caption" color="quiet">
        {t('tablet.trialHint')}
      </Text>
      <DropTarget kind="course" onDrop={addCourse}>
        <PlanGrid plan={plan} onOpen={onOpen} />
      </DropTarget>
    </Section>
  );
}
