import { AppError } from '@nextbell/contract';
import type { DeviceServices } from '@/device/types';
import { accountRecord } from '@/shared/api/account';
import { loadCredentials } from '@/shared/api/credentials';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { createSerialQueue } from '@/shared/runtime/serialQueue';
import {
  addFailure,
  attemptsSchema,
  NO_ATTEMPTS,
  WAIT_DURATION_MS,
  type Attempts,
} from '../model/attempts';
import { lockSettingsRecord } from './settings';

export const MIN_PASSCODE_LENGTH = 4;
export const MAX_PASSCODE_LENGTH = 6;

const PASSCODE_KEY = 'passcode';
const ATTEMPTS_KEY = 'passcodeAttempts';

export interface Verification {
  isAccepted: boolean;
  attempts: Attempts;
}

// Concurrent attempts would overwrite each other's failure count.
const enqueueAttempt = createSerialQueue();

async function saveSecret(device: DeviceServices, key: string, value: string): Promise<void> {
  try {
    await device.secureStore.set(key, value);
  } catch {
    throw new AppError('storage-failed', `Writing ${key} to the secure store failed`);
  }
}

function saveAttempts(device: DeviceServices, attempts: Attempts): Promise<void> {
  return saveSecret(device, ATTEMPTS_KEY, JSON.stringify(attempts));
}

export async function loadAttempts(device: DeviceServices): Promise<Attempts> {
  const text = await device.secureStore.get(ATTEMPTS_KEY);
  const attempts = text === null ? NO_ATTEMPTS : attemptsSchema.parse(JSON.parse(text));
  const maxWaitEnd = device.clock.getNow() + WAIT_DURATION_MS;
  if (attempts.waitEnd <= maxWaitEnd) return attempts;
  // The clock was set back, which must not extend the wait by the same amount.
  const clampedAttempts = { ...attempts, waitEnd: maxWaitEnd };
  await saveAttempts(device, clampedAttempts);
  return clampedAttempts;
}

/** Not hashed: the secure store encrypts it, and a hash of six digits is trivially reversed. */
export async function loadPasscode(device: DeviceServices): Promise<string | null> {
  const passcode: unknown = JSON.parse((await device.secureStore.get(PASSCODE_KEY)) ?? 'null');
  return typeof passcode === 'string' ? passcode : null;
}

/** A null `passcode` turns the lock off. */
export async function setPasscode(
  { device, records }: Runtime,
  passcode: string | null,
): Promise<void> {
  // Ordered so that a failed write never leaves the lock enabled without a passcode.
  if (passcode === null)
    await records.patch(lockSettingsRecord, { isEnabled: false, usesBiometrics: false });
  await saveSecret(device, PASSCODE_KEY, JSON.stringify(passcode));
  if (passcode !== null) await records.patch(lockSettingsRecord, { isEnabled: true });
}

/** Persists the attempt before resolving, so that terminating the app cannot discard a failure. */
function recordAttempt(device: DeviceServices, isCorrect: boolean): Promise<Verification> {
  return enqueueAttempt(async () => {
    const previous = await loadAttempts(device);
    const now = device.clock.getNow();
    if (previous.waitEnd > now) return { isAccepted: false, attempts: previous };
    const attempts = isCorrect ? NO_ATTEMPTS : addFailure(previous, now);
    await saveAttempts(device, attempts);
    return { isAccepted: isCorrect, attempts };
  });
}

export async function verifyPasscode({ device }: Runtime, passcode: string): Promise<Verification> {
  return recordAttempt(device, passcode === (await loadPasscode(device)));
}

/**
 * Compares `password` with the stored SIS password, under the passcode's attempt limit. It is never
 * sent to the school, where five wrong guesses would lock the account.
 */
export async function verifySchoolPassword(
  { device, records }: Runtime,
  password: string,
): Promise<Verification> {
  const storedPassword = (await loadCredentials(device.secureStore))?.password;
  if (storedPassword) return recordAttempt(device, password === storedPassword);
  // A restored backup has no secure store entries. Sign-in then verifies, and keeps the data.
  await records.update(
    accountRecord,
    account => account && { ...account, rejection: 'unauthenticated' as const },
  );
  return { isAccepted: false, attempts: NO_ATTEMPTS };
}
