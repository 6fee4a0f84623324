import type { PlaceServices } from '@/device/places';
import { showSystemToast } from './systemToast';

export const placeServices: PlaceServices = {
  // Never handed to the browser: a desktop dialer could call a real emergency number.
  openContactUrl(url) {
    showSystemToast(`${url.startsWith('tel:') ? 'Phone' : 'Mail'}\n${url}`);
    return Promise.resolve();
  },
};
