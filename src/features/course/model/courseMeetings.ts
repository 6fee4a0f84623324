import { isInInterval, toSchoolDate, type Instant, type SchoolDate } from '@nextbell/contract';
import { findNextMeeting, isActiveMeeting, listMeetingsOn } from '@/shared/schedule/meetings';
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
): Meeting | null {
  const current = listCourseMeetingsOn(schedule, courseId, toSchoolDate(now)).find(
    meeting => isActiveMeeting(meeting) && isInInterval(now, meeting),
  );
  return current ?? findNextMeeting(schedule, now, courseId);
}
