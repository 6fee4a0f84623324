import { areOverlapping, toSchoolDate, type Instant, type Interval } from '@nextbell/contract';
import { findLatestEnding, isActiveMeeting, listMeetingsOn } from '@/shared/schedule/meetings';
import type { Meeting, Schedule } from '@/shared/schedule/types';
import { MAX_BREAK_MS } from './dayStatus';

export type MeetingPhase = 'past' | 'current' | 'next' | 'later' | 'cancelled';

export interface DayListItem {
  meeting: Meeting;
  phase: MeetingPhase;
  hasClash: boolean;
  /** Free time that ends when this meeting starts. */
  gapBefore: Interval | null;
}

function getPhase(meeting: Meeting, activeMeetings: Meeting[], now: Instant): MeetingPhase {
  if (!isActiveMeeting(meeting)) return 'cancelled';
  if (meeting.end <= now) return 'past';
  if (meeting.start <= now) return 'current';
  return activeMeetings.find(({ start }) => start > now)?.start === meeting.start
    ? 'next'
    : 'later';
}

function findGapBefore(meeting: Meeting, activeMeetings: Meeting[]): Interval | null {
  const previous = findLatestEnding(
    activeMeetings.slice(0, Math.max(activeMeetings.indexOf(meeting), 0)),
  );
  return previous && meeting.start - previous.end > MAX_BREAK_MS
    ? { start: previous.end, end: meeting.start }
    : null;
}

export function buildDayList(schedule: Schedule, now: Instant): DayListItem[] {
  const meetings = listMeetingsOn(schedule, toSchoolDate(now));
  const activeMeetings = meetings.filter(isActiveMeeting);
  return meetings.map(meeting => ({
    meeting,
    phase: getPhase(meeting, activeMeetings, now),
    hasClash:
      isActiveMeeting(meeting) &&
      activeMeetings.some(other => other !== meeting && areOverlapping(meeting, other)),
    gapBefore: findGapBefore(meeting, activeMeetings),
  }));
}
