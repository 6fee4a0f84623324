import type { CourseOverride, OwnEntry } from '@/shared/schedule/customizations';
import type { ScheduledCourse } from '@/shared/schedule/types';
import type { RecordStore } from '@/shared/storage/RecordStore';
import { getCustomizationsRecord } from './records';

export function patchCourseOverride(
  records: RecordStore,
  { id, termId }: ScheduledCourse,
  fields: CourseOverride,
): Promise<void> {
  return records.update(getCustomizationsRecord(termId), current => ({
    ...current,
    overrideByCourseId: {
      ...current.overrideByCourseId,
      [id]: { ...current.overrideByCourseId[id], ...fields },
    },
  }));
}

/** Replaces any entry with the same id. */
export function saveOwnEntry(records: RecordStore, termId: string, entry: OwnEntry): Promise<void> {
  return records.update(getCustomizationsRecord(termId), current => ({
    ...current,
    ownEntries: [...current.ownEntries.filter(({ id }) => id !== entry.id), entry],
  }));
}

export function removeOwnEntry(
  records: RecordStore,
  termId: string,
  entryId: string,
): Promise<void> {
  return records.update(getCustomizationsRecord(termId), current => ({
    ...current,
    ownEntries: current.ownEntries.filter(({ id }) => id !== entryId),
  }));
}
