import { useMemo } from 'react';
import { useRuntime } from '../runtime/RuntimeContext';
import { useRecordEntry } from '../storage/useRecord';
import { listSyncedItems, type SyncedCollection, type SyncedItem } from './collection';
import { deleteSyncedItem, patchSyncedItem, saveSyncedItem } from './localChanges';

/** In no particular order. Undefined until the collection is loaded from the phone. */
export function useSyncedItems<Item extends SyncedItem>(
  collection: SyncedCollection<Item>,
): readonly Item[] | undefined {
  const entry = useRecordEntry(collection.record);
  return entry && listSyncedItems(entry.value);
}

/** Undefined until the collection is loaded, and null if there is no such item. */
export function useSyncedItem<Item extends SyncedItem>(
  collection: SyncedCollection<Item>,
  id: string,
): Item | null | undefined {
  const entry = useRecordEntry(collection.record);
  return entry && (entry.value.get(id)?.item ?? null);
}

/** Each action resolves when the change is on this phone's disk. To undo `remove`, `save` the item. */
export interface SyncedActions<Item> {
  save: (item: Item) => Promise<void>;
  patch: (id: string, fields: Partial<Item>) => Promise<void>;
  remove: (id: string) => Promise<void>;
}

export function useSyncedActions<Item extends SyncedItem>(
  collection: SyncedCollection<Item>,
): SyncedActions<Item> {
  const runtime = useRuntime();
  return useMemo(
    () => ({
      save: item => saveSyncedItem(runtime, collection, item),
      patch: (id, fields) => patchSyncedItem(runtime, collection, id, fields),
      remove: id => deleteSyncedItem(runtime, collection, id),
    }),
    [runtime, collection],
  );
}
