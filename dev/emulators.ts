import { FUNCTIONS_REGION } from '@nextbell/contract';
import { connectAuthEmulator, getAuth } from 'firebase/auth';
import { connectFunctionsEmulator, getFunctions } from 'firebase/functions';
import type { FirebaseClients } from '@/shared/api/firebaseClients';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from './environment';

export const EMULATOR_OPTIONS = { apiKey: 'emulator', projectId: PROJECT_ID };

export function connectEmulators(clients: FirebaseClients): FirebaseClients {
  connectAuthEmulator(getAuth(clients.app), `http://${LOOPBACK_HOST}:${PORTS.auth}`, {
    disableWarnings: true,
  });
  connectFunctionsEmulator(
    getFunctions(clients.app, FUNCTIONS_REGION),
    LOOPBACK_HOST,
    PORTS.functions,
  );
  return {
    ...clients,
    async loadCloud() {
      const { connectFirestoreEmulator, getFirestore } = await import('firebase/firestore');
      const cloud = await clients.loadCloud();
      // Does nothing if it is already connected.
      connectFirestoreEmulator(getFirestore(clients.app), LOOPBACK_HOST, PORTS.firestore);
      return cloud;
    },
  };
}
