import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatSlots, useSchedule } from '@/features/schedule';
import { Screen } from '@/shared/design-system/Screen';
import { Text } from '@/shared/design-system/Text';
import { useDestinationParams } from '@/shared/navigation/useNavigate';
import { formatCourseName } from '@/shared/schedule/format';

export function CourseScreen(): ReactNode {
  const { t } = useTranslation();
  const { id } = useDestinationParams();
  const schedule = useSchedule();
  const course = schedule.courses.find(candidate => candidate.id === id);
  return (
    <Screen title={t('course.title')}>
      {course && <Text variant="title">{formatCourseName(course)}</Text>}
      {course && <Text color="quiet">{formatSlots(schedule, course.slots)}</Text>}
    </Screen>
  );
}
