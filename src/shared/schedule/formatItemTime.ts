import { MINUTE_MS, type Interval, type SchoolDate } from '@nextbell/contract';
import { formatDateTime, formatInterval } from '../i18n/format';

/** A dated item that lasts at most a minute is a due time, not a range. */
export function formatItemTime(interval: Interval, today: SchoolDate): string {
  return interval.end - interval.start <= MINUTE_MS
    ? formatDateTime(interval.start, today)
    : formatInterval(interval, today);
}
