import {
  addDays,
  toSchoolDate,
  type CalendarEvent,
  type DateRange,
  type LocalizedText,
  type Term,
} from '@nextbell/contract';
import type { CalendarEntry } from '@nextbell/contract/calendarEntries';
import { uniqBy } from 'es-toolkit/array';
import { t } from 'i18next';
import { sortBy } from '@/shared/collections';
import type { Tone } from '@/shared/design-system/tokens';
import { localizeText } from '@/shared/i18n/format';
import { getTermWeekRange } from '@/shared/schedule/calendar';
import type { Closure } from '@/shared/schedule/closures';
import type { Schedule } from '@/shared/schedule/types';
import { filterByQuery } from '@/shared/search';

/** In order of importance: a day with several items takes the first one's color. */
export const ITEM_KINDS = [
  'closure',
  'holiday',
  'exam',
  'term',
  'deadline',
  'other',
  'staff',
] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];

export const TONE_BY_KIND: Record<ItemKind, Tone> = {
  closure: 'red',
  holiday: 'orange',
  exam: 'purple',
  term: 'green',
  deadline: 'pink',
  other: 'blue',
  staff: 'neutral',
};

export interface CalendarItem extends DateRange {
  id: string;
  kind: ItemKind;
  title: string;
  /** Lets a search in either of the school's languages match. */
  keywords: string;
}

const MILESTONE_KEYWORDS = {
  classesStart: 'classes start 開學 開始上課',
  midterms: 'midterm exams 期中考試',
  finals: 'final exams 期末考試',
  flexibleWeeks: 'flexible 彈性教學',
  vacationStart: 'vacation break 寒假 暑假',
};

function createItem(
  kind: ItemKind,
  range: DateRange,
  title: string,
  keywords: string,
): CalendarItem {
  const { startDate, endDate } = range;
  return { id: `${startDate}/${title}`, kind, startDate, endDate, title, keywords };
}

function createLocalizedItem(kind: ItemKind, range: DateRange, title: LocalizedText): CalendarItem {
  return createItem(kind, range, localizeText(title), `${title.zh} ${title.en ?? ''}`);
}

function listTermItems(term: Term): CalendarItem[] {
  const toSingleDay = (date: string): DateRange => ({ startDate: date, endDate: date });
  const flexibleWeeks = term.flexibleWeeks.length > 0 && {
    startDate: getTermWeekRange(term, Math.min(...term.flexibleWeeks)).startDate,
    // The last week's Friday.
    endDate: addDays(getTermWeekRange(term, Math.max(...term.flexibleWeeks)).endDate, -2),
  };
  const milestones = [
    ['classesStart', 'term', toSingleDay(term.startDate)],
    ['midterms', 'exam', term.midterms],
    ['finals', 'exam', term.finals],
    ['flexibleWeeks', 'term', flexibleWeeks],
    ['vacationStart', 'term', toSingleDay(addDays(term.endDate, 1))],
  ] as const;
  return milestones.flatMap(([name, kind, range]) =>
    range
      ? [createItem(kind, range, t(`calendar.milestones.${name}`), MILESTONE_KEYWORDS[name])]
      : [],
  );
}

function listEventItems(event: CalendarEvent): CalendarItem[] {
  // A cancellation is listed through the schedule's closures.
  if (event.kind === 'cancelled') return [];
  return [
    createLocalizedItem(event.kind === 'makeupDay' ? 'term' : event.kind, event, event.title),
  ];
}

function toClosureItem({ start, end, description }: Closure): CalendarItem {
  const range = { startDate: toSchoolDate(start), endDate: toSchoolDate(end - 1) };
  return createLocalizedItem('closure', range, description);
}

/** Entries of any other kind are already part of the schedule's calendar. */
function listEntryItems(entry: CalendarEntry): CalendarItem[] {
  if (entry.kind !== 'other' && entry.kind !== 'staff') return [];
  return [createLocalizedItem(entry.kind, entry, entry.title)];
}

/** In chronological order. */
export function listCalendarItems(schedule: Schedule, entries: CalendarEntry[]): CalendarItem[] {
  const { terms, events } = schedule.campusData.calendar;
  const items = [
    ...schedule.closures.map(toClosureItem),
    ...terms.flatMap(listTermItems),
    ...events.flatMap(listEventItems),
    ...entries.flatMap(listEntryItems),
  ];
  return sortBy(
    uniqBy(items, item => item.id),
    item => Date.parse(item.startDate),
  );
}

/** Keeps the chronological order. */
export function searchCalendarItems(items: CalendarItem[], query: string): CalendarItem[] {
  const matches = new Set(
    filterByQuery(items, query, ({ title, keywords, kind }) => ({
      names: [title],
      details: [keywords, t(`calendar.kinds.${kind}`)],
    })),
  );
  return items.filter(item => matches.has(item));
}
