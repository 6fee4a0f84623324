import { AppError, FUNCTIONS_REGION, getErrorCode, type Endpoint } from '@nextbell/contract';
import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { HttpsError, onCall, type CallableRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { setGlobalOptions } from 'firebase-functions/options';
import { dispatchRequest, type Context } from './handler';
import { handlers } from './handlers';

initializeApp();
setGlobalOptions({ region: FUNCTIONS_REGION, memory: '512MiB', timeoutSeconds: 120 });

function createContext({ auth, rawRequest }: CallableRequest): Context {
  // Google's front end appends the peer address; the caller controls any earlier entry.
  const forwardedAddress = rawRequest.header('x-forwarded-for')?.split(',').at(-1)?.trim();
  return {
    settings: process.env,
    uid: auth?.token.role === 'student' ? auth.uid : null,
    callerAddress: forwardedAddress ?? rawRequest.ip ?? 'unknown',
    createCustomToken: uid => getAuth().createCustomToken(uid, { role: 'student' }),
    logFailure: (operation, code) => logger.warn('Operation failed', { operation, code }),
  };
}

/** Third-party error messages can quote their input, so only their stack frames are logged. */
function describeError(error: unknown): string {
  if (error instanceof AppError) return error.message;
  if (!(error instanceof Error)) return 'Non-error value thrown';
  const stackFrames = error.stack?.split('\n').filter(line => line.startsWith('    at ')) ?? [];
  return [error.name, ...stackFrames].join('\n');
}

async function handleRequest(endpoint: Endpoint, request: CallableRequest): Promise<unknown> {
  try {
    return await dispatchRequest(handlers, endpoint, request.data, createContext(request));
  } catch (error) {
    const code = getErrorCode(error);
    logger.warn('Call failed', { endpoint, code, reason: describeError(error) });
    const isPasswordUnsent = error instanceof AppError && error.isPasswordUnsent;
    throw new HttpsError('failed-precondition', code, { code, isPasswordUnsent });
  }
}

// `auth` keeps its rate limits, and `shared` its cache, in the memory of a single instance.
export const auth = onCall(
  { secrets: ['UID_KEY', 'SESSION_KEY'], maxInstances: 1, concurrency: 250 },
  request => handleRequest('auth', request),
);

export const personal = onCall({ secrets: ['SESSION_KEY'], maxInstances: 4 }, request =>
  handleRequest('personal', request),
);

export const shared = onCall(
  { secrets: ['SESSION_KEY'], maxInstances: 1, concurrency: 500, memory: '1GiB' },
  request => handleRequest('shared', request),
);
