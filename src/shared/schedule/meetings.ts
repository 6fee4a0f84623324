import {
  addDays,
  getWeekday,
  isInInterval,
  listDates,
  toInstant,
  toSchoolDate,
  type BellTimes,
  type CampusId,
  type DateRange,
  type Instant,
  type Interval,
  type SchoolDate,
} from '@nextbell/contract';
import { memoizeByKey } from '../runtime/memoizeByKey';
import { getTimetableWeekday, getWeekNumber } from './calendar';
import type { Meeting, Schedule, ScheduledCourse, ScheduledSlot } from './types';

/** A meeting before bell times, closures and cancellations are applied. */
type Occurrence = Omit<Meeting, 'start' | 'end' | 'segments' | 'cancellation'> &
  Pick<ScheduledSlot, 'times'>;

export function getBellTimes(
  schedule: Pick<Schedule, 'campusData' | 'isEveningProgram'>,
  campusId: CampusId,
): BellTimes {
  const campus = schedule.campusData.campuses[campusId];
  return schedule.isEveningProgram ? campus.eveningProgramBellTimes : campus.bellTimes;
}

/** The courses that are not hidden, followed by the student's own entries. */
export function listVisibleCourses({ courses, ownEntries }: Schedule): ScheduledCourse[] {
  return [...courses.filter(course => !course.isHidden), ...ownEntries];
}

/** False for an own entry outside all periods, whose `periodStart` is only the adjacent period. */
export function occupiesPeriod(schedule: Schedule, { times }: ScheduledSlot): boolean {
  if (!times) return true;
  const [startTime, endTime] = times;
  return getBellTimes(schedule, schedule.homeCampusId).some(
    ([periodStartTime, periodEndTime]) => startTime < periodEndTime && periodStartTime < endTime,
  );
}

/** The start and end of each taught part of `slot`. */
export function listSlotTimes(
  schedule: Schedule,
  slot: Pick<ScheduledSlot, 'campusId' | 'periodStart' | 'periodEnd' | 'times'>,
): BellTimes {
  if (slot.times) return [slot.times];
  const bellTimes = getBellTimes(schedule, slot.campusId ?? schedule.homeCampusId);
  return bellTimes.slice(slot.periodStart - 1, slot.periodEnd);
}

function listTimetableOccurrences(schedule: Schedule, date: SchoolDate): Occurrence[] {
  const week = getWeekNumber(schedule.term, date);
  if (week === null) return [];
  const schoolWeekday = getTimetableWeekday(schedule.campusData.calendar, date);
  const parity = week % 2 === 1 ? 'odd' : 'even';

  return listVisibleCourses(schedule).flatMap(course => {
    const weekday = course.ignoresSchoolCalendar ? getWeekday(date) : schoolWeekday;
    return course.slots
      .filter(slot => slot.weekday === weekday && (slot.weeks === 'every' || slot.weeks === parity))
      .map(({ periodStart, periodEnd, campusId, rooms, times }): Occurrence => ({
        id: `${course.id}@${date}/${periodStart}`,
        course,
        date,
        periodStart,
        periodEnd,
        campusId: campusId ?? schedule.homeCampusId,
        rooms,
        times,
        origin: 'timetable',
      }));
  });
}

function listOccurrences(schedule: Schedule, date: SchoolDate): Occurrence[] {
  const { extraMeetings } = schedule.changes;
  const movedIds = new Set(extraMeetings.map(extra => extra.movedFromId));
  const extraOccurrences = extraMeetings
    .filter(extra => extra.date === date)
    .flatMap(({ courseId, movedFromId, ...fields }): Occurrence[] => {
      const course = listVisibleCourses(schedule).find(({ id }) => id === courseId);
      return course ? [{ ...fields, course, origin: movedFromId ? 'moved' : 'added' }] : [];
    });
  return [
    ...listTimetableOccurrences(schedule, date).filter(({ id }) => !movedIds.has(id)),
    ...extraOccurrences,
  ];
}

/** A period that starts during a closure is dropped; one in progress ends when the closure starts. */
function applyClosures(periods: Interval[], closures: Interval[]): Interval[] {
  return periods
    .filter(period => !closures.some(closure => isInInterval(period.start, closure)))
    .map(period => {
      const closureStarts = closures
        .map(({ start }) => start)
        .filter(start => start > period.start);
      return { start: period.start, end: Math.min(period.end, ...closureStarts) };
    });
}

function findStudentCancellation(
  { changes, term }: Schedule,
  occurrence: Occurrence,
): Meeting['cancellation'] {
  if (changes.cancelledIds.includes(occurrence.id)) return 'student';
  if (occurrence.course.isOwnEntry) return null;
  const isWeekCleared = changes.clearedWeeks.some(
    week => week === getWeekNumber(term, occurrence.date),
  );
  return isWeekCleared && occurrence.origin === 'timetable' ? 'clearedWeek' : null;
}

function toMeeting(schedule: Schedule, occurrence: Occurrence): Meeting {
  const { course, date, campusId } = occurrence;
  const periods = listSlotTimes(schedule, occurrence).map(([startTime, endTime]) => ({
    start: toInstant(date, startTime),
    end: toInstant(date, endTime),
  }));
  const closures = course.ignoresSchoolCalendar
    ? []
    : schedule.closures.filter(closure => closure.campusId === campusId);
  const openPeriods = applyClosures(periods, closures);
  const isClosed = openPeriods.length === 0;
  const segments = isClosed ? periods : openPeriods;

  return {
    ...occurrence,
    start: Math.min(...segments.map(segment => segment.start)),
    end: Math.max(...segments.map(segment => segment.end)),
    segments,
    cancellation: isClosed ? 'closure' : findStudentCancellation(schedule, occurrence),
  };
}

const getDayCache = memoizeByKey<Schedule, Map<SchoolDate, readonly Meeting[]>>(() => new Map());

/**
 * The meetings on `date` in start order, cancelled ones included. Every feature derives class times
 * from this function: slots × bell times × odd and even weeks × calendar × closures × changes.
 */
export function listMeetingsOn(schedule: Schedule, date: SchoolDate): readonly Meeting[] {
  const cache = getDayCache(schedule);
  const meetings =
    cache.get(date) ??
    listOccurrences(schedule, date)
      .map(occurrence => toMeeting(schedule, occurrence))
      .sort((first, second) => first.start - second.start || first.end - second.end);
  cache.set(date, meetings);
  return meetings;
}

export function listMeetings(schedule: Schedule, range: DateRange): Meeting[] {
  return listDates(range).flatMap(date => listMeetingsOn(schedule, date));
}

export function isActiveMeeting(meeting: Meeting): boolean {
  return meeting.cancellation === null;
}

export function listActiveMeetingsOn(schedule: Schedule, date: SchoolDate): Meeting[] {
  return listMeetingsOn(schedule, date).filter(isActiveMeeting);
}

/** The first active meeting that starts after `now`, of `courseId` if that is given. */
export function findNextMeeting(
  schedule: Schedule,
  now: Instant,
  courseId?: string,
): Meeting | null {
  const startDate = toSchoolDate(now);
  const extraDates = schedule.changes.extraMeetings.map(extra => extra.date);
  const endDate = [schedule.term?.endDate ?? startDate, ...extraDates].sort().at(-1) ?? startDate;
  for (let date = startDate; date <= endDate; date = addDays(date, 1)) {
    const meeting = listActiveMeetingsOn(schedule, date).find(
      ({ start, course }) => start > now && (!courseId || course.id === courseId),
    );
    if (meeting) return meeting;
  }
  return null;
}

export function findLatestEnding(meetings: readonly Meeting[]): Meeting | null {
  return [...meetings].sort((first, second) => first.end - second.end).at(-1) ?? null;
}

/** The campus of the class in progress or, failing that, of the next class. */
export function getCurrentCampusId(schedule: Schedule, now: Instant): CampusId {
  const current = listActiveMeetingsOn(schedule, toSchoolDate(now)).find(({ end }) => end > now);
  return (current ?? findNextMeeting(schedule, now))?.campusId ?? schedule.homeCampusId;
}
