import { expect, test, vi } from 'vitest';
import * as z from 'zod/mini';
import { createMemoryDevice } from '../../../test/support/memoryDevice';
import { openStore } from '../../../test/support/recordStore';
import { defineMapRecord } from './mapRecord';

const scoresRecord = defineMapRecord({ key: 'scores', version: 1, memberSchema: z.number() });

async function createDeviceWithScores() {
  const device = createMemoryDevice();
  await openStore(device).update(scoresRecord, () => new Map(Object.entries({ x: 1, 'y/z': 2 })));
  return device;
}

const loadScores = async device => Object.fromEntries(await openStore(device).load(scoresRecord));

test('an update writes only the changed member', async () => {
  const device = await createDeviceWithScores();
  const setManySpy = vi.spyOn(device.storage, 'setMany');

  await openStore(device).update(scoresRecord, scores => new Map(scores).set('x', 5));

  expect(setManySpy).toHaveBeenCalledExactlyOnceWith({ 'student/a/scores/x': expect.any(String) });
});

test('a removed member stays removed after a relaunch', async () => {
  const device = await createDeviceWithScores();

  await openStore(device).update(scoresRecord, () => new Map([['y/z', 2]]));

  expect(await loadScores(device)).toEqual({ 'y/z': 2 });
});

test('an invalid member does not hide the others', async () => {
  const device = await createDeviceWithScores();
  device.storage.values.set('student/a/scores/x', '{"vers');

  expect(await loadScores(device)).toEqual({ 'y/z': 2 });
});

test('an invalid member is backed up', async () => {
  const device = await createDeviceWithScores();
  device.storage.values.set('student/a/scores/x', '{"vers');

  await loadScores(device);

  expect(device.storage.values.get('student/a/scores.invalid/x')).toBe('{"vers');
});
