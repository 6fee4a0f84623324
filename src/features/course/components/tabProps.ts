import type { Schedule, ScheduledCourse } from '@/shared/schedule/types';

export const COURSE_TABS = ['info', 'syllabus'] as const;
export type CourseTab = (typeof COURSE_TABS)[number];

export interface CourseTabProps {
  schedule: Schedule;
  course: ScheduledCourse;
}
