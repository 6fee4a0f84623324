import {
  addDays,
  isDateInRange,
  type DateRange,
  type SchoolDate,
  type Term,
} from '@nextbell/contract';
import { getWeekNumber, getWeekRange } from '@/shared/schedule/calendar';

export interface Page {
  /** The selected day. */
  date: SchoolDate;
  week: DateRange;
  /** The days on screen: `date` alone, or all of `week`. */
  range: DateRange;
  weekNumber: number | null;
  /** A date on the adjacent page, or null at either end of the term. */
  previousDate: SchoolDate | null;
  nextDate: SchoolDate | null;
}

interface PageRequest {
  term: Term;
  /** Null if `term` is not the current term. */
  today: SchoolDate | null;
  selectedDate: SchoolDate | undefined;
  mode: 'day' | 'week';
  firstWeekday: number;
}

function clampDate(date: SchoolDate, { startDate, endDate }: DateRange): SchoolDate {
  if (date < startDate) return startDate;
  return date > endDate ? endDate : date;
}

export function getPage({ term, today, selectedDate, mode, firstWeekday }: PageRequest): Page {
  // During a vacation, the pages start at today.
  const firstDate = today !== null && today < term.startDate ? today : term.startDate;
  const bounds = { startDate: firstDate, endDate: term.endDate };
  const date = clampDate(selectedDate ?? today ?? firstDate, bounds);
  const week = getWeekRange(date, firstWeekday);
  const range = mode === 'week' ? week : { startDate: date, endDate: date };
  const pageLength = mode === 'week' ? 7 : 1;
  // The school's weeks start on Monday, whichever day the view starts on.
  const monday = getWeekRange(week.endDate, 1).startDate;
  const numberedDate = isDateInRange(term.startDate, week) ? term.startDate : monday;

  return {
    date,
    week,
    range,
    weekNumber: getWeekNumber(term, mode === 'week' ? numberedDate : date),
    previousDate:
      range.startDate > firstDate ? clampDate(addDays(date, -pageLength), bounds) : null,
    nextDate: range.endDate < term.endDate ? clampDate(addDays(date, pageLength), bounds) : null,
  };
}
