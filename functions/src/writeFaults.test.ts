import { setTimeout as sleep } from 'node:timers/promises';
import { AppError, getErrorCode, HOUR_MS } from '@nextbell/contract';
import { isEqual } from 'es-toolkit/predicate';
import { afterEach, describe, expect, vi } from 'vitest';
import { test } from '../../test/support/backendTest';
import { createCallSender, createLibraryInput, writeCalls } from '../../test/support/calls';
import { writeScenarios } from '../../test/support/writeScenarios';

const realFetch = globalThis.fetch;
const HANG_TIMEOUT_MS = 5;
const MEGABYTE_CHUNK = new Uint8Array(1_000_000);
/** Matches the URL and body of each request that changes data at the school. */
const WRITE_REQUEST_PATTERN = /ck001_(ins|del)|myListAct|reserveAdd|newPwd|"query":"mutation/;

const RESPONSE_FAULTS = {
  hanging: timeoutSignal => sleep(HOUR_MS, null, { signal: timeoutSignal }),
  '50 MB': () => new Response(ReadableStream.from(Array(50).fill(MEGABYTE_CHUNK))),
};

afterEach(() => vi.unstubAllGlobals());

function isRefusal({ outcome, refusal, refusals }) {
  return outcome === 'refused' || Boolean(refusal ?? refusals?.[0]);
}

/** What the student is told: `applied`, `unchanged` or `unknown`. */
async function getReportedOutcome(call, response) {
  try {
    if (isRefusal(await response)) return 'unchanged';
    // The app confirms a new password by logging in with it.
    return call.name === 'changeLibraryPassword' ? 'unknown' : 'applied';
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return error.code === 'result-unknown' ? 'unknown' : 'unchanged';
  }
}

/** Resets the school. `getActualOutcome` resolves to `applied` or `unchanged`. */
async function prepareWrite(backend, call) {
  await backend.reset();
  const send = await createCallSender(backend);
  const { input, readState } = await writeScenarios[call.name](send);
  const stateBefore = await readState();
  return {
    sendCall: () => send(call.name, input),
    getActualOutcome: async () =>
      isEqual(await readState(), stateBefore) ? 'unchanged' : 'applied',
  };
}

/** Sends `call` to a fresh school that fails from the call's request `requestIndex` on. */
async function sendWrite(backend, call, fault, requestIndex) {
  const { sendCall, getActualOutcome } = await prepareWrite(backend, call);
  const startIndex = await backend.school.countRequests('/');
  await backend.school.configure({ fault, faultStartIndex: startIndex + requestIndex });

  const reported = await getReportedOutcome(call, sendCall());

  const requestCount = (await backend.school.countRequests('/')) - startIndex;
  await backend.school.configure({ fault: 'none' });
  return { reported, actual: await getActualOutcome(), requestCount };
}

/**
 * Runs `sendCall` against a school that handles every request, and replaces the response to request
 * `faultIndex`. Only that request observes the timeout, so a slow machine cannot fail the others.
 */
async function sendWithResponseFault(backend, sendCall, fault, faultIndex) {
  const requests = [];
  vi.stubGlobal('fetch', async (url, { signal, ...init }) => {
    const isFaulty = requests.length === faultIndex;
    requests.push(`${url} ${init.body}`);
    const response = await realFetch(url, init);
    if (!isFaulty) return response;
    await response.arrayBuffer();
    return RESPONSE_FAULTS[fault](signal);
  });
  const { settings } = backend;
  backend.settings = { ...settings, UPSTREAM_TIMEOUT_MS: String(HANG_TIMEOUT_MS) };

  const result = await sendCall().then(
    output => (isRefusal(output) ? 'refused' : 'accepted'),
    getErrorCode,
  );

  backend.settings = settings;
  vi.unstubAllGlobals();
  return {
    result,
    requestCount: requests.length,
    writeCount: requests.filter(request => WRITE_REQUEST_PATTERN.test(request)).length,
  };
}

describe.each(['down', 'busy', 'truncated', 'garbage', 'login-page'])(
  'with the fault %s',
  fault => {
    test.for(writeCalls)('$name never reports a false outcome', async (call, { backend }) => {
      const healthyRun = await sendWrite(backend, call, 'none', 0);
      expect(healthyRun.actual).toBe('applied');

      for (let requestIndex = 0; requestIndex < healthyRun.requestCount; requestIndex++) {
        const { reported, actual } = await sendWrite(backend, call, fault, requestIndex);

        expect(reported, `from request ${requestIndex}`).toBeOneOf([actual, 'unknown']);
      }
    });
  },
);

describe.each(Object.keys(RESPONSE_FAULTS))('with one %s response', fault => {
  test.for(writeCalls)(
    '$name reports a result that matches its write count',
    async (call, { backend }) => {
      async function runWrite(faultIndex) {
        const { sendCall, getActualOutcome } = await prepareWrite(backend, call);
        const run = await sendWithResponseFault(backend, sendCall, fault, faultIndex);
        return { ...run, actual: await getActualOutcome() };
      }
      const { requestCount, ...healthyRun } = await runWrite(null);
      expect(healthyRun).toEqual({ result: 'accepted', writeCount: 1, actual: 'applied' });
      const results = [];

      for (let faultIndex = 0; faultIndex < requestCount; faultIndex++) {
        const { result, writeCount, actual } = await runWrite(faultIndex);
        results.push(result);

        expect({ result, writeCount, actual }, `at request ${faultIndex}`).toBeOneOf([
          { result: 'school-unreachable', writeCount: 0, actual: 'unchanged' },
          { result: 'result-unknown', writeCount: 1, actual: 'applied' },
          { result: 'accepted', writeCount: 1, actual: 'applied' },
        ]);
      }
      expect([results[0], results.at(-1)]).toEqual(['school-unreachable', 'result-unknown']);
    },
  );

  // The app confirms a new library password with this login.
  test.for(['catalog', 'booking'])(
    'the %s login does not report a wrong password',
    async (system, { backend }) => {
      const send = await createCallSender(backend);
      const runLogin = faultIndex =>
        sendWithResponseFault(backend, () => createLibraryInput(send, system), fault, faultIndex);
      const { requestCount, ...healthyRun } = await runLogin(null);
      expect(healthyRun.result).toBe('accepted');

      for (let faultIndex = 0; faultIndex < requestCount; faultIndex++) {
        const { result } = await runLogin(faultIndex);

        expect(result, `at request ${faultIndex}`).toBe('school-unreachable');
      }
    },
  );
});
