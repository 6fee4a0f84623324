import { Platform } from 'react-native';
import { PERMISSIONS, type Permission } from 'react-native-permissions';
import type { PermissionName } from '../personal';

const ANDROID_13_API_LEVEL = 33;

export function getPlatformPermission(name: PermissionName): Permission {
  const { ANDROID, IOS } = PERMISSIONS;
  if (Platform.OS !== 'android')
    return { camera: IOS.CAMERA, photos: IOS.PHOTO_LIBRARY, calendar: IOS.CALENDARS }[name];
  const photos =
    Platform.Version >= ANDROID_13_API_LEVEL
      ? ANDROID.READ_MEDIA_IMAGES
      : ANDROID.READ_EXTERNAL_STORAGE;
  return { camera: ANDROID.CAMERA, photos, calendar: ANDROID.WRITE_CALENDAR }[name];
}
