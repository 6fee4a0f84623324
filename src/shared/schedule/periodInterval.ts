import { toInstant, type BellTimes, type Interval, type SchoolDate } from '@nextbell/contract';

/** From the start of `periodStart` to the end of `periodEnd` on `date`, breaks included. */
export function getPeriodInterval(
  bellTimes: BellTimes,
  date: SchoolDate,
  { periodStart, periodEnd }: { periodStart: number; periodEnd: number },
): Interval {
  const times = bellTimes.slice(periodStart - 1, periodEnd).flat();
  return { start: toInstant(date, times[0]), end: toInstant(date, times.at(-1)) };
}
