import { AppError, type ErrorCode } from '@nextbell/contract';
import type { Credentials, SessionGrant } from '@nextbell/contract/auth';
import type { SecureStore } from '@/device/types';
import type { RecordStore } from '../storage/RecordStore';
import { accountRecord, type Account } from './account';
import { loadCredentials, updateCredentials } from './credentials';
import { runGuardedLogin } from './loginGuard';

const REJECTION_CODES: ErrorCode[] = [
  'invalid-credentials',
  'password-change-required',
  'not-a-student',
];

interface SilentLoginOptions {
  records: RecordStore;
  secureStore: SecureStore;
  account: Account;
  isUserInitiated: boolean;
  logIn: (credentials: Credentials) => Promise<SessionGrant>;
}

/** Logs in to the SIS with the stored password. A rejection returns the app to Sign-in. */
export async function attemptSilentLogin({
  records,
  secureStore,
  account,
  isUserInitiated,
  logIn,
}: SilentLoginOptions): Promise<SessionGrant> {
  const { uid, studentId, unconfirmedLoginCount } = account;

  async function updateAccount(fields: Partial<Account>): Promise<void> {
    // A sign-out during the login must leave the storage empty.
    if (records.get(accountRecord)?.uid !== uid) return;
    await records.update(accountRecord, current =>
      current?.uid === uid ? { ...current, ...fields } : current,
    );
  }

  const credentials = await loadCredentials(secureStore);
  const password = credentials?.studentId === studentId ? credentials.password : null;
  if (!password) {
    await updateAccount({ rejection: 'unauthenticated' });
    throw new AppError('unauthenticated', 'The secure store has no password for this account');
  }

  const grant = await runGuardedLogin({
    unconfirmedLoginCount,
    isUserInitiated,
    rejectionCodes: REJECTION_CODES,
    saveLoginCount: count => updateAccount({ unconfirmedLoginCount: count }),
    logIn: () => logIn({ studentId, password }),
    async onRejected(rejection) {
      await updateCredentials(secureStore, studentId, { password: null });
      await updateAccount({ rejection });
    },
  });
  await updateAccount({ sealedSession: grant.sealedSession, unconfirmedLoginCount: 0 });
  return grant;
}
