import type { LocationService } from '@/device/types';
import { replaceArrivalAlerts } from './arrivalAlerts';
import { getScene } from './scene';

export const location: LocationService = {
  arrivalAlerts: {
    getPermission: () => location.getPermission(),
    requestPermission: () => location.requestPermission(),
    replaceAll: replaceArrivalAlerts,
  },

  async getPermission() {
    if (getScene('permission') === 'denied') return 'denied';
    const { state } = await navigator.permissions.query({ name: 'geolocation' });
    return state === 'prompt' ? 'undetermined' : state;
  },

  // A browser prompts only when a position is requested.
  async requestPermission() {
    const permission = await location.getPermission();
    if (permission !== 'undetermined') return permission;
    return (await location.requestPosition()) === 'denied' ? 'denied' : 'granted';
  },

  requestPosition() {
    if (getScene('permission') === 'denied') return Promise.resolve('denied');
    return new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
        error => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'),
        { timeout: 20_000 },
      );
    });
  },
};
