import { instantSchema } from '@nextbell/contract';
import * as z from 'zod/mini';
import { createStore, type StoreApi } from 'zustand';
import type { Runtime } from '../runtime/createRuntime';
import { memoizeByKey } from '../runtime/memoizeByKey';
import { defineRecord } from '../storage/record';
import type { CollectionName } from './collection';

export interface CollectionStatus {
  isConnected: boolean;
  refusedCount: number;
}

/** A collection has no status until its first attempt to sync has ended. */
export type SyncStatuses = Partial<Record<CollectionName, CollectionStatus>>;

export const getSyncStatusStore = memoizeByKey<Runtime, StoreApi<SyncStatuses>>(() =>
  createStore(() => ({})),
);

/** To the minute, so that it is rarely written. */
export const lastSyncedAtRecord = defineRecord({
  key: 'lastSyncedAt',
  version: 1,
  schema: z.nullable(instantSchema),
  initialValue: null,
});
