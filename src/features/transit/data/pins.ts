import * as z from 'zod/mini';
import { setMembership } from '@/shared/collections';
import { defineRecord } from '@/shared/storage/record';
import type { RecordStore } from '@/shared/storage/RecordStore';
import { useRecord } from '@/shared/storage/useRecord';

const pinnedRouteIdsRecord = defineRecord({
  key: 'pinnedRouteIds',
  version: 1,
  schema: z.array(z.string()),
  initialValue: [],
});

export function usePinnedRouteIds(): string[] {
  return useRecord(pinnedRouteIdsRecord);
}

export function setRoutePinned(
  records: RecordStore,
  routeId: string,
  isPinned: boolean,
): Promise<void> {
  return records.update(pinnedRouteIdsRecord, ids => setMembership(ids, routeId, isPinned));
}
