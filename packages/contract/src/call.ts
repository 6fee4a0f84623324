import * as z from 'zod/mini';

export const FUNCTIONS_REGION = 'asia-east1';

/**
 * The deployed callable functions. `auth` accepts anonymous callers, `personal` proxies one
 * student's pages, and `shared` runs as a single instance that caches data common to all students.
 */
export type Endpoint = 'auth' | 'personal' | 'shared';

export interface Call<Input, Output> {
  name: string;
  endpoint: Endpoint;
  /**
   * Changes data at the school. Its handler must not throw `session-expired` once the write has
   * been sent, because the client repeats a call that fails with that code.
   */
  isWrite?: boolean;
  input: z.ZodMiniType<Input>;
  output: z.ZodMiniType<Output>;
}

export function defineCall<Input, Output>(call: Call<Input, Output>): Call<Input, Output> {
  return call;
}

const MAX_SEALED_SESSION_LENGTH = 100_000;

export const callRequestSchema = z.object({
  name: z.string(),
  input: z.unknown(),
  sealedSession: z.nullable(z.string().check(z.maxLength(MAX_SEALED_SESSION_LENGTH))),
});
export type CallRequest = z.infer<typeof callRequestSchema>;
