import { type ReactNode } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { CourseChoiceRow, DateRow } from '@/features/tasks';
import { RowGroup } from '@/shared/design-system/Card';
import { DateTimeRow } from '@/shared/design-system/DateTimeRow';
import { FormTextField } from '@/shared/design-system/FormTextField';
import { Column } from '@/shared/design-system/Layout';
import { FieldError } from '@/shared/design-system/TextField';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { shiftEndTime, type ExamFormValues } from '../model/examForm';

interface ExamDetailFieldsProps {
  form: UseFormReturn<ExamFormValues>;
  canChangeCourse: boolean;
}

/** An exam's course, time and room. */
export function ExamDetailFields({ form, canChangeCourse }: ExamDetailFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { control } = form;
  const { errors, isSubmitted } = useFormState({ control });
  const [courseId, date, startTime, endTime] = useWatch({
    control,
    name: ['courseId', 'date', 'startTime', 'endTime'],
  });

  function setField(name: keyof ExamFormValues, value: string): void {
    form.setValue(name, value, { shouldDirty: true });
    if (isSubmitted) void form.trigger();
  }

  function changeStartTime(newStartTime: string): void {
    setField('endTime', shiftEndTime({ date, startTime, endTime }, newStartTime));
    setField('startTime', newStartTime);
  }

  return (
    <>
      {canChangeCourse && (
        <CourseChoiceRow courseId={courseId} onChange={value => setField('courseId', value)} />
      )}
      <Column gap={8}>
        <RowGroup>
          <DateRow
            label={t('exams.form.date')}
            date={date}
            onChange={value => setField('date', value)}
          />
          <DateTimeRow
            mode="time"
            label={t('exams.form.starts')}
            value={startTime}
            onChange={changeStartTime}
          />
          <DateTimeRow
            mode="time"
            label={t('exams.form.ends')}
            value={endTime}
            onChange={value => setField('endTime', value)}
          />
        </RowGroup>
        <FieldError message={errors.date && t('tasks.form.dateOutOfRange')} />
        <FieldError message={errors.endTime && t('exams.form.endBeforeStart')} />
      </Column>
      <FormTextField
        control={control}
        name="room"
        icon="location-outline"
        label={t('exams.form.room')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </>
  );
}
