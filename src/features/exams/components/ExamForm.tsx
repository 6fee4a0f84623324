import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/shared/design-system/Banner';
import { EditorScreen } from '@/shared/design-system/EditorScreen';
import { FormTextField } from '@/shared/design-system/FormTextField';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import { createItemId, examCollection, saveSyncedItem } from '@/shared/sync';
import { removeExam, resetExam } from '../data/examChanges';
import { examFormSchema, toExamFormValues, toStoredExam } from '../model/examForm';
import type { Exam } from '../model/exams';
import { formatExamName, formatExamOrigin, formatExamTitle } from '../model/format';
import { ExamDetailFields } from './ExamDetailFields';

interface ExamFormProps {
  /** Null adds an exam. */
  exam: Exam | null;
  defaultCourseId?: string;
}

export function ExamForm({ exam, defaultCourseId = '' }: ExamFormProps): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [id] = useState(() => exam?.id ?? createItemId());
  const source = exam?.kind ? 'auto' : 'user';
  const origin = exam && formatExamOrigin(exam);
  const initialValues = toExamFormValues(exam, useToday());
  const formOptions = {
    resolver: standardSchemaResolver(examFormSchema),
    defaultValues: exam ? initialValues : { ...initialValues, courseId: defaultCourseId },
  };

  return (
    <EditorScreen
      title={exam ? formatExamTitle(exam) : t('exams.new')}
      formOptions={formOptions}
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
      {form => (
        <>
          {origin ? (
            <Banner
              icon="information-circle-outline"
              tone="blue"
              title={origin}
              message={t('exams.explanation')}
            />
          ) : null}
          <FormTextField
            control={form.control}
            name="title"
            label={t('exams.form.title')}
            placeholder={
              exam ? formatExamName({ ...exam, title: '' }) : t('exams.form.titleExample')
            }
            autoFocus={!exam}
          />
          <Deferred>
            <ExamDetailFields form={form} canChangeCourse={source === 'user'} />
          </Deferred>
        </>
      )}
    </EditorScreen>
  );
}
