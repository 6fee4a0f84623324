import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { CourseChoiceRow, DateRow, EditorScreen } from '@/features/tasks';
import { Banner } from '@/shared/design-system/Banner';
import { RowGroup } from '@/shared/design-system/Card';
import { DateTimeRow } from '@/shared/design-system/DateTimeRow';
import { FormTextField } from '@/shared/design-system/FormTextField';
import { Column } from '@/shared/design-system/Layout';
import { FieldError } from '@/shared/design-system/TextField';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import { createItemId, examCollection, saveSyncedItem } from '@/shared/sync';
import { removeExam, resetExam } from '../data/examChanges';
import {
  examFormSchema,
  shiftEndTime,
  toExamFormValues,
  toStoredExam,
  type ExamFormValues,
} from '../model/examForm';
import type { Exam } from '../model/exams';
import { formatExamName, formatExamOrigin, formatExamTitle } from '../model/format';

interface ExamFormProps {
  /** Null adds an exam. */
  exam: Exam | null;
  defaultCourseId?: string;
}

export function ExamForm({ exam, defaultCourseId = '' }: ExamFormProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [id] = useState(() => exam?.id ?? createItemId());
  const initialValues = toExamFormValues(exam, useToday());
  const form = useForm({
    resolver: standardSchemaResolver(examFormSchema),
    defaultValues: exam ? initialValues : { ...initialValues, courseId: defaultCourseId },
  });
  const { control, formState } = form;
  const [courseId, date, startTime, endTime] = useWatch({
    control,
    name: ['courseId', 'date', 'startTime', 'endTime'],
  });
  const source = exam?.kind ? 'auto' : 'user';
  const origin = exam && formatExamOrigin(exam);

  function setField(name: keyof ExamFormValues, value: string): void {
    form.setValue(name, value, { shouldDirty: true });
    if (formState.isSubmitted) void form.trigger();
  }

  function changeStartTime(newStartTime: string): void {
    setField('endTime', shiftEndTime({ date, startTime, endTime }, newStartTime));
    setField('startTime', newStartTime);
  }

  return (
    <EditorScreen
      title={exam ? formatExamTitle(exam) : t('exams.new')}
      form={form}
      onSave={values => saveSyncedItem(runtime, examCollection, toStoredExam(id, source, values))}
      actions={[
        exam?.origin === 'edited' && {
          variant: 'secondary',
          icon: 'refresh-outline',
          label: t('exams.reset'),
          run: () => resetExam(runtime, id),
        },
        exam !== null && {
          variant: 'danger',
          icon: 'trash-outline',
          label: t('exams.remove'),
          run: () => removeExam(runtime, exam),
        },
      ]}
    >
      {origin ? (
        <Banner
          icon="information-circle-outline"
          tone="blue"
          title={origin}
          message={t('exams.explanation')}
        />
      ) : null}
      <FormTextField
        control={control}
        name="title"
        label={t('exams.form.title')}
        placeholder={exam ? formatExamName({ ...exam, title: '' }) : t('exams.form.titleExample')}
        autoFocus={!exam}
      />
      <Deferred>
        {source === 'user' && (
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
          <FieldError message={formState.errors.date && t('tasks.form.dateOutOfRange')} />
          <FieldError message={formState.errors.endTime && t('exams.form.endBeforeStart')} />
        </Column>
        <FormTextField
          control={control}
          name="room"
          icon="location-outline"
          label={t('exams.form.room')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Deferred>
    </EditorScreen>
  );
}
