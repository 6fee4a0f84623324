import { t } from 'i18next';

/** Rounded to 10 m, because positions are estimates. */
export function formatDistance(distanceMeters: number): string {
  const meters = Math.max(10, Math.round(distanceMeters / 10) * 10);
  return meters < 1000
    ? t('map.meters', { meters })
    : t('map.kilometers', { kilometers: Math.round(meters / 100) / 10 });
}
