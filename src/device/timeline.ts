// AppTimeline.swift and AppTimeline.kt read this shape. All texts are already translated.
import { type Instant } from '@nextbell/contract';
import { formatClockDigits } from '@/shared/i18n/format';

/** Readers ignore a timeline of another version. */
export const TIMELINE_VERSION = 1;

/** Followed by a destination's path. */
export const URL_PREFIX = 'nextbell://';

export const WIDGET_KINDS = ['nextClass', 'exams', 'today', 'tasks'] as const;
export type WidgetKind = (typeof WIDGET_KINDS)[number];

export interface WidgetRow {
  title: string;
  detail: string;
  value: string;
  url: string;
  /** `#RRGGBB` */
  lightColor: string;
  darkColor: string;
}

/** What a widget shows from `start` until the next entry's `start`. */
export interface WidgetEntry {
  start: Instant;
  heading: string;
  /** A short figure such as `10:10` or `7 days`. Empty if there is nothing to show. */
  value: string;
  title: string;
  detail: string;
  /** The entry as one text, for screen readers and voice assistants. */
  summary: string;
  url: string;
  rows: WidgetRow[];
}

/** A lock screen clock that is shown from `start` until `end`. */
export interface Countdown {
  id: string;
  start: Instant;
  end: Instant;
  /** True counts up from `start`; false counts down to `end`. */
  countsUp: boolean;
  heading: string;
  title: string;
  detail: string;
  url: string;
}

export interface SystemLink {
  title: string;
  detail: string;
  keywords: string[];
  url: string;
}

/** Each list of entries is sorted by `start`. Its last entry asks the student to open the app. */
export interface AppTimeline {
  version: number;
  nextClass: WidgetEntry[];
  today: WidgetEntry[];
  exams: WidgetEntry[];
  tasks: WidgetEntry[];
  countdowns: Countdown[];
  quickActions: SystemLink[];
  searchItems: SystemLink[];
}

/** Falls back to the first entry if the clock was set back. */
export function findEntry(entries: readonly WidgetEntry[], now: Instant): WidgetEntry | undefined {
  return entries.filter(({ start }) => start <= now).at(-1) ?? entries[0];
}

/** The system clock's text, for previews. */
export function formatCountdownClock({ start, end, countsUp }: Countdown, now: Instant): string {
  const durationMs = Math.max(0, countsUp ? now - start : end - now);
  return formatClockDigits(Math.floor(durationMs / 1000));
}
