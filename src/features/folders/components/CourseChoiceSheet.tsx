import type { ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { ChoiceSheet } from '@/shared/design-system/ChoiceSheet';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatCourseName } from '@/shared/schedule/format';

interface CourseChoiceSheetProps {
  value: string;
  onChange: (courseId: string) => void;
  onClose: () => void;
}

export function CourseChoiceSheet(props: CourseChoiceSheetProps): ReactNode {
  const { t } = useTranslation();
  const options = useSchedule().courses.map(course => ({
    value: course.id,
    label: formatCourseName(course),
  }));
  return <ChoiceSheet label={t('folders.move')} options={options} {...props} />;
}
