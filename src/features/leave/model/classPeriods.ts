import {
  listDates,
  toInstant,
  type DateRange,
  type Instant,
  type Interval,
  type SchoolDate,
} from '@nextbell/contract';
import { listActiveMeetingsOn, listSlotTimes } from '@/shared/schedule/meetings';
import type { Meeting, Schedule } from '@/shared/schedule/types';
import { isRangeTooLong, type LeaveDay } from './draft';

export interface ClassPeriod extends Interval {
  period: number;
}

export interface LeaveClass {
  meeting: Meeting;
  periods: ClassPeriod[];
}

/** The classes on `date` that the school's form knows: no own entries and no added meetings. */
export function listLeaveClasses(schedule: Schedule, date: SchoolDate): LeaveClass[] {
  return listActiveMeetingsOn(schedule, date)
    .filter(({ course, origin }) => !course.isOwnEntry && origin === 'timetable')
    .map(meeting => ({
      meeting,
      periods: listSlotTimes(schedule, meeting).flatMap(([startTime], index) => {
        // A closure can have removed some of the meeting's periods.
        const segment = meeting.segments.find(({ start }) => start === toInstant(date, startTime));
        return segment ? [{ ...segment, period: meeting.periodStart + index }] : [];
      }),
    }));
}

/** Every class period in `range` that ends after `after`. */
export function fillDays(schedule: Schedule, range: DateRange, after: Instant = 0): LeaveDay[] {
  if (isRangeTooLong(range)) return [];
  return listDates(range).flatMap(date => {
    const periods = listLeaveClasses(schedule, date)
      .flatMap(leaveClass => leaveClass.periods)
      .filter(({ end }) => end > after)
      .map(({ period }) => period);
    return periods.length > 0 ? [{ date, periods: [...new Set(periods)] }] : [];
  });
}

/** The classes that `days` cover, each with only its covered periods. */
export function listCoveredClasses(schedule: Schedule, days: LeaveDay[]): LeaveClass[] {
  return days
    .flatMap(day =>
      listLeaveClasses(schedule, day.date).map(({ meeting, periods }) => ({
        meeting,
        periods: periods.filter(({ period }) => day.periods.includes(period)),
      })),
    )
    .filter(({ periods }) => periods.length > 0);
}
