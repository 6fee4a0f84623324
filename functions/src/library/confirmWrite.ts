import { AppError } from '@nextbell/contract';
import type { Refusal } from '@nextbell/contract/librarySession';

interface Write<State> {
  /** Reads the library's list that the write changes. */
  readState: () => Promise<State>;
  isApplied: (state: State) => boolean;
  /**
   * Makes any further reads, and returns either the function that sends the write or the reason
   * why it cannot be sent. That function resolves to the library's message, which may be empty.
   */
  prepare: (state: State) => PreparedWrite | Promise<PreparedWrite>;
}

export type PreparedWrite = (() => Promise<string>) | NonNullable<Refusal>;

/**
 * Sends a write at most once, and takes the outcome from the library's list, not from its reply.
 * The first read proves the session, and makes a repeat after a timeout a no-op.
 */
export async function confirmWrite<State>({
  readState,
  isApplied,
  prepare,
}: Write<State>): Promise<{ state: State; refusal: Refusal }> {
  const stateBefore = await readState();
  if (isApplied(stateBefore)) return { state: stateBefore, refusal: null };
  const preparedWrite = await prepare(stateBefore);
  if (typeof preparedWrite !== 'function') return { state: stateBefore, refusal: preparedWrite };

  // From here on no error may keep its code: the app repeats a call whose session expired.
  const message = await preparedWrite().catch(() => null);
  const state = await readState().catch(() => {
    throw new AppError('result-unknown', 'Reading the list after the write failed');
  });
  if (isApplied(state)) return { state, refusal: null };
  if (message === null) {
    throw new AppError('result-unknown', 'The write got no reply and is not in the list');
  }
  return { state, refusal: { reason: message } };
}
