import * as z from 'zod/mini';
import { defineRecord } from '@/shared/storage/record';
import type { RecordStore } from '@/shared/storage/RecordStore';
import { sharedTimetableSchema, type SharedTimetable } from '../model/timetableCode';

export const MAX_CLASSMATE_COUNT = 100;

export const classmatesRecord = defineRecord({
  key: 'classmates',
  version: 1,
  schema: z.array(sharedTimetableSchema),
  initialValue: [],
});

export const codeSettingsRecord = defineRecord({
  key: 'timetableCodeSettings',
  version: 1,
  schema: z.object({ nickname: z.string(), includesCourseNames: z.boolean() }),
  initialValue: { nickname: '', includesCourseNames: false },
});

/** Replaces an earlier scan of the same person. */
export function saveClassmate(records: RecordStore, classmate: SharedTimetable): Promise<void> {
  return records.update(classmatesRecord, classmates => [
    ...classmates.filter(({ id }) => id !== classmate.id),
    classmate,
  ]);
}

export function removeClassmate(records: RecordStore, classmateId: string): Promise<void> {
  return records.update(classmatesRecord, classmates =>
    classmates.filter(({ id }) => id !== classmateId),
  );
}
