import {
  AppError,
  callRequestSchema,
  type Call,
  type Endpoint,
  type ErrorCode,
} from '@nextbell/contract';
import type * as z from 'zod/mini';
import type { Settings } from './settings';

/** What the host (Cloud Functions, a test or a benchmark) supplies for one request. */
export interface Context {
  settings: Settings;
  /** The verified Firebase identity, or null for an anonymous caller. */
  uid: string | null;
  callerAddress: string;
  createCustomToken: (uid: string) => Promise<string>;
  /** Takes no free text, so that a password, cookie or ID cannot reach the log. */
  logFailure: (operation: string, code: ErrorCode) => void;
}

export interface CallContext extends Context {
  sealedSession: string | null;
}

export interface Handler {
  call: Call<unknown, unknown>;
  handle: (input: unknown, context: CallContext) => Promise<unknown>;
}

function parseRequest<Value>(schema: z.ZodMiniType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const fields = result.error.issues.map(issue => issue.path.join('.')).join(', ');
  throw new AppError('invalid-request', `Invalid request fields: ${fields}`);
}

export function defineHandler<Input, Output>(
  call: Call<Input, Output>,
  handle: (input: Input, context: CallContext) => Promise<NoInfer<Output>>,
): Handler {
  return {
    call,
    handle: (input, context) => handle(parseRequest(call.input, input), context),
  };
}

export async function dispatchRequest(
  handlers: Handler[],
  endpoint: Endpoint,
  payload: unknown,
  context: Context,
): Promise<unknown> {
  if (endpoint !== 'auth' && context.uid === null) {
    throw new AppError('unauthenticated', `Endpoint ${endpoint} requires a student identity`);
  }
  const { name, input, sealedSession } = parseRequest(callRequestSchema, payload);
  const handler = handlers.find(({ call }) => call.endpoint === endpoint && call.name === name);
  if (!handler) throw new AppError('invalid-request', `Unknown call on endpoint ${endpoint}`);
  return handler.handle(input, { ...context, sealedSession });
}
