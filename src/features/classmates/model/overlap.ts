import {
  addDays,
  getWeekday,
  PERIOD_COUNT,
  toSchoolDate,
  type BellTimes,
  type Instant,
  type Interval,
} from '@nextbell/contract';
import { isEqual } from 'es-toolkit/predicate';
import { areSlotsClashing, listFreeSlots, type WeeklySlot } from '@/shared/schedule/clashes';
import { getPeriodInterval } from '@/shared/schedule/periodInterval';
import type { SharedTimetable } from './timetableCode';

const LAST_DAYTIME_PERIOD = 9;

export interface BusyRun extends WeeklySlot {
  /** Indexes into the compared timetables. */
  personIndexes: number[];
  courseNames: string[];
}

function describePeriod(people: SharedTimetable[], weekday: number, period: number): BusyRun {
  const periodSlot = { weekday, periodStart: period, periodEnd: period };
  const slotsByPerson = people.map(person =>
    person.slots.filter(slot => areSlotsClashing(slot, periodSlot)),
  );
  return {
    ...periodSlot,
    personIndexes: slotsByPerson.flatMap((slots, index) => (slots.length > 0 ? [index] : [])),
    courseNames: [...new Set(slotsByPerson.flat().map(slot => slot.courseName))].filter(Boolean),
  };
}

/** The runs of consecutive periods in which the same people have the same courses. */
export function listBusyRuns(people: SharedTimetable[]): BusyRun[] {
  const runs: BusyRun[] = [];
  for (let weekday = 1; weekday <= 7; weekday++) {
    for (let period = 1; period <= PERIOD_COUNT; period++) {
      const current = describePeriod(people, weekday, period);
      const previous = runs.at(-1);
      const continuesPrevious =
        previous?.weekday === weekday &&
        isEqual(previous.personIndexes, current.personIndexes) &&
        isEqual(previous.courseNames, current.courseNames);
      if (continuesPrevious) previous.periodEnd = period;
      else runs.push(current);
    }
  }
  return runs.filter(run => run.personIndexes.length > 0);
}

/** The weekday daytime periods in which nobody has a class in any week. */
export function listSharedFreeSlots(people: SharedTimetable[]): WeeklySlot[] {
  return listFreeSlots(
    people.flatMap(person => person.slots),
    { periodEnd: LAST_DAYTIME_PERIOD },
  );
}

/** The periods of `slot` that are still to start this week, or else all of them next week. */
export function getNextOccurrence(slot: WeeklySlot, bellTimes: BellTimes, now: Instant): Interval {
  const today = toSchoolDate(now);
  const date = addDays(today, (slot.weekday - getWeekday(today) + 7) % 7);
  for (let periodStart = slot.periodStart; periodStart <= slot.periodEnd; periodStart++) {
    const interval = getPeriodInterval(bellTimes, date, { ...slot, periodStart });
    if (interval.start >= now) return interval;
  }
  return getPeriodInterval(bellTimes, addDays(date, 7), slot);
}
