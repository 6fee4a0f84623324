import { campusData } from '@nextbell/contract/campus/data';
import { applyLanguage } from '@/app/locales';
import { accountRecord } from '@/shared/api/account';
import { createRuntime } from '@/shared/runtime/createRuntime';
import { createMemoryDevice } from './memoryDevice';
import { createMemoryFirebase } from './memoryFirebase';

/** One phone. Each `launch()` returns a new runtime on the same storage, as after a relaunch. */
export function createTestPhone(backend, cloud) {
  const device = createMemoryDevice();
  const firebase = createMemoryFirebase((...request) => backend.dispatch(...request), cloud);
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
