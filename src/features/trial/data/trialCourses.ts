import {
  EMPTY_OFFERING_DETAILS,
  offeringDetailsSchema,
  type Offering,
} from '@nextbell/contract/offerings';
import { useMemo } from 'react';
import { sortBy } from '@/shared/collections';
import type { Runtime } from '@/shared/runtime/createRuntime';
import {
  deleteSyncedItem,
  parseSnapshot,
  saveSyncedItem,
  trialCourseCollection,
  useSyncedItems,
  type TrialCourse,
} from '@/shared/sync';

function toOffering({ course, snapshot = '' }: TrialCourse): Offering {
  return {
    ...course,
    ...(parseSnapshot(offeringDetailsSchema, snapshot) ?? EMPTY_OFFERING_DETAILS),
  };
}

/** The trial courses of `termId`, or of all terms, oldest first. May include enrolled courses. */
export function useTrialCourses(termId?: string): Offering[] {
  const items = useSyncedItems(trialCourseCollection);
  return useMemo(() => {
    const termItems = (items ?? []).filter(
      ({ course }) => termId === undefined || course.termId === termId,
    );
    return sortBy(termItems, item => item.addedAt).map(toOffering);
  }, [items, termId]);
}

/** Stores the whole offering, so that another device can show it without the catalog. */
export function addTrialCourse(runtime: Runtime, offering: Offering): Promise<void> {
  return saveSyncedItem(runtime, trialCourseCollection, {
    id: offering.id,
    course: offering,
    addedAt: Math.floor(runtime.device.clock.getNow()),
    snapshot: JSON.stringify(offeringDetailsSchema.parse(offering)),
  });
}

export function removeTrialCourse(runtime: Runtime, courseId: string): Promise<void> {
  return deleteSyncedItem(runtime, trialCourseCollection, courseId);
}
