import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { FirebaseOptions } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { createFirebaseClients, type FirebaseClients } from '@/shared/api/firebaseClients';

export function createNativeFirebaseClients(options: FirebaseOptions): FirebaseClients {
  return createFirebaseClients(
    options,
    getReactNativePersistence(createAsyncStorage('nextbell-auth')),
  );
}
