import type { Schedule, ScheduledCourse } from '@/shared/schedule/types';

export const COURSE_TABS = ['info', 'syllabus', 'folder', 'tasks'] as const;

export interface CourseTabProps {
  schedule: Schedule;
  course: ScheduledCourse;
}
