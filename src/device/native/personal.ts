import appSwitcherPrivacy from '@nextbell/app-switcher-privacy';
import { getModel } from 'react-native-device-info';
import { check, request, type PermissionStatus } from 'react-native-permissions';
import { APP_ICONS, type PermissionState, type PersonalServices } from '../personal';
import { getPlatformPermission } from './platformPermissions';

/** The library's `denied` means "can be requested". */
const STATE_BY_STATUS: Record<PermissionStatus, PermissionState> = {
  granted: 'granted',
  limited: 'limited',
  blocked: 'denied',
  denied: 'undetermined',
  unavailable: 'unavailable',
};

export const personalServices: PersonalServices = {
  appIcon: {
    async getName() {
      const { getIcon } = await import('react-native-change-icon');
      const currentName = await getIcon();
      return APP_ICONS.find(name => name === currentName) ?? 'Default';
    },
    async setName(name) {
      const { changeIcon } = await import('react-native-change-icon');
      await changeIcon(name);
    },
  },

  biometrics: {
    async getType() {
      const { isSensorAvailable } = await import('@sbaiahmed1/react-native-biometrics');
      const sensor = await isSensorAvailable().catch(() => null);
      if (!sensor?.available) return null;
      if (sensor.biometryType === 'FaceID') return 'faceId';
      return sensor.biometryType === 'TouchID' ? 'touchId' : 'generic';
    },
    async authenticate(prompt) {
      const { authenticateWithOptions } = await import('@sbaiahmed1/react-native-biometrics');
      const options = { ...prompt, allowDeviceCredentials: false, disableDeviceFallback: true };
      return authenticateWithOptions(options).then(
        ({ success }) => success,
        () => false,
      );
    },
  },

  permissions: {
    getState: async name => STATE_BY_STATUS[await check(getPlatformPermission(name))],
    request: async name => STATE_BY_STATUS[await request(getPlatformPermission(name))],
  },

  getDeviceModel: () => getModel(),
  setHiddenInAppSwitcher: isHidden => appSwitcherPrivacy.setContentHidden(isHidden),
};
