import { formatCourseName } from '@/shared/schedule/format';
import type { Schedule } from '@/shared/schedule/types';
import type { Task } from '@/shared/sync';

/** Undefined if the task has no course in `schedule`. */
export function formatTaskCourse(schedule: Schedule, { courseId }: Task): string | undefined {
  const course = schedule.courses.find(({ id }) => id === courseId);
  return course && formatCourseName(course);
}
