import {
  addDays,
  AppError,
  countDaysBetween,
  getWeekday,
  listDates,
  type CalendarEvent,
  type DateRange,
  type SchoolDate,
  type Term,
} from '@nextbell/contract';
import type { CalendarEntry } from '@nextbell/contract/calendarEntries';
import { inferDate } from '../parsing/timestamps';
import { parseEntries } from './calendarEntries';
import { readCalendarPdf } from './calendarPdf';
import { getEventTitle } from './calendarTitles';

export interface TermCalendar {
  term: Term;
  /** The entries that affect meetings and highlights. */
  events: CalendarEvent[];
  entries: CalendarEntry[];
}

function buildTerm(termId: string, entries: CalendarEntry[]): Term {
  function findRange(kind: CalendarEntry['kind']): DateRange | null {
    const entry = entries.find(candidate => candidate.kind === kind);
    return entry ? { startDate: entry.startDate, endDate: entry.endDate } : null;
  }

  const startDate = findRange('classesStart')?.startDate;
  const vacationDate = findRange('vacationStart')?.startDate;
  if (!startDate || !vacationDate || vacationDate <= startDate) {
    throw new AppError('page-unrecognized', `Calendar ${termId} lacks the term's start or end`);
  }
  const endDate = addDays(vacationDate, -1);
  const firstMonday = addDays(startDate, 1 - getWeekday(startDate));
  const toWeek = (date: SchoolDate): number =>
    Math.floor(countDaysBetween(firstMonday, date) / 7) + 1;
  const flexibleRange = findRange('flexibleWeeks');
  return {
    id: termId,
    startDate,
    endDate,
    weekCount: toWeek(endDate),
    midterms: findRange('midterms'),
    finals: findRange('finals'),
    flexibleWeeks: flexibleRange ? [...new Set(listDates(flexibleRange).map(toWeek))] : [],
  };
}

function toEvent({ kind, startDate, endDate, title }: CalendarEntry): CalendarEvent | null {
  const fields = { startDate, endDate, title: getEventTitle(title.zh) };
  if (kind === 'deadline') return { ...fields, kind };
  if (kind === 'holiday') return { ...fields, kind, isNational: !title.zh.startsWith('彈性放假') };
  if (kind !== 'makeupDay') return null;
  const [, month, day] = /(\d+)月(\d+)日/.exec(title.zh) ?? [];
  const replacedDate = inferDate(Number(month), Number(day), startDate);
  return replacedDate ? { ...fields, title, kind, followsWeekday: getWeekday(replacedDate) } : null;
}

/** The PDF lists each day of a long holiday separately. */
function joinConsecutiveDays(events: CalendarEvent[]): CalendarEvent[] {
  const joinedEvents: CalendarEvent[] = [];
  for (const event of events) {
    const previous = joinedEvents.findLast(({ title }) => title.zh === event.title.zh);
    if (previous?.endDate === addDays(event.startDate, -1)) previous.endDate = event.endDate;
    else joinedEvents.push({ ...event });
  }
  return joinedEvents;
}

export async function parseTermCalendar(pdf: Buffer): Promise<TermCalendar> {
  const { termId, notes } = await readCalendarPdf(pdf);
  const entries = notes.flatMap(parseEntries);
  const events = joinConsecutiveDays(entries.flatMap(entry => toEvent(entry) ?? []));
  return { term: buildTerm(termId, entries), events, entries };
}
