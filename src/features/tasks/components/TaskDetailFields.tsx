import { toClockTime, toInstant, toSchoolDate } from '@nextbell/contract';
import { useMemo, type ReactNode } from 'react';
import { useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useSchedule } from '@/features/schedule';
import { RowGroup } from '@/shared/design-system/Card';
import { Chip } from '@/shared/design-system/Chip';
import { DateTimeRow } from '@/shared/design-system/DateTimeRow';
import { Row } from '@/shared/design-system/Layout';
import { Section } from '@/shared/design-system/Section';
import { FieldError } from '@/shared/design-system/TextField';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNow } from '@/shared/runtime/useNow';
import { listDueChoices, type TaskFormValues } from '../model/taskForm';
import { CourseChoiceRow, DateRow } from './EditorRows';
import { ReminderField } from './ReminderField';

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

/** A task's course, due time and reminders. */
export function TaskDetailFields({ form }: { form: UseFormReturn<TaskFormValues> }): ReactNode {
  const { t } = useTranslation();
  const schedule = useSchedule();
  const now = useNow();
  const { control, setValue } = form;
  const { errors } = useFormState({ control });
  const [courseId, date, time, reminders] = useWatch({
    control,
    name: ['courseId', 'date', 'time', 'reminders'],
  });
  const dueChoices = useMemo(
    () => listDueChoices(schedule, courseId, now),
    [schedule, courseId, now],
  );
  const due = toInstant(date, time);
  const selectedChoiceId = dueChoices.find(choice => choice.due === due)?.id;

  function setDue(newDue: number): void {
    setValue('date', toSchoolDate(newDue), SET_VALUE_OPTIONS);
    setValue('time', toClockTime(newDue), SET_VALUE_OPTIONS);
  }

  function changeCourse(newCourseId: string): void {
    setValue('courseId', newCourseId, SET_VALUE_OPTIONS);
    // "Before the next class" follows the course.
    const choice = listDueChoices(schedule, newCourseId, now).find(
      ({ id }) => id === selectedChoiceId,
    );
    if (choice) setDue(choice.due);
  }

  return (
    <>
      <CourseChoiceRow courseId={courseId} onChange={changeCourse} />
      <Section title={t('tasks.form.due')}>
        <Row wraps role="radiogroup" aria-label={t('tasks.form.due')} style={{ rowGap: 0 }}>
          {dueChoices.map(choice => (
            <Chip
              key={choice.id}
              role="radio"
              label={t(`tasks.dueChoice.${choice.id}`)}
              isSelected={choice.id === selectedChoiceId}
              onPress={() => setDue(choice.due)}
            />
          ))}
        </Row>
        <RowGroup>
          <DateRow
            label={t('tasks.form.date')}
            date={date}
            onChange={value => setValue('date', value, SET_VALUE_OPTIONS)}
          />
          <DateTimeRow
            mode="time"
            label={t('tasks.form.time')}
            value={time}
            onChange={value => setValue('time', value, SET_VALUE_OPTIONS)}
          />
        </RowGroup>
        <FieldError message={errors.date && t('tasks.form.dateOutOfRange')} />
      </Section>
      <ReminderField
        due={due}
        choice={reminders}
        onChange={value => setValue('reminders', value, SET_VALUE_OPTIONS)}
      />
    </>
  );
}
