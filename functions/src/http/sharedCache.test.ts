import { setTimeout as sleep } from 'node:timers/promises';
import { AppError } from '@nextbell/contract';
import { expect, test } from 'vitest';
import { createSharedCache } from './sharedCache';

const TTL_MS = 1;

/** Returns a function that reads an expired entry, whose reload fails with `errorCode`. */
async function createStaleEntryReader() {
  const cache = createSharedCache({ ttlMs: TTL_MS });
  await cache.get({}, 'key', async () => 'stale');
  await sleep(5 * TTL_MS);
  return errorCode =>
    cache.get({}, 'key', () => Promise.reject(new AppError(errorCode, 'The reload failed')));
}

test('returns the stale value while the school is unreachable', async () => {
  const readEntry = await createStaleEntryReader();

  expect(await readEntry('school-unreachable')).toBe('stale');
});

test('reports an expired session instead of returning the stale value', async () => {
  const readEntry = await createStaleEntryReader();

  await expect(readEntry('session-expired')).rejects.toMatchObject({ code: 'session-expired' });
});

test('keeps the stale value after an expired session', async () => {
  const readEntry = await createStaleEntryReader();
  await readEntry('session-expired').catch(() => null);

  expect(await readEntry('school-unreachable')).toBe('stale');
});
