import { AppError } from '@nextbell/contract';
import { isEqual } from 'es-toolkit/predicate';
import { describe, expect } from 'vitest';
import { test } from '../../test/support/backendTest';
import { createCallSender, writeCalls } from '../../test/support/calls';
import { writeScenarios } from '../../test/support/writeScenarios';

/** What the student is told: `applied`, `unchanged` or `unknown`. */
async function getReportedOutcome(call, response) {
  try {
    const { outcome, refusal, refusals } = await response;
    if (outcome === 'refused' || refusal || refusals?.[0]) return 'unchanged';
    // The app confirms a new password by logging in with it.
    return call.name === 'changeLibraryPassword' ? 'unknown' : 'applied';
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return error.code === 'result-unknown' ? 'unknown' : 'unchanged';
  }
}

/** Sends `call` to a fresh school that fails from the call's request `requestIndex` on. */
async function sendWrite(backend, call, fault, requestIndex) {
  await backend.reset();
  const send = await createCallSender(backend);
  const { input, readState } = await writeScenarios[call.name](send);
  const stateBefore = await readState();
  const startIndex = await backend.school.countRequests('/');
  await backend.school.configure({ fault, faultStartIndex: startIndex + requestIndex });

  const reported = await getReportedOutcome(call, send(call.name, input));

  const requestCount = (await backend.school.countRequests('/')) - startIndex;
  await backend.school.configure({ fault: 'none' });
  const actual = isEqual(await readState(), stateBefore) ? 'unchanged' : 'applied';
  return { reported, actual, requestCount };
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
