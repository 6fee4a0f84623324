import {
  addDays,
  listDates,
  MINUTE_MS,
  toSchoolDate,
  type Interval,
  type SchoolDate,
} from '@nextbell/contract';
import { groupBy } from 'es-toolkit/array';
import { sortBy } from '@/shared/collections';
import type { StudySession } from './history';
import { sumDurations, type StudySubject } from './timer';

export interface CourseTotal {
  course: StudySubject['course'];
  minutes: number;
}

export interface Streak {
  currentDays: number;
  longestDays: number;
}

/** Counts only the part of each session that lies within `bounds`. */
export function sumMinutes(sessions: readonly StudySession[], bounds: Interval): number {
  const overlaps = sessions
    .flatMap(session => session.intervals)
    .map(({ start, end }) => ({
      start: Math.max(start, bounds.start),
      end: Math.min(end, bounds.end),
    }))
    .filter(({ start, end }) => start < end);
  return Math.floor(sumDurations(overlaps) / MINUTE_MS);
}

/** Largest first. */
export function listCourseTotals(
  sessions: readonly StudySession[],
  bounds: Interval,
): CourseTotal[] {
  const groups = Object.values(groupBy(sessions, ({ subject }) => subject.course?.id ?? ''));
  const totals = groups
    .map(group => ({
      course: group[0]?.subject.course ?? null,
      minutes: sumMinutes(group, bounds),
    }))
    .filter(({ minutes }) => minutes > 0);
  return sortBy(totals, ({ minutes }) => -minutes);
}

/** Consecutive days with a session. The current streak holds until the end of `today`. */
export function getStreak(sessions: readonly StudySession[], today: SchoolDate): Streak {
  const dates = sessions
    .flatMap(session => session.intervals)
    .flatMap(({ start, end }) =>
      listDates({ startDate: toSchoolDate(start), endDate: toSchoolDate(end - 1) }),
    );
  const lengthByEndDate = new Map<SchoolDate, number>();
  for (const date of [...new Set(dates)].sort()) {
    lengthByEndDate.set(date, (lengthByEndDate.get(addDays(date, -1)) ?? 0) + 1);
  }
  return {
    currentDays: lengthByEndDate.get(today) ?? lengthByEndDate.get(addDays(today, -1)) ?? 0,
    longestDays: Math.max(0, ...lengthByEndDate.values()),
  };
}
