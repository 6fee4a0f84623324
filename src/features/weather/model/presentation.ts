import { toClockTime, type Instant } from '@nextbell/contract';
import type { Condition } from '@nextbell/contract/weather';
import type { IconName } from '@/shared/design-system/Icon';
import type { Tone } from '@/shared/design-system/tokens';

const MISSING_VALUE = '–';

interface ConditionIcon {
  name: IconName;
  color: Tone;
}

const DAY_ICONS: Record<Condition, ConditionIcon> = {
  clear: { name: 'sunny', color: 'orange' },
  partlyCloudy: { name: 'partly-sunny', color: 'orange' },
  cloudy: { name: 'cloudy', color: 'neutral' },
  overcast: { name: 'cloudy', color: 'neutral' },
  rain: { name: 'rainy', color: 'blue' },
  thunder: { name: 'thunderstorm', color: 'purple' },
  fog: { name: 'reorder-three', color: 'neutral' },
  snow: { name: 'snow', color: 'teal' },
};

const NIGHT_ICONS: Partial<Record<Condition, ConditionIcon>> = {
  clear: { name: 'moon', color: 'purple' },
  partlyCloudy: { name: 'cloudy-night', color: 'purple' },
};

/** The Ministry of Environment's bands. */
export const AQI_BANDS = [
  { id: 'good', max: 50, tone: 'green' },
  { id: 'moderate', max: 100, tone: 'yellow' },
  { id: 'sensitive', max: 150, tone: 'orange' },
  { id: 'unhealthy', max: 200, tone: 'red' },
  { id: 'veryUnhealthy', max: 300, tone: 'purple' },
  { id: 'hazardous', max: Infinity, tone: 'pink' },
] as const;

export function getAqiBand(aqi: number): (typeof AQI_BANDS)[number] {
  return AQI_BANDS.find(band => aqi <= band.max) ?? AQI_BANDS[5];
}

export function getConditionIcon({
  condition,
  at,
}: {
  condition: Condition | null;
  at?: Instant;
}): ConditionIcon {
  if (!condition) return { name: 'thermometer-outline', color: 'neutral' };
  const isNight = at !== undefined && (toClockTime(at) < '06:00' || toClockTime(at) >= '18:00');
  return (isNight ? NIGHT_ICONS[condition] : undefined) ?? DAY_ICONS[condition];
}

export function formatCelsius(celsius: number | null): string {
  return celsius === null ? MISSING_VALUE : `${Math.round(celsius)}°`;
}

export function formatPercent(percent: number | null): string {
  return percent === null ? MISSING_VALUE : `${percent}%`;
}
