import { Linking } from 'react-native';
import type { PlaceServices } from '../places';

export const placeServices: PlaceServices = {
  async openContactUrl(url) {
    await Linking.openURL(url);
  },
};
