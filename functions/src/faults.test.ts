import { setTimeout as sleep } from 'node:timers/promises';
import { AppError, getErrorCode } from '@nextbell/contract';
import fc from 'fast-check';
import { afterEach, describe, expect, vi } from 'vitest';
import { test } from '../../test/support/backendTest';
import { CACHE_EXPIRY_MS, prepareCall, readCalls } from '../../test/support/calls';
import {
  createMutatingFetch,
  fetchWithEmptyTables,
  fetchWithReorderedColumns,
  mutationArbitrary,
} from '../../test/support/responseMutations';

// A stale copy from an earlier test would hide the failure.
vi.mock('./http/sharedCache', async importOriginal => {
  const { createSharedCache } = await importOriginal();
  return { createSharedCache: options => createSharedCache({ ...options, allowStale: false }) };
});

const FAULTS = ['down', 'hang', 'busy', 'truncated', 'garbage', 'oversized', 'login-page'];
const HANG_TIMEOUT_MS = 20;
const SCHOOL_ERROR_CODES = ['school-unreachable', 'page-unrecognized'];
const SESSION_ERROR_CODES = ['session-expired', 'library-session-expired'];
/** These report a failure per part, which their own tests check. */
const PARTIAL_RESULT_CALLS = ['getCampusStatus', 'getTransit', 'lookUpIsbns'];

const boardCalls = readCalls.filter(call => call.postSchema);
const wholeResultCalls = readCalls.filter(
  call => !boardCalls.includes(call) && !PARTIAL_RESULT_CALLS.includes(call.name),
);
// Feeds and documents are not tables, and an article shows its table as it is.
const tableCalls = readCalls.filter(
  call => !['getArticle', 'getDocument', 'getCampusStatus', 'getTransit'].includes(call.name),
);

async function sendDuringFault(backend, call, fault) {
  const sendCall = await prepareCall(backend, call);
  await backend.school.configure({ fault });
  if (fault === 'hang') backend.settings.UPSTREAM_TIMEOUT_MS = String(HANG_TIMEOUT_MS);
  await sleep(CACHE_EXPIRY_MS);
  return sendCall();
}

afterEach(() => vi.unstubAllGlobals());

describe.each(FAULTS)('with the fault %s', fault => {
  const expectedCodes = [
    ...SCHOOL_ERROR_CODES,
    ...(fault === 'login-page' ? SESSION_ERROR_CODES : []),
  ];

  test.for(wholeResultCalls)('$name reports a school error', async (call, { backend }) => {
    await expect(sendDuringFault(backend, call, fault)).rejects.toMatchObject({
      code: expect.toBeOneOf(expectedCodes),
    });
  });

  test.for(boardCalls)('$name marks every board as failed', async (call, { backend }) => {
    const { boards } = await sendDuringFault(backend, call, fault);

    expect(new Set(boards.map(board => board.hasFailed))).toEqual(new Set([true]));
  });
});

test.for(readCalls)(
  '$name gives a valid result or a named error for mutated responses',
  async (call, { backend }) => {
    const sendCall = await prepareCall(backend, call);

    const property = fc.asyncProperty(mutationArbitrary, async mutation => {
      vi.stubGlobal('fetch', createMutatingFetch(mutation));
      await sleep(CACHE_EXPIRY_MS);
      await sendCall().catch(error => expect(error).toBeInstanceOf(AppError));
    });

    await fc.assert(property, { numRuns: 15, endOnFailure: true });
  },
);

test.for(tableCalls)('$name is not misled by reordered columns', async (call, { backend }) => {
  const sendCall = await prepareCall(backend, call);
  const expected = await sendCall();
  vi.stubGlobal('fetch', fetchWithReorderedColumns);
  await sleep(CACHE_EXPIRY_MS);

  expect(
    await sendCall().catch(error => (error.code === 'page-unrecognized' ? expected : error)),
  ).toEqual(expected);
});

test.for(tableCalls)(
  '$name gives a result or a school error for empty tables',
  async (call, { backend }) => {
    const sendCall = await prepareCall(backend, call);
    vi.stubGlobal('fetch', fetchWithEmptyTables);
    await sleep(CACHE_EXPIRY_MS);

    const errorCode = await sendCall().then(() => null, getErrorCode);

    expect(errorCode).toBeOneOf([null, 'page-unrecognized']);
  },
);
