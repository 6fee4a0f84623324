import { getWeekday, type SchoolDate } from '@nextbell/contract';
import type { RollEntry } from '@nextbell/contract/attendance';
import { sumBy } from 'es-toolkit/math';
import { sortBy } from '@/shared/collections';
import { getTimetableWeekday, getWeekNumber } from '@/shared/schedule/calendar';
import type { Schedule, ScheduledCourse, ScheduledSlot } from '@/shared/schedule/types';

const WARNING_THRESHOLD = 2;
/** A student may miss one third of a course's periods. */
const LIMIT_DIVISOR = 3;

/** All counts are in periods. */
export interface CourseAttendance {
  course: ScheduledCourse;
  limit: number;
  absentCount: number;
  /** Negative once the limit is exceeded. */
  leftCount: number;
  isNearLimit: boolean;
  /** Absences in a period that another course shares. They count against both courses. */
  ambiguousCount: number;
}

/** The credits, or for a 0-credit course its periods in an average week. */
function getWeeklyLoad({ credits, slots }: ScheduledCourse): number {
  if (credits > 0) return credits;
  return sumBy(
    slots,
    slot => (slot.periodEnd - slot.periodStart + 1) / (slot.weeks === 'every' ? 1 : 2),
  );
}

/** Null for a course without meetings, and for a term of unknown length. */
export function getAbsenceLimit({ term }: Schedule, course: ScheduledCourse): number | null {
  if (!term || course.slots.length === 0) return null;
  return Math.floor((getWeeklyLoad(course) * term.weekCount) / LIMIT_DIVISOR);
}

/**
 * The courses that a period of the roll can belong to. The roll follows the school's timetable, so
 * this reads slots rather than meetings: hiding, moving or cancelling a class must not lose an absence.
 */
export function findCoursesAt(
  schedule: Schedule,
  date: SchoolDate,
  period: number | null,
): ScheduledCourse[] {
  if (period === null) return [];
  const weekday = getTimetableWeekday(schedule.campusData.calendar, date) ?? getWeekday(date);
  const otherParity = (getWeekNumber(schedule.term, date) ?? 0) % 2 === 1 ? 'even' : 'odd';
  const coversPeriod = (slot: { periodStart: number; periodEnd: number }): boolean =>
    slot.periodStart <= period && period <= slot.periodEnd;
  const isSlotAtPeriod = (slot: ScheduledSlot): boolean =>
    slot.weekday === weekday && coversPeriod(slot);
  const extraMeetings = schedule.changes.extraMeetings.filter(
    extra => extra.date === date && coversPeriod(extra),
  );
  const slotCourses = schedule.courses.filter(course => course.slots.some(isSlotAtPeriod));
  const matchesByConfidence = [
    slotCourses.filter(course =>
      course.slots.some(slot => isSlotAtPeriod(slot) && slot.weeks !== otherParity),
    ),
    schedule.courses.filter(course => extraMeetings.some(extra => extra.courseId === course.id)),
    // It is unconfirmed that odd and even weeks follow the calendar's week numbers.
    slotCourses,
  ];
  return matchesByConfidence.find(courses => courses.length > 0) ?? [];
}

/** The courses that have a limit, the one nearest to it first. Lateness and leave do not count. */
export function listCourseAttendance(schedule: Schedule, entries: RollEntry[]): CourseAttendance[] {
  const absenceMatches = entries
    .filter(entry => entry.kind === 'absent')
    .map(entry => findCoursesAt(schedule, entry.date, entry.period));

  const attendance = schedule.courses.flatMap((course): CourseAttendance[] => {
    const limit = getAbsenceLimit(schedule, course);
    if (limit === null) return [];
    const matches = absenceMatches.filter(courses => courses.includes(course));
    const leftCount = limit - matches.length;
    return [
      {
        course,
        limit,
        absentCount: matches.length,
        leftCount,
        isNearLimit: leftCount <= WARNING_THRESHOLD,
        ambiguousCount: matches.filter(courses => courses.length > 1).length,
      },
    ];
  });
  return sortBy(attendance, item => item.leftCount);
}

/** The entries of one day that share a course and a kind. */
export interface RollGroup extends Pick<RollEntry, 'date' | 'kind' | 'kindLabel'> {
  id: string;
  courses: ScheduledCourse[];
  entries: RollEntry[];
}

/** Latest first. */
export function groupRoll(schedule: Schedule, entries: RollEntry[]): RollGroup[] {
  const groupById = new Map<string, RollGroup>();
  for (const entry of entries) {
    const { date, kind, kindLabel } = entry;
    const courses = findCoursesAt(schedule, date, entry.period);
    const id = [date, kindLabel, ...courses.map(course => course.id)].join('/');
    const group = groupById.get(id) ?? { id, date, kind, kindLabel, courses, entries: [] };
    group.entries.push(entry);
    groupById.set(id, group);
  }
  return sortBy([...groupById.values()], group => -Date.parse(group.date));
}

export function countEntries(entries: RollEntry[], kind: RollEntry['kind']): number {
  return entries.filter(entry => entry.kind === kind).length;
}
