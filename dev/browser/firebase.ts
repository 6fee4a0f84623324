import { browserLocalPersistence } from 'firebase/auth';
import { createFirebaseClients, type FirebaseClients } from '@/shared/api/firebaseClients';
import { connectEmulators, EMULATOR_OPTIONS } from '../emulators';
import { syncSchoolClock } from './clock';

export async function createBrowserFirebaseClients(): Promise<FirebaseClients> {
  const clients = connectEmulators(
    createFirebaseClients(EMULATOR_OPTIONS, browserLocalPersistence),
  );
  await syncSchoolClock();
  const isSyncPaused = localStorage.getItem('dev.isSyncPaused') === 'true';
  return isSyncPaused ? { ...clients, loadCloud: () => new Promise(() => undefined) } : clients;
}
