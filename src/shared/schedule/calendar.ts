import {
  addDays,
  countDaysBetween,
  getWeekday,
  isDateInRange,
  type AcademicCalendar,
  type CalendarEvent,
  type CampusData,
  type SchoolDate,
  type Term,
} from '@nextbell/contract';

export function findTerm(calendar: AcademicCalendar, termId: string): Term | null {
  return calendar.terms.find(term => term.id === termId) ?? null;
}

/** The term in progress, or during a vacation the next one. */
export function getCurrentTermId(campusData: CampusData, today: SchoolDate): string {
  const term = campusData.calendar.terms.find(({ endDate }) => endDate >= today);
  return term?.id ?? campusData.getOfficialTermId(today);
}

/** Weeks start on Monday. Null outside the term. */
export function getWeekNumber(term: Term | null, date: SchoolDate): number | null {
  if (!term || !isDateInRange(date, term)) return null;
  const firstMonday = addDays(term.startDate, 1 - getWeekday(term.startDate));
  return Math.floor(countDaysBetween(firstMonday, date) / 7) + 1;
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
