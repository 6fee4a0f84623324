import {
  EMPTY_OFFERING_DETAILS,
  offeringDetailsSchema,
  type Offering,
} from '@nextbell/contract/offerings';
import { useMemo } from 'react';
import * as z from 'zod/mini';
import { sortBy } from '@/shared/collections';
import type { Runtime } from '@/shared/runtime/createRuntime';
import {
  changeSyncedItem,
  deleteSyncedItem,
  parseSnapshot,
  trialCourseCollection,
  useSyncedItems,
  type TrialCourse,
} from '@/shared/sync';
import type { TrialOffering } from '../model/plan';

const snapshotSchema = z.extend(offeringDetailsSchema, { rank: z.number() });

function toTrialOffering({ course, addedAt, snapshot = '' }: TrialCourse): TrialOffering {
  return {
    ...course,
    ...EMPTY_OFFERING_DETAILS,
    rank: addedAt,
    ...parseSnapshot(snapshotSchema, snapshot),
  };
}

/** The trial courses of `termId`, or of all terms, in wish-list order. May include enrolled courses. */
export function useTrialCourses(termId?: string): TrialOffering[] {
  const items = useSyncedItems(trialCourseCollection);
  return useMemo(() => {
    const termItems = (items ?? []).filter(
      ({ course }) => termId === undefined || course.termId === termId,
    );
    return sortBy(termItems.map(toTrialOffering), course => course.rank);
  }, [items, termId]);
}

/**
 * Stores the whole offering, so that another device can show it without the catalog. `rank`
 * defaults to the time of addition, which sorts the course last.
 */
export function saveTrialCourse(
  runtime: Runtime,
  offering: Offering,
  rank?: number,
): Promise<void> {
  return changeSyncedItem(runtime, trialCourseCollection, offering.id, current => {
    const addedAt = current?.addedAt ?? Math.floor(runtime.device.clock.getNow());
    const snapshot = JSON.stringify(snapshotSchema.parse({ ...offering, rank: rank ?? addedAt }));
    return { id: offering.id, course: offering, addedAt, snapshot };
  });
}

export function removeTrialCourse(runtime: Runtime, courseId: string): Promise<void> {
  return deleteSyncedItem(runtime, trialCourseCollection, courseId);
}

/** Saves before it removes, so that a failed write cannot lose both courses. */
export async function replaceTrialCourse(
  runtime: Runtime,
  course: TrialOffering,
  replacement: Offering,
): Promise<void> {
  await saveTrialCourse(runtime, replacement, course.rank);
  await removeTrialCourse(runtime, course.id);
}

export async function reorderTrialCourses(
  runtime: Runtime,
  orderedCourses: Offering[],
): Promise<void> {
  await Promise.all(orderedCourses.map((course, rank) => saveTrialCourse(runtime, course, rank)));
}
