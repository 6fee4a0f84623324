import {
  addDays,
  areOverlapping,
  DAY_MS,
  MINUTE_MS,
  toInstant,
  toSchoolDate,
  type Instant,
  type Interval,
} from '@nextbell/contract';
import type { Job, Shift } from '@nextbell/contract/boards';
import { isPostOutdated } from '@/features/boards';
import { sortBy } from '@/shared/collections';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import { listSlotTimes, listVisibleCourses } from '@/shared/schedule/meetings';
import type { Schedule, ScheduledCourse } from '@/shared/schedule/types';

export type JobFit = 'fits' | 'flexible' | 'clashes';

/** Shifts are clock times and classes are periods, so both are placed in this arbitrary week. */
const REFERENCE_MONDAY = '2024-01-01';
const REFERENCE_WEEK_START = toInstant(REFERENCE_MONDAY);

export function toShiftInterval({ weekday, startMinute, endMinute }: Shift): Interval {
  const midnight = REFERENCE_WEEK_START + (weekday - 1) * DAY_MS;
  return { start: midnight + startMinute * MINUTE_MS, end: midnight + endMinute * MINUTE_MS };
}

/** Covers two weeks, because a Sunday night shift can run into Monday. */
const listWeeklyClasses = memoizeByKey((schedule: Schedule) =>
  listVisibleCourses(schedule).flatMap(course =>
    course.slots.flatMap(slot => {
      const periods = listSlotTimes(schedule, slot);
      const date = addDays(REFERENCE_MONDAY, slot.weekday - 1);
      return [date, addDays(date, 7)].flatMap(classDate =>
        periods.map(([startTime, endTime]) => ({
          course,
          start: toInstant(classDate, startTime),
          end: toInstant(classDate, endTime),
        })),
      );
    }),
  ),
);

export function findClashingCourse(schedule: Schedule, shift: Shift): ScheduledCourse | undefined {
  const interval = toShiftInterval(shift);
  return listWeeklyClasses(schedule).find(period => areOverlapping(period, interval))?.course;
}

/** Null if the post states no hours or the timetable is unknown. */
export function getJobFit(schedule: Schedule, { shifts, hasFlexibleHours }: Job): JobFit | null {
  if (hasFlexibleHours) return 'flexible';
  if (shifts.length === 0 || !schedule.hasTimetable) return null;
  return shifts.some(shift => findClashingCourse(schedule, shift)) ? 'clashes' : 'fits';
}

export function fitsFreePeriods(schedule: Schedule, job: Job): boolean {
  const fit = getJobFit(schedule, job);
  // Flexible hours do not make a full-time job fit between classes.
  return fit === 'fits' || (fit === 'flexible' && job.kind !== 'fullTime');
}

export function isJobOpen(job: Job, now: Instant): boolean {
  return job.deadline === null ? !isPostOutdated(job, toSchoolDate(now)) : job.deadline >= now;
}

/** Nearest deadline first. Jobs without one, and closed jobs, come last. */
export function sortJobs(jobs: Job[], now: Instant): Job[] {
  return sortBy(jobs, ({ deadline }) =>
    deadline !== null && deadline >= now ? deadline : Number.MAX_SAFE_INTEGER,
  );
}
