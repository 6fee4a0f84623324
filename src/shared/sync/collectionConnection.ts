import { MINUTE_MS } from '@nextbell/contract';
import type { Unsubscribe } from '@/device/types';
import type { Runtime } from '../runtime/createRuntime';
import type { CloudCollection } from './cloud';
import type { SyncedCollection } from './collection';
import { CollectionSync } from './CollectionSync';
import { getSyncStatusStore, lastSyncedAtRecord } from './status';

export interface CollectionConnection {
  /** Subscribes if necessary and sends the outbox. Makes no request if there is nothing to do. */
  resume(): void;
  clearRefusals(): void;
  close(): void;
}

/** Runs a `CollectionSync` from the server's and the phone's change events, and reports its status. */
export function createCollectionConnection(
  runtime: Runtime,
  collection: SyncedCollection,
  cloud: CloudCollection,
  isActive: () => boolean,
): CollectionConnection {
  const { records, device } = runtime;
  const sync = new CollectionSync(records, collection, cloud, isActive);
  let unsubscribeFromCloud: Unsubscribe | null = null;
  let isListening = false;

  function reportStatus(isConnected: boolean): void {
    if (!isActive()) return;
    const status = { isConnected, refusedCount: sync.countRefused() };
    getSyncStatusStore(runtime).setState({ [collection.name]: status });
    const minute = Math.floor(device.clock.getNow() / MINUTE_MS) * MINUTE_MS;
    if (isConnected && records.get(lastSyncedAtRecord) !== minute)
      void records.cache(lastSyncedAtRecord, minute);
  }

  function flushOutbox(): void {
    if (!isListening) return;
    sync.flush().then(
      () => reportStatus(isListening),
      () => reportStatus(false),
    );
  }

  /** Sending waits for the server's state, which may show that a change has already arrived. */
  function handleReceipt(): void {
    isListening = true;
    flushOutbox();
  }

  function handleDisconnect(): void {
    isListening = false;
    reportStatus(false);
  }

  function endSubscription(): void {
    unsubscribeFromCloud?.();
    unsubscribeFromCloud = null;
    handleDisconnect();
  }

  const unsubscribeFromRecords = records.subscribeTo(collection.record, flushOutbox);

  return {
    resume() {
      unsubscribeFromCloud ??= cloud.subscribe({
        // If the changes cannot be stored, the next subscription delivers them again.
        onChanges: changes =>
          void sync.receiveChanges(changes).then(handleReceipt, endSubscription),
        onDisconnect: handleDisconnect,
        onError: endSubscription,
      });
      flushOutbox();
    },
    clearRefusals: () => sync.clearRefusals(),
    close() {
      unsubscribeFromRecords();
      endSubscription();
    },
  };
}
