import type { PlaceServices } from '@/device/places';
import { createLazyComponent } from '@/shared/runtime/lazyComponent';
import { getScene } from '../scene';
import { showSystemToast } from '../systemToast';

export const placeServices: PlaceServices = {
  // Never passed to the browser: a desktop dialer could call a real emergency number.
  openContactUrl(url) {
    showSystemToast(`${url.startsWith('tel:') ? 'Phone' : 'Mail'}\n${url}`);
    return Promise.resolve();
  },
  saveWifiProfile({ ssid, username, serverName }) {
    if (getScene('permission') === 'denied') return Promise.resolve('cancelled');
    showSystemToast(`Wi-Fi\n${ssid} as ${username}, trusting only ${serverName}`);
    return Promise.resolve('saved');
  },
  MapView: createLazyComponent(async () => (await import('./SvgMapView')).SvgMapView),
};
