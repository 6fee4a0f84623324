import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { toClockTime, toInstant, toSchoolDate } from '@nextbell/contract';
import { useMemo, useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useSchedule } from '@/features/schedule';
import { RowGroup } from '@/shared/design-system/Card';
import { Chip } from '@/shared/design-system/Chip';
import { DateTimeRow } from '@/shared/design-system/DateTimeRow';
import { FormTextField } from '@/shared/design-system/FormTextField';
import { Row } from '@/shared/design-system/Layout';
import { Section } from '@/shared/design-system/Section';
import { FieldError } from '@/shared/design-system/TextField';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useNow } from '@/shared/runtime/useNow';
import { changeSyncedItem, createItemId, taskCollection, type Task } from '@/shared/sync';
import { deleteTask } from '../data/tasks';
import {
  createBlankTask,
  listDueChoices,
  taskFormSchema,
  toTaskFields,
  toTaskFormValues,
  type TaskFormValues,
} from '../model/taskForm';
import { CourseChoiceRow, DateRow } from './EditorRows';
import { EditorScreen } from './EditorScreen';
import { ReminderField } from './ReminderField';

const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true };

interface TaskFormProps {
  /** Null adds a task. */
  task: Task | null;
  defaultCourseId?: string;
}

export function TaskForm({ task, defaultCourseId }: TaskFormProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const schedule = useSchedule();
  const now = useNow();
  const [initialTask] = useState(
    () => task ?? createBlankTask(createItemId(), defaultCourseId, now),
  );
  const form = useForm({
    resolver: standardSchemaResolver(taskFormSchema),
    defaultValues: toTaskFormValues(initialTask),
  });
  const { control, formState, setValue } = form;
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

  function saveTask(values: TaskFormValues): Promise<void> {
    return changeSyncedItem(runtime, taskCollection, initialTask.id, current => ({
      ...(current ?? initialTask),
      ...toTaskFields(values),
    }));
  }

  return (
    <EditorScreen
      title={t(task ? 'tasks.edit' : 'tasks.new')}
      form={form}
      onSave={saveTask}
      actions={[
        task !== null && {
          variant: 'danger',
          icon: 'trash-outline',
          label: t('tasks.delete'),
          run: () => deleteTask(runtime, task),
        },
      ]}
    >
      <FormTextField
        control={control}
        name="title"
        label={t('tasks.form.title')}
        placeholder={t('tasks.form.titleExample')}
        autoFocus={!task}
        returnKeyType="done"
      />
      <Deferred>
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
          <FieldError message={formState.errors.date && t('tasks.form.dateOutOfRange')} />
        </Section>
        <ReminderField
          due={due}
          choice={reminders}
          onChange={value => setValue('reminders', value, SET_VALUE_OPTIONS)}
        />
      </Deferred>
    </EditorScreen>
  );
}
