import { afterEach, describe, expect, test, vi } from 'vitest';
import { ACCOUNT } from '../../../test/support/localRuntime';
import { createMemoryCloud } from '../../../test/support/memoryCloud';
import { createTestPhone } from '../../../test/support/runtime';
import { createNote, createTask } from '../../../test/support/syncedItems';
import { accountRecord } from '../api/account';
import { listSyncedItems } from './collection';
import { noteCollection, taskCollection } from './collections';
import { deleteSyncedItem, patchSyncedItem, saveSyncedItem } from './localChanges';
import { loadUnsentChanges } from './outbox';
import { getSyncStatusStore } from './status';
import { deleteCloudData, retrySync, syncService } from './syncService';

vi.mock('../runtime/foreground', () => ({ subscribeToForeground: () => () => undefined }));

const stopFunctions = [];
afterEach(() => stopFunctions.splice(0).forEach(stopSync => stopSync()));

/** The in-memory services use only promises, so one macrotask completes all of their work. */
const waitForIdle = () => new Promise(resolve => setTimeout(resolve));
const listItems = ({ records }, collection) => listSyncedItems(records.get(collection.record));
const listTitles = runtime => listItems(runtime, taskCollection).map(task => task.title);
const getServerTasks = cloud => cloud.getCollection(ACCOUNT.uid, 'tasks');

async function launchSignedIn(cloud, phone = createTestPhone(null, cloud)) {
  await phone.firebase.signIn(`token:${ACCOUNT.uid}`);
  await (await phone.launch()).records.update(accountRecord, () => ACCOUNT);
  return phone.launch();
}

async function startSync(runtime) {
  const stopSync = syncService.start(runtime);
  stopFunctions.push(stopSync);
  await waitForIdle();
  return stopSync;
}

/** Connects and disconnects each device in turn. */
async function syncInOrder(...runtimes) {
  for (const runtime of runtimes) (await startSync(runtime))();
}

/** Two disconnected devices that both have `item`. */
async function createSyncedPair(collection, item) {
  const cloud = createMemoryCloud();
  const [first, second] = [await launchSignedIn(cloud), await launchSignedIn(cloud)];
  await saveSyncedItem(first, collection, item);
  await syncInOrder(first, second);
  return { cloud, first, second };
}

test('a task saved offline is sent once after a relaunch', async () => {
  const cloud = createMemoryCloud();
  const phone = createTestPhone(null, cloud);
  await saveSyncedItem(await launchSignedIn(cloud, phone), taskCollection, createTask('essay'));
  const setSpy = vi.spyOn(getServerTasks(cloud), 'set');

  await syncInOrder(await phone.launch(), await phone.launch());

  expect(setSpy).toHaveBeenCalledExactlyOnceWith('essay', expect.anything());
});

test('an edit on a device with a slow clock replaces the version that it saw', async () => {
  const { first, second } = await createSyncedPair(taskCollection, createTask('essay'));
  second.device.clock.now -= 3_600_000;

  await patchSyncedItem(second, taskCollection, 'essay', { title: 'edited' });
  await syncInOrder(second, first);

  expect(listTitles(first)).toEqual(['edited']);
});

test('a deletion does not remove a later edit', async () => {
  const { first, second } = await createSyncedPair(taskCollection, createTask('essay'));
  await deleteSyncedItem(first, taskCollection, 'essay');
  second.device.clock.now += 1000;
  await patchSyncedItem(second, taskCollection, 'essay', { title: 'edited' });

  await syncInOrder(second, first);

  expect(listTitles(first)).toEqual(['edited']);
});

test('a device that was offline during a deletion drops the item', async () => {
  const { first, second } = await createSyncedPair(taskCollection, createTask('essay'));
  await deleteSyncedItem(first, taskCollection, 'essay');

  await syncInOrder(first, second, first);

  expect([listTitles(first), listTitles(second)]).toEqual([[], []]);
});

describe('a note edited on two devices', () => {
  test.each(['earlier', 'later'])('keeps both texts if the %s edit is sent first', async order => {
    const { first, second } = await createSyncedPair(noteCollection, createNote('note'));
    second.device.clock.now += 1000;
    await patchSyncedItem(first, noteCollection, 'note', { body: 'earlier' });
    await patchSyncedItem(second, noteCollection, 'note', { body: 'later' });

    await syncInOrder(...(order === 'earlier' ? [first, second, first] : [second, first]));

    expect(listItems(first, noteCollection)).toMatchObject([
      { id: 'note', body: 'later' },
      { body: 'earlier', isConflictCopy: true },
    ]);
  });

  test('gets no copy if the edits follow each other', async () => {
    const { first, second } = await createSyncedPair(noteCollection, createNote('note'));

    await patchSyncedItem(second, noteCollection, 'note', { body: 'rewritten' });
    await syncInOrder(second, first);

    expect(listItems(first, noteCollection)).toMatchObject([{ body: 'rewritten' }]);
  });
});

describe('a write that the server refuses', () => {
  async function startWithRefusal() {
    const cloud = createMemoryCloud();
    const server = getServerTasks(cloud);
    server.isAllowed = document => document.id !== 'refused';
    const runtime = await launchSignedIn(cloud);
    for (const id of ['refused', 'accepted'])
      await saveSyncedItem(runtime, taskCollection, createTask(id));
    await startSync(runtime);
    return { server, runtime };
  }

  test('does not block the next one', async () => {
    const { server } = await startWithRefusal();

    expect([...server.documents.keys()]).toEqual(['accepted']);
  });

  test('is reported', async () => {
    const { runtime } = await startWithRefusal();

    expect(getSyncStatusStore(runtime).getState().tasks.refusedCount).toBe(1);
  });

  test('is sent again on retry', async () => {
    const { server, runtime } = await startWithRefusal();
    server.isAllowed = () => true;

    retrySync(runtime);
    await waitForIdle();

    expect(await loadUnsentChanges(runtime.records)).toEqual([]);
  });
});

test('an invalid document on the server does not hide the others', async () => {
  const { cloud, first } = await createSyncedPair(taskCollection, createTask('essay'));
  await getServerTasks(cloud).set('broken', { id: 'broken', updatedAt: 1, deviceId: 'other' });

  await syncInOrder(first);

  expect(listTitles(first)).toEqual(['essay']);
});

test('a missing Firebase identity causes one session renewal', async () => {
  const runtime = await launchSignedIn(createMemoryCloud());
  await (await runtime.loadFirebase()).signOut();
  const renewSpy = vi.spyOn(runtime.api, 'renewSession').mockResolvedValue();

  await startSync(runtime);
  retrySync(runtime);
  await waitForIdle();

  expect(renewSpy).toHaveBeenCalledOnce();
});

test('a background refresh sends the outbox', async () => {
  const cloud = createMemoryCloud();
  const runtime = await launchSignedIn(cloud);
  await saveSyncedItem(runtime, taskCollection, createTask('essay'));

  await syncService.refresh(runtime);

  expect(getServerTasks(cloud).documents.has('essay')).toBe(true);
});

test('deleting cloud data empties every device', async () => {
  const { first, second } = await createSyncedPair(taskCollection, createTask('essay'));

  await deleteCloudData(first);
  await syncInOrder(second, first);

  expect([listTitles(first), listTitles(second)]).toEqual([[], []]);
});

test('a full disk rejects the save and changes nothing', async () => {
  const runtime = await launchSignedIn(createMemoryCloud());
  runtime.device.storage.setMany = () => Promise.reject(new Error('SQLITE_FULL'));

  await expect(saveSyncedItem(runtime, taskCollection, createTask('essay'))).rejects.toMatchObject({
    code: 'storage-failed',
  });
  expect(listTitles(runtime)).toEqual([]);
});
