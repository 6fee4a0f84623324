import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  check,
  PERMISSIONS,
  request,
  RESULTS,
  type PermissionStatus,
} from 'react-native-permissions';
import type { LocationPermission, LocationService } from '../types';

const POSITION_OPTIONS = { enableHighAccuracy: false, timeout: 20_000, maximumAge: 60_000 };

const FOREGROUND_PERMISSION =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
    : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;

/** The library's DENIED means "can be requested". Android reports BLOCKED only from `request`. */
export function toLocationPermission(status: PermissionStatus): LocationPermission {
  if (status === RESULTS.GRANTED) return 'granted';
  return status === RESULTS.DENIED ? 'undetermined' : 'denied';
}

export const location: LocationService = {
  getPermission: async () => toLocationPermission(await check(FOREGROUND_PERMISSION)),
  requestPermission: async () => toLocationPermission(await request(FOREGROUND_PERMISSION)),

  async requestPosition() {
    if ((await location.requestPermission()) !== 'granted') return 'denied';

    Geolocation.setRNConfiguration({ skipPermissionRequests: true });
    return new Promise(resolve => {
      Geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        () => resolve('unavailable'),
        POSITION_OPTIONS,
      );
    });
  },
};
