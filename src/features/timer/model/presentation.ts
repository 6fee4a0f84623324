import { t } from 'i18next';
import type { Tone } from '@/shared/design-system/tokens';
import { formatCourseName } from '@/shared/schedule/format';
import type { Schedule } from '@/shared/schedule/types';
import type { StudySubject } from './timer';

export function formatStudiedCourse(course: StudySubject['course']): string {
  return course ? formatCourseName(course) : t('timer.generalStudy');
}

export function formatSubject({ course, task }: StudySubject): string {
  return task?.title ?? formatStudiedCourse(course);
}

export function getCourseTone(schedule: Schedule, course: StudySubject['course']): Tone {
  return schedule.courses.find(({ id }) => id === course?.id)?.tone ?? 'neutral';
}
