import { toInstant, toSchoolDate, type BellTimes, type Instant } from '@nextbell/contract';

/**
 * The position of `now` in rows from the top of a grid of `bellTimes`, or null outside it. A row
 * runs from its period's start to the next period's start.
 */
export function getPeriodPosition(bellTimes: BellTimes, now: Instant): number | null {
  const date = toSchoolDate(now);
  for (const [index, [startTime, endTime]] of bellTimes.entries()) {
    const rowStart = toInstant(date, startTime);
    const rowEnd = toInstant(date, bellTimes[index + 1]?.[0] ?? endTime);
    if (rowStart <= now && now < rowEnd) return index + (now - rowStart) / (rowEnd - rowStart);
  }
  return null;
}
