import { setImmediate } from 'node:timers/promises';
import { RecordStore } from '@/shared/storage/RecordStore';
import { CollectionSync } from '@/shared/sync/CollectionSync';
import { changeSyncedItem } from '@/shared/sync/localChanges';
import { createMemoryCollection } from './memoryCloud';
import { createMemoryDevice } from './memoryDevice';

const DEVICE_COUNT = 3;
const EVENT_COUNT = 200;
const ITEM_IDS = ['first', 'second'];

/**
 * One run of the app. Each disk write, request, response and snapshot is a step that waits in
 * `steps` until the simulation runs it, so discarding a process kills it between two steps.
 */
function launchProcess(device, collection, server) {
  const steps = [];
  const waitForStep = () => new Promise(resolve => steps.push(resolve));
  let connection = null;

  const delayWrite = write => async argument => {
    await waitForStep();
    await write(argument);
    await waitForStep();
  };
  const delayRequest =
    request =>
    async (...requestArguments) => {
      await waitForStep();
      if (!connection) throw new Error('The request was lost');
      const response = await request(...requestArguments);
      await waitForStep();
      if (!connection) throw new Error('The response was lost');
      return response;
    };

  const { storage, clock } = device;
  const records = new RecordStore(
    {
      ...storage,
      setMany: delayWrite(storage.setMany),
      removeMany: delayWrite(storage.removeMany),
    },
    clock,
  );
  records.setOwner('student');
  const cloud = {
    get: delayRequest(server.get),
    set: delayRequest(server.set),
    compareAndSet: delayRequest(server.compareAndSet),
  };
  const sync = new CollectionSync(records, collection, cloud, () => true);
  const flushOutbox = () => connection?.hasSnapshot && sync.flush().catch(() => undefined);
  records.subscribe(flushOutbox);

  return {
    steps,
    records,
    sync,
    connect() {
      if (connection) return;
      const snapshots = [];
      const newConnection = { snapshots, hasSnapshot: false };
      async function receiveSnapshot() {
        if (snapshots.length === 0) return;
        await sync.receiveChanges(snapshots.shift());
        newConnection.hasSnapshot = true;
        await flushOutbox();
      }
      newConnection.unsubscribe = server.subscribe({
        onChanges(changes) {
          snapshots.push(changes);
          // Snapshots can be late, but keep their order.
          steps.push(receiveSnapshot);
        },
      });
      connection = newConnection;
    },
    disconnect() {
      connection?.snapshots.splice(0);
      connection?.unsubscribe();
      connection = null;
    },
  };
}

/** Logs every change that reaches a disk, and which revisions a disk has recorded as sent. */
function createLoggingDevice(history, clockSkewMs) {
  const { storage } = createMemoryDevice();
  const { setMany } = storage;
  storage.setMany = entries => {
    for (const [key, text] of Object.entries(entries)) {
      const { item, revision, serverRevision } = JSON.parse(text).value;
      const id = key.split('/').at(-1);
      const changeKey = toChangeKey(id, revision);
      const change = history.changes.get(changeKey) ?? { id, item, revision, storage };
      if (change.storage === storage && changeKey === toChangeKey(id, serverRevision ?? {}))
        change.isAcknowledged = true;
      history.changes.set(changeKey, change);
    }
    return setMany(entries);
  };
  return { storage, clock: { getNow: () => history.now + clockSkewMs } };
}

function toChangeKey(id, { updatedAt, deviceId }) {
  return `${id}/${updatedAt}/${deviceId}`;
}

/** Logs the documents that are recreated from a change which its device knew to be sent. */
function createLoggingServer(history) {
  const server = createMemoryCollection();
  server.isAllowed = document => {
    const { isAcknowledged } = history.changes.get(toChangeKey(document.id, document));
    if (isAcknowledged && !server.documents.has(document.id)) history.resurrections.push(document);
    return true;
  };
  return server;
}

/** Runs a random history on three devices, then lets them settle. `randomInt(n)` is in [0, n). */
export async function simulateHistory({ collection, createItem, randomInt }) {
  const history = { now: 1_000_000, changes: new Map(), resurrections: [] };
  const server = createLoggingServer(history);
  const devices = Array.from({ length: DEVICE_COUNT }, (_, index) => {
    const device = createLoggingDevice(history, (randomInt(5) - 2) * 30);
    const deviceIdText = JSON.stringify({ version: 1, savedAt: 0, value: `device${index}` });
    device.storage.values.set('student/student/syncDeviceId', deviceIdText);
    return device;
  });
  const processes = devices.map(device => launchProcess(device, collection, server));
  const runRandomStep = ({ steps }) => steps.splice(randomInt(steps.length || 1), 1)[0]?.();
  for (const process of processes) process.connect();

  for (let eventIndex = 0; eventIndex < EVENT_COUNT; eventIndex++) {
    const index = randomInt(DEVICE_COUNT);
    const [device, process] = [devices[index], processes[index]];
    const id = ITEM_IDS[randomInt(ITEM_IDS.length)];
    const changeItem = item =>
      void changeSyncedItem({ device, records: process.records }, collection, id, () => item);
    const percentile = randomInt(100);

    if (percentile < 7) changeItem(createItem(id, `<text ${eventIndex}>`));
    else if (percentile < 11) changeItem(null);
    else if (percentile < 13) process.disconnect();
    else if (percentile < 20) process.connect();
    else if (percentile < 22) {
      process.disconnect();
      processes[index] = launchProcess(device, collection, server);
    } else runRandomStep(process);
    history.now += randomInt(2);
    await setImmediate();
  }

  for (const process of processes) process.connect();
  while (processes.some(({ steps }) => steps.length > 0)) {
    processes.forEach(runRandomStep);
    await setImmediate();
  }

  return {
    changes: [...history.changes.values()],
    resurrections: history.resurrections,
    serverDocuments: server.documents,
    deviceReplicas: processes.map(({ records }) => records.get(collection.record)),
  };
}
