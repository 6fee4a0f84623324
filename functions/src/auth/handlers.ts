import {
  renewSessionCall,
  signInCall,
  type Credentials,
  type SessionGrant,
} from '@nextbell/contract/auth';
import { defineHandler, type Context, type Handler } from '../handler';
import { loadOptional } from '../http/loadOptional';
import { logIn } from '../sis/login';
import { fetchProfile } from '../sis/profile';
import type { SisSession } from '../sis/session';
import { fetchTimetable } from '../sis/timetable';
import { runRateLimitedLogin } from './rateLimit';
import { deriveUid, sealSession } from './sealing';

interface Login {
  uid: string;
  session: SisSession;
}

async function verifyCredentials(context: Context, credentials: Credentials): Promise<Login> {
  const uid = deriveUid(context.settings, credentials.studentId);
  const session = await runRateLimitedLogin(uid, context.callerAddress, () =>
    logIn(context.settings, credentials),
  );
  return { uid, session };
}

async function createGrant(context: Context, { uid, session }: Login): Promise<SessionGrant> {
  const [customToken, sealedSession] = await Promise.all([
    context.createCustomToken(uid),
    sealSession(context.settings, uid, session.serialize()),
  ]);
  return { uid, customToken, sealedSession };
}

export const authHandlers: Handler[] = [
  defineHandler(signInCall, async ({ credentials, termId }, context) => {
    const login = await verifyCredentials(context, credentials);
    const [grant, profile, timetable] = await Promise.all([
      createGrant(context, login),
      loadOptional(context, 'profile', () => fetchProfile(login.session)),
      loadOptional(context, 'timetable', () => fetchTimetable(login.session, termId)),
    ]);
    return { ...grant, profile, timetable };
  }),

  defineHandler(renewSessionCall, async ({ credentials }, context) =>
    createGrant(context, await verifyCredentials(context, credentials)),
  ),
];
