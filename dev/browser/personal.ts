import { APP_ICONS, type PermissionState, type PersonalServices } from '@/device/personal';
import { getScene } from './scene';
import { showSystemToast } from './systemToast';

const APP_ICON_KEY = 'dev.appIcon';

function getPermissionState(): Promise<PermissionState> {
  return Promise.resolve(getScene('permission') === 'denied' ? 'denied' : 'granted');
}

export const personalServices: PersonalServices = {
  appIcon: {
    getName: () =>
      Promise.resolve(
        APP_ICONS.find(name => name === localStorage.getItem(APP_ICON_KEY)) ?? 'Default',
      ),
    setName(name) {
      localStorage.setItem(APP_ICON_KEY, name);
      showSystemToast(`App icon\n${name}`);
      return Promise.resolve();
    },
  },
  biometrics: {
    getType: () => Promise.resolve(getScene('permission') === 'denied' ? null : 'faceId'),
    // OK stands for a recognized face.
    authenticate: ({ title }) => Promise.resolve(window.confirm(`Face ID\n${title}`)),
  },
  permissions: { getState: getPermissionState, request: getPermissionState },
  getDeviceModel: () => 'Web browser',
  setHiddenInAppSwitcher(isHidden) {
    sessionStorage.setItem('dev.isHiddenInAppSwitcher', String(isHidden));
  },
};
