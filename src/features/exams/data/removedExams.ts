import * as z from 'zod/mini';
import { setMembership } from '@/shared/collections';
import { defineRecord } from '@/shared/storage/record';
import type { RecordStore } from '@/shared/storage/RecordStore';

export const removedExamIdsRecord = defineRecord({
  key: 'removedExamIds',
  version: 1,
  schema: z.array(z.string()),
  initialValue: [],
});

export function setExamRemoved(
  records: RecordStore,
  examId: string,
  isRemoved: boolean,
): Promise<void> {
  return records.update(removedExamIdsRecord, ids => setMembership(ids, examId, isRemoved));
}
