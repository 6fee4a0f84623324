import { storage } from '@/device/storage';
import type { DeviceServices, SecureStore, SystemServices } from '@/device/types';
import { version } from '../../package.json';
import { clock } from './clock';
import { DateTimePicker, Gradient } from './components';
import { documentServices } from './documents';
import { extensionServices } from './extensions';
import { keyboardServices } from './keyboard';
import { location } from './location';
import { mediaServices } from './media';
import { network } from './network';
import { createBrowserNotifier } from './notifier';
import { personalServices } from './personal';
import { placeServices } from './places';
import { scanningServices } from './scanning';
import { sharingServices } from './sharing';
import { showSystemToast } from './systemToast';
import { translationServices } from './translation';
import { videoServices } from './video';

const KEYCHAIN_PREFIX = 'dev.keychain.';

/** Separate from the app's storage, so that it outlives a "reinstall" as the iOS keychain does. */
const secureStore: SecureStore = {
  get: key => Promise.resolve(localStorage.getItem(KEYCHAIN_PREFIX + key)),
  set(key, value) {
    localStorage.setItem(KEYCHAIN_PREFIX + key, value);
    return Promise.resolve();
  },
  clear() {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith(KEYCHAIN_PREFIX)) localStorage.removeItem(key);
    }
    return Promise.resolve();
  },
};

const system: SystemServices = {
  getLanguageTags: () => navigator.languages,
  getAppVersion: () => version,
  hideSplashScreen: () => undefined,
  closeInAppBrowser: () => undefined,
  playHaptic: () => undefined,
  openAppSettings() {
    showSystemToast('System settings\nNextbell');
    return Promise.resolve();
  },
  openInAppBrowser(url) {
    window.open(url, '_blank', 'noopener');
    return Promise.resolve();
  },
};

export function createBrowserDevice(): DeviceServices {
  return {
    // Dispatch a `backgroundrefresh` event on the window to run the task.
    backgroundRefresh: {
      register: task => window.addEventListener('backgroundrefresh', () => void task()),
    },
    clock,
    location,
    network,
    notifier: createBrowserNotifier(),
    secureStore,
    storage,
    system,
    DateTimePicker,
    Gradient,
    ...extensionServices,
    ...keyboardServices,
    ...translationServices,
    ...videoServices,
    ...personalServices,
    ...placeServices,
    ...scanningServices,
    ...documentServices,
    ...mediaServices,
    ...sharingServices,
  };
}
