import { campusData } from '@nextbell/contract/campus/data';
import { applyLanguage } from '@/app/locales';
import { accountRecord } from '@/shared/api/account';
import { createRuntime } from '@/shared/runtime/createRuntime';
import { createMemoryCloud } from './memoryCloud';
import { createMemoryDevice } from './memoryDevice';

/** `FirebaseClients` that dispatch straight to the in-process handlers of `backend`. */
function createInProcessFirebase(backend, cloud) {
  let uid = null;
  return {
    getUid: async () => uid,
    signIn: async customToken => void (uid = customToken.replace('token:', '')),
    signOut: async () => void (uid = null),
    callFunction: (endpoint, request) => backend.dispatch(endpoint, request, uid),
    loadCloud: async () => cloud,
  };
}

/** One phone. Each `launch()` returns a new runtime on the same storage, as after a relaunch. */
export function createTestPhone(backend, cloud = createMemoryCloud()) {
  const device = createMemoryDevice();
  const firebase = createInProcessFirebase(backend, cloud);
  return {
    device,
    firebase,
    async launch() {
      const runtime = createRuntime({ device, campusData, loadFirebase: async () => firebase });
      runtime.records.setOwner((await runtime.records.load(accountRecord))?.uid ?? null);
      await applyLanguage('en');
      return runtime;
    },
  };
}
