import { campusData } from '@nextbell/contract/campus/data';
import { registerApp } from '@/app/registerApp';
import { createNativeDevice } from '@/device/native';
import { firebase as firebaseOptions, name } from './app.json';

registerApp(name, {
  device: createNativeDevice(),
  campusData,
  async loadFirebase() {
    const { createNativeFirebaseClients } = await import('@/device/native/firebase');
    return createNativeFirebaseClients(firebaseOptions);
  },
});
