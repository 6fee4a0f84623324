import { AppError, type ErrorCode } from '@nextbell/contract';

/** An unclear response may have been a rejection, and five rejections lock the account. */
const MAX_UNCONFIRMED_LOGIN_COUNT = 2;

interface GuardedLogin<Grant> {
  /** Consecutive logins that may have reached the server and did not succeed. */
  unconfirmedLoginCount: number;
  /** The student's own tap may exceed `MAX_UNCONFIRMED_LOGIN_COUNT`. */
  isUserInitiated: boolean;
  /** The codes with which the server clearly refuses the password. */
  rejectionCodes: readonly ErrorCode[];
  saveLoginCount: (unconfirmedLoginCount: number) => Promise<void>;
  /** Must erase the stored password. */
  onRejected: (code: ErrorCode) => Promise<void>;
  logIn: () => Promise<Grant>;
}

/**
 * Sends a stored password under the rules that prevent an account lockout. After a success the
 * caller resets the count, in the same write that stores the new session.
 */
export async function runGuardedLogin<Grant>({
  unconfirmedLoginCount,
  isUserInitiated,
  rejectionCodes,
  saveLoginCount,
  onRejected,
  logIn,
}: GuardedLogin<Grant>): Promise<Grant> {
  if (unconfirmedLoginCount >= MAX_UNCONFIRMED_LOGIN_COUNT && !isUserInitiated) {
    throw new AppError('login-paused', `unconfirmedLoginCount is ${unconfirmedLoginCount}`);
  }
  // Persisted first, so that the attempt counts even if the app is terminated while waiting.
  await saveLoginCount(unconfirmedLoginCount + 1);
  try {
    return await logIn();
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    if (rejectionCodes.includes(error.code)) await onRejected(error.code);
    else if (error.code === 'account-locked') await saveLoginCount(MAX_UNCONFIRMED_LOGIN_COUNT);
    else if (error.isPasswordUnsent) await saveLoginCount(unconfirmedLoginCount);
    throw error;
  }
}
