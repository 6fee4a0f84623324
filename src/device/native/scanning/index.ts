import { Platform } from 'react-native';
import { check, request, RESULTS, type PermissionStatus } from 'react-native-permissions';
import type { CameraPermission, ScanningServices } from '@/device/scanning';
import { createLazyComponent } from '@/shared/runtime/lazyComponent';
import { getPlatformPermission } from '../platformPermissions';

const CAMERA_PERMISSION = getPlatformPermission('camera');

function toCameraPermission(status: PermissionStatus): CameraPermission {
  if (status === RESULTS.UNAVAILABLE) return 'unavailable';
  return status === RESULTS.GRANTED ? 'granted' : 'denied';
}

export const scanningServices: ScanningServices = {
  camera: {
    getPermission: async () => toCameraPermission(await check(CAMERA_PERMISSION)),
    requestPermission: async () => toCameraPermission(await request(CAMERA_PERMISSION)),
  },
  clipboard: {
    async setText(text) {
      const { default: Clipboard } = await import('@react-native-clipboard/clipboard');
      Clipboard.setString(text);
    },
  },
  // The ML Kit scanner is not linked on iOS (see react-native.config.js), so iOS must not evaluate it.
  CodeCamera: createLazyComponent(async () =>
    Platform.OS === 'ios'
      ? (await import('./IosCodeCamera')).IosCodeCamera
      : (await import('./AndroidCodeCamera')).AndroidCodeCamera,
  ),
};
