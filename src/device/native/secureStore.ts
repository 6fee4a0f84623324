import * as Keychain from 'react-native-keychain';
import type { SecureStore } from '../types';

const SERVICE_PREFIX = 'app.nextbell.';

export const secureStore: SecureStore = {
  async get(key) {
    const entry = await Keychain.getGenericPassword({ service: SERVICE_PREFIX + key });
    return entry ? entry.password : null;
  },

  async set(key, value) {
    const result = await Keychain.setGenericPassword(key, value, {
      service: SERVICE_PREFIX + key,
      // Readable by a background refresh on a locked phone, and excluded from backups.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`The keychain did not store key ${key}`);
  },

  async clear() {
    const services = await Keychain.getAllGenericPasswordServices();
    const ownServices = services.filter(service => service.startsWith(SERVICE_PREFIX));
    await Promise.all(ownServices.map(service => Keychain.resetGenericPassword({ service })));
  },
};
