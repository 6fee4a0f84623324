import { Linking } from 'react-native';
import { createLazyComponent } from '@/shared/runtime/lazyComponent';
import type { PlaceServices } from '../places';

export const placeServices: PlaceServices = {
  async openContactUrl(url) {
    await Linking.openURL(url);
  },
  async saveWifiProfile(profile) {
    const { default: enterpriseWifi } = await import('@nextbell/enterprise-wifi');
    return enterpriseWifi.saveProfile(profile);
  },
  MapView: createLazyComponent(async () => (await import('./GoogleMapView')).GoogleMapView),
};
