import {
  getWeekday,
  MINUTE_MS,
  toClockTime,
  toSchoolDate,
  type ClockTime,
  type Instant,
} from '@nextbell/contract';
import type { OpeningPeriod } from '@nextbell/contract/campus/food';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import memoizeOne from 'memoize-one';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';

const MINUTES_IN_WEEK = 7 * minutesInDay;
const CLOSING_SOON_MINUTES = 60;

export type OpeningStatus =
  | { kind: 'unknown' | 'alwaysOpen' }
  | { kind: 'open' | 'closingSoon' | 'closed'; changesAt: Instant };

/** `start` counts minutes from Monday 00:00. The range may run past the end of the week. */
interface WeeklyRange {
  start: number;
  duration: number;
}

function toMinuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * minutesInHour + Number(time.slice(3));
}

function toMinuteOfWeek(weekday: number, time: ClockTime): number {
  return (weekday - 1) * minutesInDay + toMinuteOfDay(time);
}

/** The non-negative remainder. */
function wrapMinutes(minutes: number, cycleMinutes: number): number {
  return ((minutes % cycleMinutes) + cycleMinutes) % cycleMinutes;
}

function listWeeklyRanges(hours: OpeningPeriod[]): WeeklyRange[] {
  return hours.flatMap(({ weekdays, opensAt, closesAt }) => {
    const duration =
      wrapMinutes(toMinuteOfDay(closesAt) - toMinuteOfDay(opensAt), minutesInDay) || minutesInDay;
    return weekdays.map(weekday => ({ start: toMinuteOfWeek(weekday, opensAt), duration }));
  });
}

/** Follows adjacent and overlapping ranges. Zero if closed, and at least a week if always open. */
function countMinutesUntilClosed(ranges: WeeklyRange[], minuteOfWeek: number): number {
  let openMinutes = 0;
  while (openMinutes < MINUTES_IN_WEEK) {
    let remainingMinutes = 0;
    for (const { start, duration } of ranges) {
      const elapsedMinutes = wrapMinutes(minuteOfWeek + openMinutes - start, MINUTES_IN_WEEK);
      remainingMinutes = Math.max(remainingMinutes, duration - elapsedMinutes);
    }
    if (remainingMinutes === 0) break;
    openMinutes += remainingMinutes;
  }
  return openMinutes;
}

/** Returns a function that gives the status of any opening hours at `now`, the start of a minute. */
export const getStatusReader = memoizeOne((now: Instant) => {
  const minuteOfWeek = toMinuteOfWeek(getWeekday(toSchoolDate(now)), toClockTime(now));
  return memoizeByKey((hours: OpeningPeriod[]): OpeningStatus => {
    if (hours.length === 0) return { kind: 'unknown' };
    const ranges = listWeeklyRanges(hours);
    const openMinutes = countMinutesUntilClosed(ranges, minuteOfWeek);
    if (openMinutes >= MINUTES_IN_WEEK) return { kind: 'alwaysOpen' };
    if (openMinutes > 0) {
      const kind = openMinutes <= CLOSING_SOON_MINUTES ? 'closingSoon' : 'open';
      return { kind, changesAt: now + openMinutes * MINUTE_MS };
    }
    const closedMinutes = Math.min(
      ...ranges.map(({ start }) => wrapMinutes(start - minuteOfWeek, MINUTES_IN_WEEK)),
    );
    return { kind: 'closed', changesAt: now + closedMinutes * MINUTE_MS };
  });
});

export function isOpen({ kind }: OpeningStatus): boolean {
  return kind !== 'unknown' && kind !== 'closed';
}
