import { isInInterval, MINUTE_MS, toSchoolDate, type Instant } from '@nextbell/contract';
import {
  findLatestEnding,
  getCurrentCampusId,
  listActiveMeetingsOn,
} from '@/shared/schedule/meetings';
import type { Venue } from '@/shared/schedule/travel';
import type { Meeting, Schedule } from '@/shared/schedule/types';

const LEAD_MS = 15 * MINUTE_MS;
/** The student is still on the way to the stop, or waiting at it. */
const LINGER_MS = 30 * MINUTE_MS;

/** The class that the student is about to leave campus from, if any. */
export function findDepartureMeeting(schedule: Schedule, now: Instant): Meeting | null {
  const meetings = listActiveMeetingsOn(schedule, toSchoolDate(now));
  const candidates = meetings.filter(meeting => {
    const next = meetings.find(other => other.end > meeting.end);
    if (next?.campusId === meeting.campusId) return false;
    const end = Math.min(meeting.end + LINGER_MS, Math.max(meeting.end, next?.start ?? Infinity));
    return isInInterval(now, { start: meeting.end - LEAD_MS, end });
  });
  return findLatestEnding(candidates);
}

/** Where the student is, going by the last class that has started today. */
export function getCurrentVenue(schedule: Schedule, now: Instant): Venue {
  const startedMeetings = listActiveMeetingsOn(schedule, toSchoolDate(now)).filter(
    ({ start }) => start <= now,
  );
  return (
    findLatestEnding(startedMeetings) ?? { campusId: getCurrentCampusId(schedule, now), rooms: [] }
  );
}
