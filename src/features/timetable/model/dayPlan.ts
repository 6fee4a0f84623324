import {
  areOverlapping,
  isDateInRange,
  toDayInterval,
  type Course,
  type LocalizedText,
  type SchoolDate,
} from '@nextbell/contract';
import { sortBy } from '@/shared/collections';
import { findEvent } from '@/shared/schedule/calendar';
import type { Closure } from '@/shared/schedule/closures';
import { isActiveMeeting, listMeetingsOn } from '@/shared/schedule/meetings';
import type { Meeting, Schedule } from '@/shared/schedule/types';

export interface DayPlanItem {
  meeting: Meeting;
  isTrial: boolean;
  isClashing: boolean;
}

/** Everything that the day and week views draw for one date. */
export interface DayPlan {
  date: SchoolDate;
  items: DayPlanItem[];
  holiday: LocalizedText | undefined;
  closure: Closure | undefined;
  /** The weekday whose classes take place, on a make-up day. */
  followedWeekday: number | undefined;
}

/** The term's trial courses alone, so that the one meetings function also dates them. */
export function buildTrialSchedule(schedule: Schedule, trialCourses: readonly Course[]): Schedule {
  const enrolledIds = new Set(schedule.courses.map(course => course.id));
  return {
    ...schedule,
    courses: trialCourses
      .filter(course => course.termId === schedule.termId && !enrolledIds.has(course.id))
      .map(course => ({ nameEn: null, ...course, tone: 'green' })),
    ownEntries: [],
    changes: { ...schedule.changes, cancelledIds: [], extraMeetings: [] },
  };
}

export function buildDayPlan(
  schedule: Schedule,
  trialSchedule: Schedule | null,
  date: SchoolDate,
): DayPlan {
  const { calendar } = schedule.campusData;
  const trialMeetings = trialSchedule ? listMeetingsOn(trialSchedule, date) : [];
  const meetings = sortBy(
    [...listMeetingsOn(schedule, date), ...trialMeetings],
    ({ start }) => start,
  );
  const activeMeetings = meetings.filter(isActiveMeeting);
  const campusIds = [schedule.homeCampusId, ...meetings.map(meeting => meeting.campusId)];
  const isInTerm = schedule.term !== null && isDateInRange(date, schedule.term);

  return {
    date,
    items: meetings.map(meeting => ({
      meeting,
      isTrial: trialMeetings.includes(meeting),
      isClashing:
        isActiveMeeting(meeting) &&
        activeMeetings.some(other => other !== meeting && areOverlapping(other, meeting)),
    })),
    holiday: findEvent(calendar, 'holiday', date)?.title,
    closure: schedule.closures.find(
      closure =>
        campusIds.includes(closure.campusId) && areOverlapping(closure, toDayInterval(date)),
    ),
    followedWeekday: isInTerm ? findEvent(calendar, 'makeupDay', date)?.followsWeekday : undefined,
  };
}
