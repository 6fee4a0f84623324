import { countDaysBetween, type SchoolDate } from '@nextbell/contract';
import { getNextTermId } from '@/shared/schedule/calendar';
import type { Schedule } from '@/shared/schedule/types';

/** Planning opens on the next term during this many final days of the current one. */
const NEXT_TERM_LEAD_DAYS = 56;

export function getDefaultPlanningTermId({ term, termId }: Schedule, today: SchoolDate): string {
  return term && countDaysBetween(today, term.endDate) <= NEXT_TERM_LEAD_DAYS
    ? getNextTermId(termId)
    : termId;
}
