import { useRuntime } from '../runtime/RuntimeContext';
import type { RecordStore } from '../storage/RecordStore';
import { useRecords } from '../storage/useRecord';
import { isPending, type CollectionName, type SyncedItem } from './collection';
import { SYNCED_COLLECTIONS } from './collections';

const REPLICA_RECORDS = SYNCED_COLLECTIONS.map(({ record }) => record);

export interface UnsentChange {
  collection: CollectionName;
  id: string;
  /** Null for a deletion. */
  item: SyncedItem | null;
}

function listUnsentChanges(records: RecordStore): UnsentChange[] {
  return SYNCED_COLLECTIONS.flatMap(({ name, record }) =>
    [...records.get(record)]
      .filter(([, replica]) => isPending(replica))
      .map(([id, { item }]) => ({ collection: name, id, item })),
  );
}

export async function loadUnsentChanges(records: RecordStore): Promise<UnsentChange[]> {
  await records.loadAll<unknown[]>(REPLICA_RECORDS);
  return listUnsentChanges(records);
}

export function useUnsentChanges(): UnsentChange[] {
  useRecords<unknown[]>(REPLICA_RECORDS);
  return listUnsentChanges(useRuntime().records);
}
