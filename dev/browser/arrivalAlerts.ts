import type { ArrivalAlert } from '@/device/types';
import { showSystemToast } from './systemToast';

const STORAGE_KEY = 'dev.arrivalAlerts';

let watchId: number | undefined;
const enteredIds = new Set<string>();

async function showEnteredAlerts(
  alerts: ArrivalAlert[],
  { latitude, longitude }: GeolocationCoordinates,
): Promise<void> {
  const { isPointWithinRadius } = await import('geolib');
  for (const { id, position, radiusMeters, title, body, path } of alerts) {
    if (!isPointWithinRadius({ latitude, longitude }, position, radiusMeters)) {
      enteredIds.delete(id);
    } else if (!enteredIds.has(id)) {
      enteredIds.add(id);
      showSystemToast(`${title}\n${body}`, () => window.location.assign(`/${path}`));
    }
  }
}

/** Watches the browser's position while the page is open. The stored copy is for inspection. */
export function replaceArrivalAlerts(alerts: ArrivalAlert[]): Promise<void> {
  if (watchId !== undefined) navigator.geolocation.clearWatch(watchId);
  localStorage.removeItem(STORAGE_KEY);
  if (alerts.length > 0) {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(alerts));
    watchId = navigator.geolocation.watchPosition(
      ({ coords }) => void showEnteredAlerts(alerts, coords),
    );
  }
  return Promise.resolve();
}
