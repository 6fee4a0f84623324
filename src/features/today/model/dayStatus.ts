import {
  areOverlapping,
  countDaysBetween,
  isInInterval,
  MINUTE_MS,
  toDayInterval,
  toSchoolDate,
  type Instant,
  type LocalizedText,
  type SchoolDate,
} from '@nextbell/contract';
import { findEvent } from '@/shared/schedule/calendar';
import type { Closure } from '@/shared/schedule/closures';
import {
  findLatestEnding,
  findNextMeeting,
  listActiveMeetingsOn,
  listMeetingsOn,
} from '@/shared/schedule/meetings';
import type { Meeting, Schedule } from '@/shared/schedule/types';

/** A longer gap between two classes is free time rather than a break. */
export const MAX_BREAK_MS = 30 * MINUTE_MS;

export interface ClassStatus {
  kind: 'upcoming' | 'inClass';
  meeting: Meeting;
  /** Other meetings that overlap `meeting` and have not ended. */
  overlapping: Meeting[];
  /** The last meeting that ended today. */
  previous: Meeting | null;
  /** The first meeting today that starts after `meeting` ends. */
  following: Meeting | null;
}

export type IdleStatus = { next: Meeting | null } & (
  | { kind: 'done' | 'noClasses' | 'unknownTerm' }
  | { kind: 'closure'; closure: Closure }
  | { kind: 'holiday'; name: LocalizedText }
  | { kind: 'vacation'; termStart: { date: SchoolDate; dayCount: number } | null }
);

export type DayStatus = ClassStatus | IdleStatus;

function getClassStatus(meetings: Meeting[], now: Instant): ClassStatus | null {
  const [meeting, ...laterMeetings] = meetings.filter(({ end }) => end > now);
  if (!meeting) return null;
  return {
    kind: isInInterval(now, meeting) ? 'inClass' : 'upcoming',
    meeting,
    overlapping: laterMeetings.filter(other => areOverlapping(meeting, other)),
    previous: findLatestEnding(meetings.filter(({ end }) => end <= now)),
    following: laterMeetings.find(({ start }) => start >= meeting.end) ?? null,
  };
}

/** A closure today that has not ended, or that cancelled one of the student's classes. */
function findRelevantClosure(schedule: Schedule, now: Instant): Closure | undefined {
  const today = toSchoolDate(now);
  const closedMeetings = listMeetingsOn(schedule, today).filter(
    ({ cancellation }) => cancellation === 'closure',
  );
  return schedule.closures.find(closure => {
    const hasCancelledClass = closedMeetings.some(
      meeting => meeting.campusId === closure.campusId && areOverlapping(meeting, closure),
    );
    const isPendingAtHomeCampus =
      closure.campusId === schedule.homeCampusId &&
      areOverlapping(closure, { start: now, end: toDayInterval(today).end });
    return hasCancelledClass || isPendingAtHomeCampus;
  });
}

function getIdleStatus(schedule: Schedule, now: Instant, hadClasses: boolean): IdleStatus {
  const today = toSchoolDate(now);
  const next = findNextMeeting(schedule, now);
  const { term } = schedule;
  if (!term) return { kind: 'unknownTerm', next };
  if (today > term.endDate) return { kind: 'vacation', termStart: null, next };
  if (today < term.startDate) {
    const termStart = { date: term.startDate, dayCount: countDaysBetween(today, term.startDate) };
    return { kind: 'vacation', termStart, next };
  }

  const closure = findRelevantClosure(schedule, now);
  if (closure) return { kind: 'closure', closure, next };
  if (hadClasses) return { kind: 'done', next };
  const holiday = findEvent(schedule.campusData.calendar, 'holiday', today);
  return holiday ? { kind: 'holiday', name: holiday.title, next } : { kind: 'noClasses', next };
}

/** What the large card shows at `now`. */
export function getDayStatus(schedule: Schedule, now: Instant): DayStatus {
  const meetings = listActiveMeetingsOn(schedule, toSchoolDate(now));
  return getClassStatus(meetings, now) ?? getIdleStatus(schedule, now, meetings.length > 0);
}
