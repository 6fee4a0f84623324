import { termIdSchema } from '@nextbell/contract';
import { useSchedule } from '@/features/schedule';
import type { Tone } from '@/shared/design-system/tokens';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatCourseName } from '@/shared/schedule/format';
import type { Schedule } from '@/shared/schedule/types';

export interface Folder {
  name: string;
  tone: Tone;
  /** False if the course was dropped, or its term's timetable is not on this phone. */
  isInTimetable: boolean;
  /** Of the course's term. */
  schedule: Schedule;
}

/** A folder outlives its course, so this also describes a course that is in no timetable. */
export function useFolder(courseId: string): Folder {
  const { t } = useTranslation();
  const schedule = useSchedule(termIdSchema.safeParse(courseId.split(':')[0]).data);
  const course = schedule.courses.find(({ id }) => id === courseId);
  return {
    name: course ? formatCourseName(course) : t('folders.formerCourse'),
    tone: course?.tone ?? 'neutral',
    isInTimetable: course !== undefined,
    schedule,
  };
}
