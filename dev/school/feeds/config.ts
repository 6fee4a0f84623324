import { toClockTime, toSchoolDate } from '@nextbell/contract';
import { defineStateSlice, getNow, type SchoolState } from '../state';

/** Set through `POST /control/feeds`. */
export interface FeedConfig {
  /** How far the live feeds' own timestamps lag behind the clock. */
  lagMs: number;
  /** 1 pads the city-wide feeds to their real row counts. */
  cityScale: number;
  /** Replaces the forecast's daily pattern. */
  rainPercent: number | null;
  closureAlerts: { announcedAt: number; sentence: string }[];
}

export const getFeedConfig = defineStateSlice((): FeedConfig => ({
  lagMs: 0,
  cityScale: 0,
  rainPercent: null,
  closureAlerts: [],
}));

export function getFeedTime(state: SchoolState): number {
  return getNow(state) - getFeedConfig(state).lagMs;
}

/** `YYYY-MM-DD HH:mm:ss` in school time, with `dateSeparator` between the date's parts. */
export function formatFeedTime(instant: number, dateSeparator = '-'): string {
  const seconds = String(new Date(instant).getUTCSeconds()).padStart(2, '0');
  return `${toSchoolDate(instant).replaceAll('-', dateSeparator)} ${toClockTime(instant)}:${seconds}`;
}

export function formatIsoTime(instant: number): string {
  return `${formatFeedTime(instant).replace(' ', 'T')}+08:00`;
}

export function createPaddingIds(state: SchoolState, realRowCount: number): number[] {
  return Array.from(
    { length: realRowCount * getFeedConfig(state).cityScale },
    (_, index) => 900_000 + index,
  );
}
