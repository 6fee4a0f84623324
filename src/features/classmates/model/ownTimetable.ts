import { normalizeText } from '@nextbell/contract';
import { formatCourseName } from '@/shared/schedule/format';
import { listVisibleCourses, occupiesPeriod } from '@/shared/schedule/meetings';
import type { Schedule, ScheduledCourse } from '@/shared/schedule/types';
import { MAX_NICKNAME_LENGTH, type SharedTimetable } from './timetableCode';

const MAX_COURSE_NAME_LENGTH = 20;

function shortenCourseName(course: ScheduledCourse): string {
  const characters = Array.from(formatCourseName(course));
  return characters.length > MAX_COURSE_NAME_LENGTH
    ? `${characters.slice(0, MAX_COURSE_NAME_LENGTH - 1).join('')}…`
    : characters.join('');
}

/** The student's own entries, such as a job, count as busy but are never named. */
export function listBusySlots(
  schedule: Schedule,
  includesCourseNames: boolean,
): SharedTimetable['slots'] {
  return listVisibleCourses(schedule).flatMap(course =>
    course.slots
      .filter(slot => occupiesPeriod(schedule, slot))
      .map(({ weekday, periodStart, periodEnd, weeks }) => ({
        weekday,
        periodStart,
        periodEnd,
        weeks,
        courseName: includesCourseNames && !course.isOwnEntry ? shortenCourseName(course) : '',
      })),
  );
}

export function validateNickname(
  nickname: string,
  studentId: string,
): 'tooLong' | 'containsId' | null {
  const text = normalizeText(nickname);
  if (/\d{8}/.test(text) || text.includes(normalizeText(studentId))) return 'containsId';
  return nickname.trim().length > MAX_NICKNAME_LENGTH ? 'tooLong' : null;
}
