import { toSchoolDate, type Instant, type SchoolDate } from '@nextbell/contract';
import { isActiveMeeting, listMeetings, listMeetingsOn } from '@/shared/schedule/meetings';
import type { Meeting, Schedule } from '@/shared/schedule/types';

/** Cancelled meetings are included, so that they can be restored. */
export function listCourseMeetingsOn(
  schedule: Schedule,
  courseId: string,
  date: SchoolDate,
): Meeting[] {
  return listMeetingsOn(schedule, date).filter(meeting => meeting.course.id === courseId);
}

/** The course's meeting in progress, or else its next one. */
export function findNextCourseMeeting(
  schedule: Schedule,
  courseId: string,
  now: Instant,
): Meeting | undefined {
  if (!schedule.term) return undefined;
  const range = { startDate: toSchoolDate(now), endDate: schedule.term.endDate };
  return listMeetings(schedule, range).find(
    meeting => meeting.course.id === courseId && isActiveMeeting(meeting) && meeting.end > now,
  );
}
