import type { ReactNode } from 'react';
import { TimetableStatus } from '@/features/schedule';
import { Banner } from '@/shared/design-system/Banner';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { Schedule } from '@/shared/schedule/types';
import { CourseListSection } from './CourseListSection';

/** For a link that names no course, or one that the student has dropped. */
export function CourseChooser({
  schedule,
  hasUnknownId,
}: {
  schedule: Schedule;
  hasUnknownId: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { courses, hasTimetable } = schedule;
  return (
    <>
      <TimetableStatus schedule={schedule} />
      {hasTimetable && (hasUnknownId || courses.length === 0) && (
        <Banner title={t('course.notFound')} />
      )}
      <CourseListSection title={t('course.choose')} schedule={schedule} courses={courses} />
    </>
  );
}
