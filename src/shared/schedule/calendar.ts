import {
  addDays,
  countDaysBetween,
  getWeekday,
  isDateInRange,
  type AcademicCalendar,
  type CalendarEvent,
  type CampusData,
  type DateRange,
  type SchoolDate,
  type Term,
} from '@nextbell/contract';

/** Longer than a degree with suspensions. */
const RECENT_YEAR_COUNT = 8;

export function findTerm(calendar: AcademicCalendar, termId: string): Term | null {
  return calendar.terms.find(term => term.id === termId) ?? null;
}

/** The term in progress, or during a vacation the next one. */
export function getCurrentTermId(campusData: CampusData, today: SchoolDate): string {
  const term = campusData.calendar.terms.find(({ endDate }) => endDate >= today);
  return term?.id ?? campusData.getOfficialTermId(today);
}

/** The regular term after `termId`, skipping summer and winter sessions. */
export function getNextTermId(termId: string): string {
  const [year = 0, termNumber] = termId.split('-').map(Number);
  return termNumber === 1 ? `${year}-2` : `${year + 1}-1`;
}

/** From the next regular term back through `RECENT_YEAR_COUNT` years, summer terms included. */
export function listRecentTermIds(currentTermId: string): string[] {
  const year = Number.parseInt(currentTermId, 10);
  const years = Array.from({ length: RECENT_YEAR_COUNT + 1 }, (_, index) => year + 1 - index);
  const termIds = years.flatMap(termYear => [3, 2, 1].map(number => `${termYear}-${number}`));
  return termIds.slice(termIds.indexOf(getNextTermId(currentTermId)));
}

export function areRangesOverlapping(first: DateRange, second: DateRange): boolean {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

/** The seven days that contain `date` and start on `firstWeekday`. */
export function getWeekRange(date: SchoolDate, firstWeekday = 1): DateRange {
  const startDate = addDays(date, -((getWeekday(date) - firstWeekday + 7) % 7));
  return { startDate, endDate: addDays(startDate, 6) };
}

/** Monday to Sunday of the term's `week`. */
export function getTermWeekRange(term: Term, week: number): DateRange {
  return getWeekRange(addDays(term.startDate, (week - 1) * 7));
}

/** Weeks start on Monday. Null outside the term. */
export function getWeekNumber(term: Term | null, date: SchoolDate): number | null {
  if (!term || !isDateInRange(date, term)) return null;
  const daysSinceFirstMonday =
    getWeekday(term.startDate) - 1 + countDaysBetween(term.startDate, date);
  return Math.floor(daysSinceFirstMonday / 7) + 1;
}

export function findEvent<Kind extends CalendarEvent['kind']>(
  calendar: AcademicCalendar,
  kind: Kind,
  date: SchoolDate,
): (CalendarEvent & { kind: Kind }) | undefined {
  return calendar.events.find(
    (event): event is CalendarEvent & { kind: Kind } =>
      event.kind === kind && isDateInRange(date, event),
  );
}

/** The weekday whose timetable applies on `date`, or null on a holiday. */
export function getTimetableWeekday(calendar: AcademicCalendar, date: SchoolDate): number | null {
  if (findEvent(calendar, 'holiday', date)) return null;
  return findEvent(calendar, 'makeupDay', date)?.followsWeekday ?? getWeekday(date);
}
