import { AppError } from '@nextbell/contract';
import { getActiveAccount } from '../api/account';
import type { Runtime } from '../runtime/createRuntime';
import { subscribeToForeground } from '../runtime/foreground';
import type { Service } from '../runtime/service';
import type { CloudStore } from './cloud';
import { createCollectionConnection, type CollectionConnection } from './collectionConnection';
import { SYNCED_COLLECTIONS } from './collections';
import { loadUnsentChanges } from './outbox';
import { getSyncStatusStore } from './status';

const RETRY_INTERVAL_MS = 15_000;
/** iOS grants about 30 seconds, and reminders are topped up afterwards. */
const BACKGROUND_TIMEOUT_MS = 15_000;

interface SyncSession {
  retry(): void;
  stop(): void;
}

const sessionByRuntime = new WeakMap<Runtime, SyncSession>();

async function openCloud(runtime: Runtime): Promise<{ cloud: CloudStore; uid: string }> {
  const firebase = await runtime.loadFirebase();
  const uid = await firebase.getUid();
  if (uid !== getActiveAccount(runtime.records)?.uid)
    throw new AppError('unauthenticated', 'The Firebase uid does not match the account');
  return { cloud: await firebase.loadCloud(), uid };
}

/** Replaces the runtime's current session, if any. */
function startSession(runtime: Runtime): SyncSession {
  const { network } = runtime.device;
  const statusStore = getSyncStatusStore(runtime);
  const ownerUid = getActiveAccount(runtime.records)?.uid;
  const isActive = (): boolean =>
    sessionByRuntime.get(runtime) === session &&
    getActiveAccount(runtime.records)?.uid === ownerUid;
  let connections: CollectionConnection[] | undefined;
  let hasTriedRenewal = false;

  /** The app can end before a sign-in's identity is stored. Tries once, because it logs in to the school. */
  async function restoreIdentity(): Promise<void> {
    const hasIdentity = (await (await runtime.loadFirebase()).getUid()) === ownerUid;
    if (hasIdentity || !(await network.isOnline()) || hasTriedRenewal || !isActive()) return;
    hasTriedRenewal = true;
    await runtime.api.renewSession();
  }

  async function connectCollections(): Promise<void> {
    await restoreIdentity();
    const { cloud, uid } = await openCloud(runtime);
    await cloud.setOnline(await network.isOnline());
    if (!isActive()) return;
    connections ??= SYNCED_COLLECTIONS.map(collection =>
      createCollectionConnection(
        runtime,
        collection,
        cloud.getCollection(uid, collection.name),
        isActive,
      ),
    );
    for (const connection of connections) connection.resume();
  }

  function resumeSync(): void {
    connectCollections().catch(() => {
      if (!isActive()) return;
      for (const { name } of SYNCED_COLLECTIONS)
        statusStore.setState({ [name]: { isConnected: false, refusedCount: 0 } });
    });
  }

  const retryTimer = setInterval(resumeSync, RETRY_INTERVAL_MS);
  const subscriptions = [network.subscribe(resumeSync), subscribeToForeground(resumeSync)];
  const session: SyncSession = {
    retry() {
      for (const connection of connections ?? []) connection.clearRefusals();
      resumeSync();
    },
    stop() {
      if (sessionByRuntime.get(runtime) !== session) return;
      sessionByRuntime.delete(runtime);
      clearInterval(retryTimer);
      for (const unsubscribe of subscriptions) unsubscribe();
      for (const connection of connections ?? []) connection.close();
      statusStore.setState({}, true);
    },
  };
  sessionByRuntime.get(runtime)?.stop();
  sessionByRuntime.set(runtime, session);
  resumeSync();
  return session;
}

/** Resolves when every collection has a status, or after `timeoutMs`. */
function waitForStatuses(runtime: Runtime, timeoutMs: number): Promise<void> {
  return new Promise(resolve => {
    const timer = setTimeout(finishWaiting, timeoutMs);
    const unsubscribe = getSyncStatusStore(runtime).subscribe(statuses => {
      if (SYNCED_COLLECTIONS.every(({ name }) => statuses[name])) finishWaiting();
    });
    function finishWaiting(): void {
      clearTimeout(timer);
      unsubscribe();
      resolve();
    }
  });
}

export const syncService: Service = {
  start(runtime) {
    const session = startSession(runtime);
    return () => session.stop();
  },

  /** Connects only to send unsent changes, because every subscription reads all documents. */
  async refresh(runtime) {
    if ((await loadUnsentChanges(runtime.records)).length === 0) return;
    const runningSession = sessionByRuntime.get(runtime);
    getSyncStatusStore(runtime).setState({}, true);
    runningSession?.retry();
    const temporarySession = runningSession ? null : startSession(runtime);
    await waitForStatuses(runtime, BACKGROUND_TIMEOUT_MS);
    temporarySession?.stop();
  },
};

/** Reconnects now, and sends refused changes again. */
export function retrySync(runtime: Runtime): void {
  sessionByRuntime.get(runtime)?.retry();
}

/** Deletes every synced item from the server and this phone. The student's other devices follow. */
export async function deleteCloudData(runtime: Runtime): Promise<void> {
  if (!(await runtime.device.network.isOnline()))
    throw new AppError('offline', 'Deleting cloud data requires a network connection');
  const { cloud, uid } = await openCloud(runtime);
  for (const { name, record } of SYNCED_COLLECTIONS) {
    try {
      await cloud.getCollection(uid, name).deleteAll();
    } catch {
      throw new AppError('service-unreachable', `Deleting collection ${name} failed`);
    }
    await runtime.records.update(record, () => new Map());
  }
}
