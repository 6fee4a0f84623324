import * as z from 'zod/mini';
import { defineRecord } from '@/shared/storage/record';
import type { RecordStore } from '@/shared/storage/RecordStore';

const MAX_READ_ID_COUNT = 10_000;

export const readPostIdsRecord = defineRecord({
  key: 'readPostIds',
  version: 1,
  schema: z.array(z.string()),
  initialValue: [],
});

export function markPostsRead(records: RecordStore, postIds: Iterable<string>): Promise<void> {
  return records.update(readPostIdsRecord, readIds =>
    [...new Set([...postIds, ...readIds])].slice(0, MAX_READ_ID_COUNT),
  );
}
