import { addDays, listDates, type DateRange, type SchoolDate } from '@nextbell/contract';
import { chunk } from 'es-toolkit/array';
import { getWeekRange } from '@/shared/schedule/calendar';

export function getMonthStart(date: SchoolDate): SchoolDate {
  return `${date.slice(0, 7)}-01`;
}

export function getMonthRange(date: SchoolDate): DateRange {
  const startDate = getMonthStart(date);
  const nextMonthStart = getMonthStart(addDays(startDate, 31));
  return { startDate, endDate: addDays(nextMonthStart, -1) };
}

/** The whole weeks that cover `month`. */
export function listMonthWeeks(month: DateRange, firstWeekday: number): SchoolDate[][] {
  const { startDate } = getWeekRange(month.startDate, firstWeekday);
  const { endDate } = getWeekRange(month.endDate, firstWeekday);
  return chunk(listDates({ startDate, endDate }), 7);
}
