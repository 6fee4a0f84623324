import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { Persistence } from 'firebase/auth';

// Exported by Firebase's React Native build, but missing from the package's shared typings.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: AsyncStorage): Persistence;
}
