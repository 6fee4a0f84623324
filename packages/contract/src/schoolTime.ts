import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  minutesInDay,
} from 'date-fns/constants';
import * as z from 'zod/mini';

export const MINUTE_MS = millisecondsInMinute;
export const HOUR_MS = millisecondsInHour;
export const DAY_MS = millisecondsInDay;
export const MINUTES_PER_DAY = minutesInDay;

// Taiwan has no daylight saving time, so a fixed offset is exact and needs no Intl data.
const SCHOOL_UTC_OFFSET_MS = 8 * HOUR_MS;

/** Milliseconds since the Unix epoch, up to the year 2200. */
export const instantSchema = z.int().check(z.gte(0), z.lte(Date.UTC(2200, 0)));
export type Instant = number;

/** A calendar date in school time, `YYYY-MM-DD`. Comparable as a string. */
export const schoolDateSchema = z.iso.date();
export type SchoolDate = string;

/** A time of day in school time, `HH:mm`. */
export const clockTimeSchema = z.string().check(z.regex(/^([01]\d|2[0-3]):[0-5]\d$/));
export type ClockTime = string;

/** Half-open: includes `start`, excludes `end`. */
export const intervalSchema = z.object({ start: instantSchema, end: instantSchema });
export type Interval = z.infer<typeof intervalSchema>;

/** Closed: includes both dates. */
export interface DateRange {
  startDate: SchoolDate;
  endDate: SchoolDate;
}

/** Cached, because a term's items share few days, and `toISOString` is slow. */
const dateByDayNumber = new Map<number, SchoolDate>();

export function toSchoolDate(instant: Instant): SchoolDate {
  const dayNumber = Math.floor((instant + SCHOOL_UTC_OFFSET_MS) / DAY_MS);
  let date = dateByDayNumber.get(dayNumber);
  if (date === undefined) {
    date = new Date(dayNumber * DAY_MS).toISOString().slice(0, 10);
    dateByDayNumber.set(dayNumber, date);
  }
  return date;
}

export function toClockTime(instant: Instant): ClockTime {
  return new Date(instant + SCHOOL_UTC_OFFSET_MS).toISOString().slice(11, 16);
}

export function toInstant(date: SchoolDate, time: ClockTime = '00:00'): Instant {
  const timeOfDayMs = Number(time.slice(0, 2)) * HOUR_MS + Number(time.slice(3)) * MINUTE_MS;
  return Date.parse(date) + timeOfDayMs - SCHOOL_UTC_OFFSET_MS;
}

/** Returns null when the parts do not form a real date, e.g. 30 February. */
export function buildSchoolDate(year: number, month: number, day: number): SchoolDate | null {
  const date = `${year}-${String(month).padStart(2, '0')}-${String(day).padStart(2, '0')}`;
  return schoolDateSchema.safeParse(date).success ? date : null;
}

export function addDays(date: SchoolDate, dayCount: number): SchoolDate {
  return toSchoolDate(toInstant(date) + dayCount * DAY_MS);
}

export function countDaysBetween(fromDate: SchoolDate, toDate: SchoolDate): number {
  return (toInstant(toDate) - toInstant(fromDate)) / DAY_MS;
}

/** ISO weekday: 1 is Monday, 7 is Sunday. */
export function getWeekday(date: SchoolDate): number {
  return new Date(date).getUTCDay() || 7;
}

export function listDates({ startDate, endDate }: DateRange): SchoolDate[] {
  const length = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}

export function isDateInRange(date: SchoolDate, range: DateRange): boolean {
  return range.startDate <= date && date <= range.endDate;
}

export function toDayInterval(startDate: SchoolDate, endDate: SchoolDate = startDate): Interval {
  return { start: toInstant(startDate), end: toInstant(endDate) + DAY_MS };
}

export function isInInterval(instant: Instant, interval: Interval): boolean {
  return interval.start <= instant && instant < interval.end;
}

export function areOverlapping(first: Interval, second: Interval): boolean {
  return first.start < second.end && second.start < first.end;
}
