import {
  addDays,
  areOverlapping,
  getWeekday,
  isDateInRange,
  listDates,
  toDayInterval,
  toInstant,
  toSchoolDate,
  type CampusData,
  type CampusId,
  type Instant,
  type Interval,
  type LocalizedText,
  type SchoolDate,
} from '@nextbell/contract';
import type { WeeklyHours } from '@nextbell/contract/campus/library';
import type { Notice } from '@nextbell/contract/campusStatus';
import { findEvent } from '@/shared/schedule/calendar';
import { listFreeIntervals } from '@/shared/schedule/clashes';
import type { Schedule } from '@/shared/schedule/types';

const NEXT_OPENING_SEARCH_DAYS = 30;
const SUMMER_MONTHS = ['06', '07', '08', '09'];
const SATURDAY = 6;

/** Everything that determines when the libraries are open. */
export interface LibraryCalendar extends Pick<
  Schedule,
  'campusData' | 'closures' | 'homeCampusId'
> {
  notices: Notice[];
}

export interface LibraryDay {
  /** Null if the hours are not published, as in the winter vacation. */
  openIntervals: Interval[] | null;
  /** Why the hours differ from the usual ones. */
  reason: LocalizedText | null;
}

export type LibraryStatus =
  | { state: 'open'; closesAt: Instant }
  | { state: 'closed'; opensAt: Instant | null }
  | { state: 'unknown' };

export function buildLibraryCalendar(
  { campusData, closures, homeCampusId }: Schedule,
  notices: Notice[] = [],
): LibraryCalendar {
  const libraryNotices = notices.filter(notice => notice.kind === 'library');
  return { campusData, closures, homeCampusId, notices: libraryNotices };
}

function findWeeklyHours(
  { calendar, library }: CampusData,
  campusId: CampusId,
  date: SchoolDate,
): WeeklyHours | null {
  const { termHours, summerHours } = library.branches[campusId];
  if (calendar.terms.some(term => isDateInRange(date, term))) return termHours;
  return SUMMER_MONTHS.includes(date.slice(5, 7)) ? summerHours : null;
}

function listClosures(
  { closures, notices }: LibraryCalendar,
  campusId: CampusId,
): (Interval & { description: LocalizedText })[] {
  const announcedClosures = notices
    .filter(({ campusIds }) => campusIds.length === 0 || campusIds.includes(campusId))
    .flatMap(({ intervals, title }) =>
      intervals.map(interval => ({ ...interval, description: { zh: title } })),
    );
  return [...closures.filter(closure => closure.campusId === campusId), ...announcedClosures];
}

export function getLibraryDay(
  calendar: LibraryCalendar,
  campusId: CampusId,
  date: SchoolDate,
): LibraryDay {
  const holiday = findEvent(calendar.campusData.calendar, 'holiday', date);
  if (holiday?.isNational) return { openIntervals: [], reason: holiday.title };

  const wholeDay = toDayInterval(date);
  const closures = listClosures(calendar, campusId).filter(closure =>
    areOverlapping(closure, wholeDay),
  );
  const reason = closures[0]?.description ?? null;
  const hours = findWeeklyHours(calendar.campusData, campusId, date);
  if (!hours) {
    const isClosedAllDay = listFreeIntervals(wholeDay, closures).length === 0;
    return { openIntervals: isClosedAllDay ? [] : null, reason };
  }

  const timeRange = getWeekday(date) < SATURDAY ? hours.weekday : hours.weekend;
  if (!timeRange) return { openIntervals: [], reason: null };
  const usualHours = { start: toInstant(date, timeRange[0]), end: toInstant(date, timeRange[1]) };
  return { openIntervals: listFreeIntervals(usualHours, closures), reason };
}

export function getLibraryStatus(
  calendar: LibraryCalendar,
  campusId: CampusId,
  now: Instant,
): LibraryStatus {
  const today = toSchoolDate(now);
  const endDate = addDays(today, NEXT_OPENING_SEARCH_DAYS);
  for (const date of listDates({ startDate: today, endDate })) {
    const { openIntervals } = getLibraryDay(calendar, campusId, date);
    if (!openIntervals && date === today) return { state: 'unknown' };
    if (!openIntervals) break;
    const interval = openIntervals.find(({ end }) => end > now);
    if (!interval) continue;
    return interval.start <= now
      ? { state: 'open', closesAt: interval.end }
      : { state: 'closed', opensAt: interval.start };
  }
  return { state: 'closed', opensAt: null };
}
