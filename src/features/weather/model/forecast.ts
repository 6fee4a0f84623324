import {
  addDays,
  areOverlapping,
  HOUR_MS,
  isInInterval,
  toDayInterval,
  toInstant,
  type CampusId,
  type Instant,
  type Interval,
  type SchoolDate,
} from '@nextbell/contract';
import type {
  AirQuality,
  Condition,
  Forecast,
  Observation,
  Weather,
} from '@nextbell/contract/weather';
import { sortBy } from '@/shared/collections';

/** Readings are hourly and published up to 40 minutes late; an older one is not "now". */
const MAX_READING_AGE_MS = 3 * HOUR_MS;
const MAX_TEMPERATURE_DISTANCE_MS = 1.5 * HOUR_MS;
export const RAIN_LIKELY_PERCENT = 50;

export interface WeatherPoint {
  at: Instant;
  celsius: number | null;
  rainPercent: number | null;
  condition: Condition | null;
}

export interface CurrentWeather extends WeatherPoint {
  observation: Observation | null;
  airQuality: AirQuality | null;
}

export interface DayForecast {
  date: SchoolDate;
  lowCelsius: number;
  highCelsius: number;
  rainPercent: number | null;
  condition: Condition | null;
}

export function getForecastPoint(forecast: Forecast | undefined, at: Instant): WeatherPoint {
  const block = forecast?.blocks.find(candidate => isInInterval(at, candidate));
  const getDistance = (point: { at: Instant }): number => Math.abs(point.at - at);
  const nearbyPoints =
    forecast?.temperatures.filter(point => getDistance(point) <= MAX_TEMPERATURE_DISTANCE_MS) ?? [];
  return {
    at,
    celsius: sortBy(nearbyPoints, getDistance)[0]?.celsius ?? null,
    rainPercent: block?.rainPercent ?? null,
    condition: block?.condition ?? null,
  };
}

/** The highest chance during `interval`, or null if the forecast gives none. */
export function getRainPercent(forecast: Forecast | undefined, interval: Interval): number | null {
  const percents =
    forecast?.blocks
      .filter(block => areOverlapping(block, interval))
      .flatMap(block => block.rainPercent ?? []) ?? [];
  return percents.length > 0 ? Math.max(...percents) : null;
}

function keepIfRecent<Reading extends { observedAt: Instant }>(
  reading: Reading | null | undefined,
  now: Instant,
): Reading | null {
  return reading && Math.abs(now - reading.observedAt) <= MAX_READING_AGE_MS ? reading : null;
}

/** The station's reading, with the forecast for anything that is missing or old. */
export function getCurrentWeather(
  weather: Weather | undefined,
  campusId: CampusId,
  now: Instant,
): CurrentWeather {
  const point = getForecastPoint(weather?.forecasts?.[campusId], now);
  const observation = keepIfRecent(weather?.observations?.[campusId], now);
  return {
    ...point,
    celsius: observation?.celsius ?? point.celsius,
    condition: observation?.condition ?? point.condition,
    observation,
    airQuality: keepIfRecent(weather?.airQuality?.[campusId], now),
  };
}

/** One point per forecast block that starts after `now`. */
export function listBlockPoints(
  forecast: Forecast | undefined,
  now: Instant,
  pointCount: number,
): WeatherPoint[] {
  const blocks = forecast?.blocks.filter(block => block.start > now).slice(0, pointCount) ?? [];
  return blocks.map(block => getForecastPoint(forecast, block.start));
}

export function listDayForecasts(forecast: Forecast, today: SchoolDate): DayForecast[] {
  return [today, addDays(today, 1), addDays(today, 2)].flatMap(date => {
    const day = toDayInterval(date);
    const temperatures = forecast.temperatures
      .filter(point => isInInterval(point.at, day))
      .map(point => point.celsius);
    if (temperatures.length === 0) return [];
    const wakingHours = { ...day, start: toInstant(date, '06:00') };
    const [wettestBlock] = sortBy(
      forecast.blocks.filter(block => areOverlapping(block, wakingHours)),
      block => -(block.rainPercent ?? -1),
    );
    const { rainPercent = null, condition = null } = wettestBlock ?? {};
    return [
      {
        date,
        lowCelsius: Math.min(...temperatures),
        highCelsius: Math.max(...temperatures),
        rainPercent,
        condition,
      },
    ];
  });
}
