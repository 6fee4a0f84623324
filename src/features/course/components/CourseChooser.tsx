import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSlots, TimetableStatus } from '@/features/schedule';
import { Banner } from '@/shared/design-system/Banner';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { formatCourseName } from '@/shared/schedule/format';
import type { Schedule } from '@/shared/schedule/types';

/** For a link that names no course, or one that the student has dropped. */
export function CourseChooser({
  schedule,
  hasUnknownId,
}: {
  schedule: Schedule;
  hasUnknownId: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const { courses, hasTimetable } = schedule;
  return (
    <>
      <TimetableStatus schedule={schedule} />
      {hasTimetable && (hasUnknownId || courses.length === 0) && (
        <Banner title={t('course.notFound')} />
      )}
      {courses.length > 0 && (
        <Section title={t('course.choose')}>
          <RowGroup>
            {courses.map(course => (
              <ListRow
                key={course.id}
                icon="book-outline"
                tone={course.tone}
                title={formatCourseName(course)}
                subtitle={formatSlots(schedule, course.slots)}
                onPress={() => navigate('course', { id: course.id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}
