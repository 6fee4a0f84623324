import type { Offering } from '@nextbell/contract/offerings';
import { formatSlots } from '@/features/schedule';
import {
  findAlternativeSection,
  removeTrialCourse,
  replaceTrialCourse,
  saveTrialCourse,
  type Plan,
} from '@/features/trial';
import { runAction, showToast } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import type { Catalog } from '../model/catalog';

export interface OfferingProps {
  offering: Offering;
  plan: Plan;
  catalog: Catalog;
}

interface TrialActions {
  isEnrolled: boolean;
  isInTrial: boolean;
  /** False for a course that can be neither added nor removed. */
  canToggle: boolean;
  toggleCourse: () => void;
  /** Returns whether another section fits. */
  swapSection: () => boolean;
}

export function useTrialActions({ offering, plan, catalog }: OfferingProps): TrialActions {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const trialCourse = plan.trialCourses.find(({ id }) => id === offering.id);
  const isEnrolled = plan.schedule.courses.some(({ id }) => id === offering.id);

  function toggleCourse(): void {
    if (!trialCourse) {
      runAction(saveTrialCourse(runtime, offering));
      return;
    }
    runAction(removeTrialCourse(runtime, offering.id), {
      message: t('offerings.trial.removed'),
      undo: () => saveTrialCourse(runtime, trialCourse, trialCourse.rank),
    });
  }

  function swapSection(): boolean {
    const section = findAlternativeSection(plan, offering, catalog.offerings);
    if (!trialCourse || !section) {
      showToast({
        message: t(catalog.isComplete ? 'offerings.swap.none' : 'offerings.swap.noneYet'),
      });
      return false;
    }
    runAction(replaceTrialCourse(runtime, trialCourse, section), {
      message: t('offerings.swap.done', { time: formatSlots(plan.schedule, section.slots) }),
      undo: () => replaceTrialCourse(runtime, { ...section, rank: trialCourse.rank }, trialCourse),
    });
    return true;
  }

  const isInTrial = trialCourse !== undefined;
  return {
    isEnrolled,
    isInTrial,
    canToggle: isInTrial || !(isEnrolled || offering.isCancelled),
    toggleCourse,
    swapSection,
  };
}
