import type { Instant } from '@nextbell/contract';
import { useMemo } from 'react';
import type * as z from 'zod/mini';
import { sortBy } from '../collections';
import type { Runtime } from '../runtime/createRuntime';
import { useRuntime } from '../runtime/RuntimeContext';
import { useRecordEntry } from '../storage/useRecord';
import { listSyncedItems, type Replicas } from './collection';
import { savedItemCollection, type StoredSavedItem } from './collections';
import { changeSyncedItem } from './localChanges';

/** One type of saved item. Declare it once, at module level. */
export interface SavedKind<Snapshot> {
  name: string;
  /** What is shown offline, or after the source removed the item. See `SYNC_LIMITS.snapshotLength`. */
  snapshotSchema: z.ZodMiniType<Snapshot>;
}

export interface SavedItem<Snapshot> {
  itemId: string;
  savedAt: Instant;
  snapshot: Snapshot;
}

export interface SavedItems<Snapshot> {
  isLoaded: boolean;
  /** Newest first. */
  items: SavedItem<Snapshot>[];
  isSaved: (itemId: string) => boolean;
  /** Replaces the snapshot of an item that is already saved. */
  save: (itemId: string, snapshot: Snapshot) => Promise<void>;
  remove: (itemId: string) => Promise<void>;
}

export function defineSavedKind<Snapshot>(
  name: string,
  snapshotSchema: z.ZodMiniType<Snapshot>,
): SavedKind<Snapshot> {
  return { name, snapshotSchema };
}

/** Null if `json` does not match `schema`, e.g. because another release wrote it. */
export function parseSnapshot<Snapshot>(
  schema: z.ZodMiniType<Snapshot>,
  json: string,
): Snapshot | null {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}

/** Newest first. `replicas` is the value of `savedItemCollection.record`. */
export function listSavedItems<Snapshot>(
  replicas: Replicas<StoredSavedItem>,
  kind: SavedKind<Snapshot>,
): SavedItem<Snapshot>[] {
  const items = listSyncedItems(replicas)
    .filter(item => item.kind === kind.name)
    .flatMap(({ itemId, savedAt, snapshot: json }) => {
      const snapshot = parseSnapshot(kind.snapshotSchema, json);
      return snapshot === null ? [] : [{ itemId, savedAt, snapshot }];
    });
  return sortBy(items, ({ savedAt }) => -savedAt);
}

/** A null `snapshot` removes the item. */
function setSavedItem<Snapshot>(
  runtime: Runtime,
  kind: SavedKind<Snapshot>,
  itemId: string,
  snapshot: NoInfer<Snapshot> | null,
): Promise<void> {
  const id = `${kind.name}:${itemId}`;
  return changeSyncedItem(runtime, savedItemCollection, id, current => {
    if (snapshot === null) return null;
    const json = JSON.stringify(kind.snapshotSchema.parse(snapshot));
    if (json === current?.snapshot) return current;
    const savedAt = current?.savedAt ?? Math.floor(runtime.device.clock.getNow());
    return { id, kind: kind.name, itemId, savedAt, snapshot: json };
  });
}

export function useSavedItems<Snapshot>(kind: SavedKind<Snapshot>): SavedItems<Snapshot> {
  const runtime = useRuntime();
  const replicas = useRecordEntry(savedItemCollection.record)?.value;

  return useMemo(() => {
    const items = replicas ? listSavedItems(replicas, kind) : [];
    return {
      isLoaded: replicas !== undefined,
      items,
      isSaved: itemId => items.some(item => item.itemId === itemId),
      save: (itemId, snapshot) => setSavedItem(runtime, kind, itemId, snapshot),
      remove: itemId => setSavedItem(runtime, kind, itemId, null),
    };
  }, [runtime, replicas, kind]);
}
