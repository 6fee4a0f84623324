// The entry point of debug phone builds: the real device services against the emulators.
import { registerApp } from '@/app/registerApp';
import { createNativeDevice } from '@/device/native';
import { name } from '../../app.json';
import { devCampusData } from '../campusData';
import { SCHOOL_URL } from '../environment';
import { createSchoolControl } from '../school/control';

registerApp(name, {
  device: createNativeDevice(),
  campusData: devCampusData,
  async loadFirebase() {
    const { createNativeFirebaseClients } = await import('@/device/native/firebase');
    const { connectEmulators, EMULATOR_OPTIONS } = await import('../emulators');
    // Notifications fire on the phone's real clock, so the mock school follows it too.
    await createSchoolControl(SCHOOL_URL)
      .configure({ clockOffsetMs: 0 })
      .catch(() => undefined);
    return connectEmulators(createNativeFirebaseClients(EMULATOR_OPTIONS));
  },
});
