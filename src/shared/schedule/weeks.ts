import {
  addDays,
  getWeekday,
  type DateRange,
  type SchoolDate,
  type Term,
} from '@nextbell/contract';

/** Monday to Sunday. */
export function getWeekRange(date: SchoolDate): DateRange {
  const startDate = addDays(date, 1 - getWeekday(date));
  return { startDate, endDate: addDays(startDate, 6) };
}

/** `week` is 1 for the term's first week. */
export function getTermWeekRange(term: Term, week: number): DateRange {
  return getWeekRange(addDays(term.startDate, (week - 1) * 7));
}
