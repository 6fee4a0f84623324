import { DAY_MS, toDayInterval, toSchoolDate, type Instant } from '@nextbell/contract';
import { uniqBy } from 'es-toolkit/array';
import { sortBy } from '@/shared/collections';
import type { DatedItem } from '@/shared/schedule/datedItem';

/** A notice with no date may concern any day, so it ranks behind only today and tomorrow. */
const UNDATED_RANK_OFFSET_MS = 2 * DAY_MS;

function isCurrent({ interval, leadDays }: DatedItem, now: Instant, endOfToday: Instant): boolean {
  return !interval || (interval.end > now && interval.start < endOfToday + leadDays * DAY_MS);
}

/** Closures first, then whatever starts soonest. */
export function selectHighlights(
  items: readonly DatedItem[],
  dismissedIds: string[],
  now: Instant,
): DatedItem[] {
  const endOfToday = toDayInterval(toSchoolDate(now)).end;
  const currentItems = items.filter(
    item => isCurrent(item, now, endOfToday) && !dismissedIds.includes(item.id),
  );
  const byStart = sortBy(
    currentItems,
    item => item.interval?.start ?? now + UNDATED_RANK_OFFSET_MS,
  );
  // A cut that repeats on several days shows its next occurrence only.
  const distinctItems = uniqBy(byStart, item =>
    item.kind === 'cut' ? (item.url ?? item.id) : item.id,
  );
  return sortBy(distinctItems, item => Number(item.kind !== 'closure'));
}
