import { createHash, createHmac } from 'node:crypto';
import { AppError } from '@nextbell/contract';
import { EncryptJWT, jwtDecrypt } from 'jose';
import type * as z from 'zod/mini';
import { requireSecret, type Settings } from '../settings';

/** A keyed hash, because plain hashes of student IDs can be enumerated. */
export function deriveUid(settings: Settings, studentId: string): string {
  return createHmac('sha256', requireSecret(settings, 'UID_KEY')).update(studentId).digest('hex');
}

function deriveSealingKey(settings: Settings): Uint8Array {
  return createHash('sha256').update(requireSecret(settings, 'SESSION_KEY')).digest();
}

/** Encrypts upstream session state for storage on the phone, bound to `uid`. */
export function sealSession(settings: Settings, uid: string, state: object): Promise<string> {
  return new EncryptJWT({ state })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .setSubject(uid)
    .setExpirationTime('1 day')
    .encrypt(deriveSealingKey(settings));
}

/** Reports every invalid token as `session-expired`, so that key rotation causes a re-login. */
export async function unsealSession<State>(
  settings: Settings,
  uid: string | null,
  sealedSession: string | null,
  stateSchema: z.ZodMiniType<State>,
): Promise<State> {
  if (!uid) throw new AppError('unauthenticated', 'uid is required to unseal a session');
  const key = deriveSealingKey(settings);
  try {
    const { payload } = await jwtDecrypt(sealedSession ?? '', key, { subject: uid });
    return stateSchema.parse(payload.state);
  } catch {
    throw new AppError('session-expired', 'sealedSession is expired or invalid for this uid');
  }
}
