import { AppError, type ErrorCode } from '@nextbell/contract';
import type { Credentials, SessionGrant } from '@nextbell/contract/auth';
import type { SecureStore } from '@/device/types';
import type { RecordStore } from '../storage/RecordStore';
import { accountRecord, type Account } from './account';
import { loadCredentials, saveCredentials } from './credentials';

/** An unclear response may have been a rejection, and five rejections lock the account. */
const MAX_UNCONFIRMED_LOGIN_COUNT = 2;

const REJECTION_CODES: ErrorCode[] = [
  'invalid-credentials',
  'password-change-required',
  'not-a-student',
];

interface SilentLoginOptions {
  records: RecordStore;
  secureStore: SecureStore;
  account: Account;
  /** The student's own tap may exceed `MAX_UNCONFIRMED_LOGIN_COUNT`. */
  isUserInitiated: boolean;
  logIn: (credentials: Credentials) => Promise<SessionGrant>;
}

/** Logs in with the stored password, under the rules that prevent an account lockout. */
export async function attemptSilentLogin({
  records,
  secureStore,
  account,
  isUserInitiated,
  logIn,
}: SilentLoginOptions): Promise<SessionGrant> {
  const { uid, unconfirmedLoginCount } = account;
  const updateAccount = (fields: Partial<Account>): Promise<void> =>
    records.update(accountRecord, current =>
      current?.uid === uid ? { ...current, ...fields } : current,
    );

  if (unconfirmedLoginCount >= MAX_UNCONFIRMED_LOGIN_COUNT && !isUserInitiated) {
    throw new AppError('login-paused', `unconfirmedLoginCount is ${unconfirmedLoginCount}`);
  }
  const credentials = await loadCredentials(secureStore);
  if (!credentials?.password || credentials.studentId !== account.studentId) {
    await updateAccount({ rejection: 'unauthenticated' });
    throw new AppError('unauthenticated', 'The secure store has no password for this account');
  }

  // Persisted first, so that the attempt counts even if the app is terminated while waiting.
  await updateAccount({ unconfirmedLoginCount: unconfirmedLoginCount + 1 });
  try {
    const grant = await logIn({ studentId: credentials.studentId, password: credentials.password });
    await updateAccount({ sealedSession: grant.sealedSession, unconfirmedLoginCount: 0 });
    return grant;
  } catch (error) {
    if (!(error instanceof AppError) || records.get(accountRecord)?.uid !== uid) throw error;
    if (REJECTION_CODES.includes(error.code)) {
      await saveCredentials(secureStore, { ...credentials, password: null });
      await updateAccount({ rejection: error.code });
    } else if (error.code === 'account-locked') {
      await updateAccount({ unconfirmedLoginCount: MAX_UNCONFIRMED_LOGIN_COUNT });
    } else if (error.isPasswordUnsent) {
      await updateAccount({ unconfirmedLoginCount });
    }
    throw error;
  }
}
