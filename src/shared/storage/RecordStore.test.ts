import { expect, test } from 'vitest';
import * as z from 'zod/mini';
import { createMemoryDevice } from '../../../test/support/memoryDevice';
import { openStore } from '../../../test/support/recordStore';

const counterRecord = { key: 'counter', version: 1, schema: z.number(), initialValue: 0 };
const STORAGE_KEY = 'student/a/counter';
const incrementCounter = store => store.update(counterRecord, count => count + 1);
const rejectOperation = () => Promise.reject(new Error('Storage failure'));

test('concurrent updates all apply and persist', async () => {
  const device = createMemoryDevice();
  const store = openStore(device);

  await Promise.all([incrementCounter(store), incrementCounter(store), incrementCounter(store)]);

  expect(await openStore(device).load(counterRecord)).toBe(3);
});

test('a failed update rejects and changes nothing', async () => {
  const device = createMemoryDevice();
  const store = openStore(device);
  device.storage.setItem = rejectOperation;

  await expect(incrementCounter(store)).rejects.toMatchObject({ code: 'storage-failed' });
  expect(store.get(counterRecord)).toBe(0);
});

test('a cached value is visible although the disk is full', async () => {
  const device = createMemoryDevice();
  const store = openStore(device);
  device.storage.setItem = rejectOperation;

  await store.cache(counterRecord, 7);

  expect(store.get(counterRecord)).toBe(7);
});

test.each([
  '{"version":1,"sav',
  '{"version":1,"savedAt":1,"value":"text"}',
  '{"version":9,"savedAt":1,"value":5}',
])('invalid text %s is backed up before it is overwritten', async text => {
  const device = createMemoryDevice();
  device.storage.values.set(STORAGE_KEY, text);

  await incrementCounter(openStore(device));

  expect(device.storage.values.get(`${STORAGE_KEY}.invalid`)).toBe(text);
});

test('a record that could not be read is not overwritten', async () => {
  const device = createMemoryDevice();
  await incrementCounter(openStore(device));
  const storage = { ...device.storage, getItem: rejectOperation };

  const update = openStore({ ...device, storage }).update(counterRecord, () => 5);

  await expect(update).rejects.toMatchObject({ code: 'storage-failed' });
  expect(await openStore(device).load(counterRecord)).toBe(1);
});

test('writes requested during a clear are discarded', async () => {
  const device = createMemoryDevice();
  const store = openStore(device);

  await Promise.allSettled([store.clear(), incrementCounter(store), store.cache(counterRecord, 7)]);

  expect(device.storage.values.size).toBe(0);
});

test('getAll returns an array for an array of definitions', () => {
  expect(openStore(createMemoryDevice()).getAll([counterRecord])).toStrictEqual([0]);
});

test('getAll follows a write to a record that it has read', async () => {
  const store = openStore(createMemoryDevice());
  const definitions = { count: counterRecord };
  await store.loadAll(definitions);

  await incrementCounter(store);

  expect(store.getAll(definitions)).toEqual({ count: 1 });
});

test.each([
  ['another student signs in', store => store.setOwner('b')],
  ['another student’s records replace them', store => store.removeOtherOwners('b')],
  ['the store is cleared', store => store.clear()],
])('getAll forgets its values when %s', async (_name, removeStudent) => {
  const store = openStore(createMemoryDevice());
  const definitions = [counterRecord];
  await incrementCounter(store);
  await store.loadAll(definitions);

  await removeStudent(store);

  expect(store.getAll(definitions)).toEqual([0]);
});

test('areAllLoaded waits for every record', async () => {
  const store = openStore(createMemoryDevice());
  const definitions = [counterRecord, { ...counterRecord, key: 'other' }];

  await store.load(counterRecord);
  expect(store.areAllLoaded(definitions)).toBe(false);

  await store.loadAll(definitions);
  expect(store.areAllLoaded(definitions)).toBe(true);
});
