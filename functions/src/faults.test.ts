import { setTimeout as sleep } from 'node:timers/promises';
import { AppError } from '@nextbell/contract';
import fc from 'fast-check';
import { afterEach, describe, expect, vi } from 'vitest';
import { test } from '../../test/support/backendTest';
import { CACHE_EXPIRY_MS, prepareCall, readCalls } from '../../test/support/readCalls';
import { createMutatingFetch, mutationArbitrary } from '../../test/support/responseMutations';

// A stale copy from an earlier test would hide the failure.
vi.mock('./http/sharedCache', async importOriginal => {
  const { createSharedCache } = await importOriginal();
  return { createSharedCache: options => createSharedCache({ ...options, allowStale: false }) };
});

const FAULTS = ['down', 'busy', 'truncated', 'garbage'];
/** These report a failure per part, which their own tests check. */
const PARTIAL_RESULT_CALLS = ['getCampusStatus', 'getTransit', 'lookUpIsbns'];

const boardCalls = readCalls.filter(call => call.postSchema);
const wholeResultCalls = readCalls.filter(
  call => !boardCalls.includes(call) && !PARTIAL_RESULT_CALLS.includes(call.name),
);

async function sendDuringFault(backend, call, fault) {
  const sendCall = await prepareCall(backend, call);
  await backend.school.configure({ fault });
  await sleep(CACHE_EXPIRY_MS);
  return sendCall();
}

afterEach(() => vi.unstubAllGlobals());

describe.each(FAULTS)('with the fault %s', fault => {
  test.for(wholeResultCalls)('$name reports a school error', async (call, { backend }) => {
    await expect(sendDuringFault(backend, call, fault)).rejects.toMatchObject({
      code: expect.toBeOneOf(['school-unreachable', 'page-unrecognized']),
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
