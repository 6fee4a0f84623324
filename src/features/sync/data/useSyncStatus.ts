import type { Instant } from '@nextbell/contract';
import { sumBy } from 'es-toolkit/math';
import { useStore } from 'zustand';
import { useIsOnline } from '@/shared/api/useIsOnline';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useRecord } from '@/shared/storage/useRecord';
import { getSyncStatusStore, lastSyncedAtRecord } from '@/shared/sync/status';

interface SyncStatus {
  isOffline: boolean;
  refusedCount: number;
  lastSyncedAt: Instant | null;
}

export function useSyncStatus(): SyncStatus {
  const store = getSyncStatusStore(useRuntime());
  const isOnline = useIsOnline();
  const isDisconnected = useStore(store, statuses =>
    Object.values(statuses).some(status => !status.isConnected),
  );
  const refusedCount = useStore(store, statuses =>
    sumBy(Object.values(statuses), status => status.refusedCount),
  );
  const lastSyncedAt = useRecord(lastSyncedAtRecord);
  return { isOffline: !isOnline || isDisconnected, refusedCount, lastSyncedAt };
}
