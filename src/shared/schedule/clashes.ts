import {
  areOverlapping,
  PERIOD_COUNT,
  toSchoolDate,
  type Interval,
  type WeekParity,
} from '@nextbell/contract';
import { sortBy } from '../collections';
import { isActiveMeeting, listMeetings } from './meetings';
import type { Meeting, Schedule } from './types';

/** Consecutive periods on one weekday. `weeks` defaults to `every`. */
export interface WeeklySlot {
  weekday: number;
  periodStart: number;
  periodEnd: number;
  weeks?: WeekParity;
}

interface SlottedCourse {
  id: string;
  slots: readonly WeeklySlot[];
}

export function haveCommonWeeks(
  first: WeekParity = 'every',
  second: WeekParity = 'every',
): boolean {
  return first === 'every' || second === 'every' || first === second;
}

export function areSlotsClashing(first: WeeklySlot, second: WeeklySlot): boolean {
  return (
    first.weekday === second.weekday &&
    first.periodStart <= second.periodEnd &&
    second.periodStart <= first.periodEnd &&
    haveCommonWeeks(first.weeks, second.weeks)
  );
}

export function hasClashingSlot(
  firstSlots: readonly WeeklySlot[],
  secondSlots: readonly WeeklySlot[],
): boolean {
  return firstSlots.some(first => secondSlots.some(second => areSlotsClashing(first, second)));
}

/** The `candidates` that meet at the same time as `course`, itself excluded. */
export function listClashingCourses<Candidate extends SlottedCourse>(
  course: SlottedCourse,
  candidates: readonly Candidate[],
): Candidate[] {
  return candidates.filter(
    candidate => candidate.id !== course.id && hasClashingSlot(course.slots, candidate.slots),
  );
}

/** The longest runs of periods that no slot in `busySlots` uses in any week. */
export function listFreeSlots(
  busySlots: readonly WeeklySlot[],
  { weekdays = [1, 2, 3, 4, 5], periodStart = 1, periodEnd = PERIOD_COUNT } = {},
): WeeklySlot[] {
  return weekdays.flatMap(weekday => {
    const busyRanges = busySlots
      .filter(slot => slot.weekday === weekday)
      .map(slot => ({ start: slot.periodStart, end: slot.periodEnd + 1 }));
    return listFreeIntervals({ start: periodStart, end: periodEnd + 1 }, busyRanges).map(
      ({ start, end }) => ({ weekday, periodStart: start, periodEnd: end - 1 }),
    );
  });
}

/** The parts of `window` outside every interval in `busyIntervals`, in order. */
export function listFreeIntervals(
  window: Interval,
  busyIntervals: readonly Interval[],
): Interval[] {
  const freeIntervals: Interval[] = [];
  let freeStart = window.start;
  for (const busy of sortBy(busyIntervals, ({ start }) => start)) {
    freeIntervals.push({ start: freeStart, end: Math.min(busy.start, window.end) });
    freeStart = Math.max(freeStart, busy.end);
  }
  freeIntervals.push({ start: freeStart, end: window.end });
  return freeIntervals.filter(({ start, end }) => start < end);
}

/** The active meetings that overlap `interval`, those of the student's own entries included. */
export function listClashingMeetings(schedule: Schedule, interval: Interval): Meeting[] {
  const range = { startDate: toSchoolDate(interval.start), endDate: toSchoolDate(interval.end) };
  return listMeetings(schedule, range).filter(
    meeting => isActiveMeeting(meeting) && areOverlapping(meeting, interval),
  );
}
