import { AppError } from '@nextbell/contract';
import * as z from 'zod/mini';
import type { SecureStore } from '@/device/types';
import { createSerialQueue } from '../runtime/serialQueue';

const CREDENTIALS_KEY = 'credentials';

const storedCredentialsSchema = z.object({
  studentId: z.string(),
  /** Null after the school refused it. */
  password: z.nullable(z.string()),
  libraryPassword: z.nullable(z.string()),
});
export type StoredCredentials = z.infer<typeof storedCredentialsSchema>;

export async function loadCredentials(secureStore: SecureStore): Promise<StoredCredentials | null> {
  const text = await secureStore.get(CREDENTIALS_KEY);
  return text === null ? null : storedCredentialsSchema.parse(JSON.parse(text));
}

export async function saveCredentials(
  secureStore: SecureStore,
  credentials: StoredCredentials,
): Promise<void> {
  try {
    await secureStore.set(CREDENTIALS_KEY, JSON.stringify(credentials));
  } catch {
    throw new AppError('storage-failed', 'Writing credentials to the secure store failed');
  }
}

// Both passwords share one keychain entry, so concurrent updates would overwrite each other.
const enqueueUpdate = createSerialQueue();

/** Does nothing if the stored credentials are no longer those of `studentId`. */
export function updateCredentials(
  secureStore: SecureStore,
  studentId: string,
  fields: Partial<Omit<StoredCredentials, 'studentId'>>,
): Promise<void> {
  return enqueueUpdate(async () => {
    const credentials = await loadCredentials(secureStore);
    if (credentials?.studentId !== studentId) return;
    await saveCredentials(secureStore, { ...credentials, ...fields });
  });
}
