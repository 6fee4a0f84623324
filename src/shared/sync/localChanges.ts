import type { Instant } from '@nextbell/contract';
import { nanoid } from 'nanoid/non-secure';
import * as z from 'zod/mini';
import type { Runtime } from '../runtime/createRuntime';
import { defineRecord } from '../storage/record';
import type { RecordStore } from '../storage/RecordStore';
import type { SyncedCollection, SyncedItem } from './collection';

const deviceIdRecord = defineRecord({
  key: 'syncDeviceId',
  version: 1,
  schema: z.string(),
  initialValue: '',
});

/** Ids need to be unique, not secret, and Hermes has no `crypto`. */
export function createItemId(): string {
  return nanoid();
}

const lastUpdatedAtByStore = new WeakMap<RecordStore, Instant>();

/**
 * Later than the revision that is replaced, even if the clock is slow, and than this run's last
 * change, so that an item which is deleted and created again never reuses a revision.
 */
function createUpdatedAt(records: RecordStore, now: Instant, replacedUpdatedAt = 0): Instant {
  const lastUpdatedAt = lastUpdatedAtByStore.get(records) ?? 0;
  const updatedAt = Math.max(Math.floor(now), replacedUpdatedAt + 1, lastUpdatedAt + 1);
  lastUpdatedAtByStore.set(records, updatedAt);
  return updatedAt;
}

async function loadDeviceId(records: RecordStore): Promise<string> {
  if (!(await records.load(deviceIdRecord)))
    await records.update(deviceIdRecord, deviceId => deviceId || createItemId());
  return records.get(deviceIdRecord);
}

/**
 * Creates, changes or deletes (null) the item `id`, given its current value. Resolves when the change
 * is on this phone's disk; it never waits for the network.
 */
export async function changeSyncedItem<Item extends SyncedItem>(
  { records, device }: Runtime,
  collection: SyncedCollection<Item>,
  id: string,
  getNextItem: (item: Item | null) => NoInfer<Item> | null,
): Promise<void> {
  const deviceId = await loadDeviceId(records);
  await records.update(collection.record, replicas => {
    const previous = replicas.get(id);
    const previousItem = previous?.item ?? null;
    const item = getNextItem(previousItem);
    if (item === previousItem) return replicas;
    const updatedAt = createUpdatedAt(records, device.clock.getNow(), previous?.revision.updatedAt);
    return new Map(replicas).set(id, {
      item: item && collection.itemSchema.parse(item),
      revision: { updatedAt, deviceId },
      serverRevision: previous?.serverRevision ?? null,
    });
  });
}

export function saveSyncedItem<Item extends SyncedItem>(
  runtime: Runtime,
  collection: SyncedCollection<Item>,
  item: NoInfer<Item>,
): Promise<void> {
  return changeSyncedItem(runtime, collection, item.id, () => item);
}

/** Does nothing if the item no longer exists. */
export function patchSyncedItem<Item extends SyncedItem>(
  runtime: Runtime,
  collection: SyncedCollection<Item>,
  id: string,
  fields: NoInfer<Partial<Item>>,
): Promise<void> {
  return changeSyncedItem(runtime, collection, id, item => item && { ...item, ...fields });
}

export function deleteSyncedItem(
  runtime: Runtime,
  collection: SyncedCollection,
  id: string,
): Promise<void> {
  return changeSyncedItem(runtime, collection, id, () => null);
}
