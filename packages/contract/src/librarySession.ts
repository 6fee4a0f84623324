import * as z from 'zod/mini';
import { credentialsSchema } from './auth';
import { callRequestSchema, defineCall, type Call } from './call';

/** Separate servers that take the same library password. */
const librarySystemSchema = z.enum(['catalog', 'booking']);
export type LibrarySystem = z.infer<typeof librarySystemSchema>;

export interface LibraryRequest<Input> {
  /** From `logInToLibraryCall`, not the SIS session of the enclosing request. */
  sealedSession: string | null;
  input: Input;
}

export interface LibraryCall<Input, Output> extends Call<LibraryRequest<Input>, Output> {
  system: LibrarySystem;
}

/** A call that runs in a library session, and fails with `library-session-expired` without one. */
export function defineLibraryCall<Input, Output>({
  input,
  ...call
}: Omit<Call<Input, Output>, 'endpoint'> & { system: LibrarySystem }): LibraryCall<Input, Output> {
  const { sealedSession } = callRequestSchema.shape;
  return { ...call, endpoint: 'personal', input: z.object({ sealedSession, input }) };
}

/** Null if the library's list shows the change. `reason` is its own wording, or empty. */
export const refusalSchema = z.nullable(z.object({ reason: z.string() }));
export type Refusal = z.infer<typeof refusalSchema>;

/** On the `auth` endpoint for its rate limits. The caller must be signed in as the same student. */
export const logInToLibraryCall = defineCall({
  name: 'logInToLibrary',
  endpoint: 'auth',
  input: z.object({ system: librarySystemSchema, credentials: credentialsSchema }),
  output: z.object({ sealedSession: z.string() }),
});
