import { schoolDateSchema, type SchoolDate } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { RowGroup } from '@/shared/design-system/Card';
import { ChoiceRow } from '@/shared/design-system/ChoiceSheet';
import { DateTimeRow } from '@/shared/design-system/DateTimeRow';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { formatCourseName } from '@/shared/schedule/format';

interface CourseChoiceRowProps {
  /** Empty for no course. */
  courseId: string;
  onChange: (courseId: string) => void;
}

export function CourseChoiceRow({ courseId, onChange }: CourseChoiceRowProps): ReactNode {
  const { t } = useTranslation();
  const { courses } = useSchedule();
  const selectedCourse = courses.find(({ id }) => id === courseId);
  const options = [
    { value: '', label: t('tasks.form.noCourse') },
    ...courses.map(course => ({ value: course.id, label: formatCourseName(course) })),
    ...(courseId && !selectedCourse
      ? [{ value: courseId, label: t('tasks.form.earlierCourse') }]
      : []),
  ];
  return (
    <RowGroup>
      <ChoiceRow
        icon="book-outline"
        tone={selectedCourse?.tone ?? 'neutral'}
        label={t('tasks.form.course')}
        options={options}
        value={courseId}
        onChange={onChange}
      />
    </RowGroup>
  );
}

interface DateRowProps {
  label: string;
  date: SchoolDate;
  onChange: (date: SchoolDate) => void;
}

/** Ignores a year of more than four digits, which cannot be formatted. */
export function DateRow({ label, date, onChange }: DateRowProps): ReactNode {
  return (
    <DateTimeRow
      mode="date"
      label={label}
      value={date}
      onChange={value => onChange(schoolDateSchema.safeParse(value).data ?? date)}
    />
  );
}
