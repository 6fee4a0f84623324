import appSwitcherPrivacy from '@nextbell/app-switcher-privacy';
import { Platform } from 'react-native';
import { getModel } from 'react-native-device-info';
import {
  check,
  PERMISSIONS,
  request,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import {
  APP_ICONS,
  type PermissionName,
  type PermissionState,
  type PersonalServices,
} from '../personal';

const ANDROID_13_API_LEVEL = 33;

/** The library's `denied` means "can be requested". */
const STATE_BY_STATUS: Record<PermissionStatus, PermissionState> = {
  granted: 'granted',
  limited: 'limited',
  blocked: 'denied',
  denied: 'undetermined',
  unavailable: 'unavailable',
};

function getPlatformPermissions(): Record<PermissionName, Permission> {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS !== 'android')
    return { camera: IOS.CAMERA, photos: IOS.PHOTO_LIBRARY, calendar: IOS.CALENDARS };
  return {
    camera: ANDROID.CAMERA,
    photos:
      Platform.Version >= ANDROID_13_API_LEVEL
        ? ANDROID.READ_MEDIA_IMAGES
        : ANDROID.READ_EXTERNAL_STORAGE,
    calendar: ANDROID.WRITE_CALENDAR,
  };
}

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
    getState: async name => STATE_BY_STATUS[await check(getPlatformPermissions()[name])],
    request: async name => STATE_BY_STATUS[await request(getPlatformPermissions()[name])],
  },

  getDeviceModel: () => getModel(),
  setHiddenInAppSwitcher: isHidden => appSwitcherPrivacy.setContentHidden(isHidden),
};
