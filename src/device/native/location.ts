import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { check, PERMISSIONS, request } from 'react-native-permissions';
import type { LocationService } from '../types';
import { arrivalAlerts } from './arrivalAlerts';
import { toLocationPermission } from './locationPermission';

const POSITION_OPTIONS = { enableHighAccuracy: false, timeout: 20_000, maximumAge: 60_000 };

const FOREGROUND_PERMISSION =
  Platform.OS === 'ios'
    ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
    : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;

export const location: LocationService = {
  arrivalAlerts,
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
