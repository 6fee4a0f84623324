import { isEqual } from 'es-toolkit/predicate';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { getTimetableQuery, useSchedule } from '@/features/schedule';
import { buildPlan, saveTrialCourse, useTrialCourses, type Plan } from '@/features/trial';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import type { ChoiceProps } from '@/shared/design-system/Chip';
import { runAction } from '@/shared/design-system/toast';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useCatalog, type CatalogState } from './useCatalog';
import { useTermChoice } from './useTermChoice';

export interface Planner extends CatalogState {
  termChoice: ChoiceProps<string>;
  plan: Plan;
  /** True if the term's timetable failed to load, so clashes with it are unknown. */
  isTimetableMissing: boolean;
}

/** The selected term's catalog and plan, refreshed while the screen is focused. */
export function usePlanner(): Planner {
  const runtime = useRuntime();
  const { termChoice, isLoaded } = useTermChoice();
  const schedule = useSchedule(termChoice.value);
  const timetableResult = useCachedQuery(getTimetableQuery(schedule.termId));
  const catalogState = useCatalog(termChoice.value, { isEnabled: isLoaded });
  const { catalog, catalogResult } = catalogState;
  const storedCourses = useTrialCourses(termChoice.value);
  const plan = useMemo(
    () =>
      buildPlan(
        schedule,
        storedCourses.map(course => ({ ...course, ...catalog.offeringById.get(course.id) })),
      ),
    [schedule, storedCourses, catalog],
  );

  // The main timetable and the audit read the stored copies, so a refresh must update them too.
  const updateStoredCourses = useEffectEvent(() => {
    for (const { id, slots, isCancelled, credits, rank } of storedCourses) {
      const offering = catalog.offeringById.get(id);
      if (offering && !isEqual(offering, { ...offering, slots, isCancelled, credits })) {
        runAction(saveTrialCourse(runtime, offering, rank));
      }
    }
  });
  const isCatalogCurrent =
    catalog.isComplete && !catalogResult.isFetching && catalogResult.errorCode === null;
  useEffect(() => {
    if (isCatalogCurrent) updateStoredCourses();
  }, [isCatalogCurrent]);

  return {
    ...catalogState,
    termChoice,
    plan,
    isTimetableMissing: !schedule.hasTimetable && timetableResult.errorCode !== null,
  };
}
