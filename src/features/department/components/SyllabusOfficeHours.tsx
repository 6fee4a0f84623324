import type { ReactNode } from 'react';
import { FactRows } from '@/features/boards';
import { getSyllabusQuery } from '@/features/syllabus';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { ScheduledCourse } from '@/shared/schedule/types';

/** Renders nothing unless the syllabus of `course` states office hours. */
export function SyllabusOfficeHours({ course }: { course: ScheduledCourse }): ReactNode {
  const { t } = useTranslation();
  const value = useCachedQuery(getSyllabusQuery(course)).data?.officeHours ?? null;
  return (
    <FactRows
      facts={[
        {
          label: t('department.teacher.syllabusHours'),
          value,
          icon: 'time-outline',
          tone: 'yellow',
        },
      ]}
    />
  );
}
