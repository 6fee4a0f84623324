import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import { PERMISSIONS, request, RESULTS } from 'react-native-permissions';
import type { LocationService } from '../types';

const POSITION_OPTIONS = { enableHighAccuracy: false, timeout: 20_000, maximumAge: 60_000 };

export const location: LocationService = {
  async requestPosition() {
    const permission =
      Platform.OS === 'ios'
        ? PERMISSIONS.IOS.LOCATION_WHEN_IN_USE
        : PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION;
    if ((await request(permission)) !== RESULTS.GRANTED) return 'denied';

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
