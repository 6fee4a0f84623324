import { HOUR_MS, MINUTE_MS } from '@nextbell/contract';
import { expect, test } from 'vitest';
import { parseTaipeiTime } from '../../../test/support/time';
import { isStatusLoading } from './isStatusLoading';

const NOW = parseTaipeiTime('2026-10-20 09:45');

test.each([
  ['nothing cached', { errorCode: null, fetchedAt: null }, true],
  ['an old response', { errorCode: null, fetchedAt: NOW - HOUR_MS }, true],
  ['a recent response', { errorCode: null, fetchedAt: NOW - 10 * MINUTE_MS }, false],
  ['a failed first request', { errorCode: 'service-unreachable', fetchedAt: null }, false],
  ['an old response while offline', { errorCode: 'offline', fetchedAt: NOW - HOUR_MS }, false],
])('the loading state with %s', (_description, result, expected) => {
  expect(isStatusLoading(result, NOW)).toBe(expected);
});
