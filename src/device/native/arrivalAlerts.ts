import NativeArrivalAlerts from '@nextbell/arrival-alerts';
import { Platform } from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  requestMultiple,
  RESULTS,
  type Permission,
  type PermissionStatus,
} from 'react-native-permissions';
import type { ArrivalAlerts, LocationPermission } from '../types';
import { toLocationPermission } from './locationPermission';

const { ACCESS_BACKGROUND_LOCATION, ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } =
  PERMISSIONS.ANDROID;
const FIRST_API_LEVEL_WITH_BACKGROUND_PERMISSION = 29;

/** A geofence needs precise location, and then background location as a second step. */
async function resolveAndroidPermission(
  preciseStatus: PermissionStatus,
  getStatus: (permission: Permission) => Promise<PermissionStatus>,
): Promise<LocationPermission> {
  const hasSecondStep =
    preciseStatus === RESULTS.GRANTED &&
    Number(Platform.Version) >= FIRST_API_LEVEL_WITH_BACKGROUND_PERMISSION;
  return toLocationPermission(
    hasSecondStep ? await getStatus(ACCESS_BACKGROUND_LOCATION) : preciseStatus,
  );
}

export const arrivalAlerts: ArrivalAlerts = {
  async getPermission() {
    return Platform.OS === 'ios'
      ? toLocationPermission(await check(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE))
      : resolveAndroidPermission(await check(ACCESS_FINE_LOCATION), check);
  },

  async requestPermission() {
    if (Platform.OS === 'ios') {
      return toLocationPermission(await request(PERMISSIONS.IOS.LOCATION_WHEN_IN_USE));
    }
    // Android 12 ignores a request for precise location that omits the approximate one.
    const statuses = await requestMultiple([ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION]);
    return resolveAndroidPermission(statuses[ACCESS_FINE_LOCATION], request);
  },

  replaceAll: alerts =>
    NativeArrivalAlerts.replaceAll(
      alerts.map(({ position, path, channel, ...fields }) => ({
        ...fields,
        latitude: position.lat,
        longitude: position.lng,
        url: `nextbell://${path}`,
        channelId: channel.id,
        channelName: channel.name,
      })),
    ),
};
