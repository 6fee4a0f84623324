import { getCourseKey } from '@nextbell/contract/grades';
import { useState, type ReactNode } from 'react';
import { ScheduleRefresh, useSchedule } from '@/features/schedule';
import { getSyllabusQuery } from '@/features/syllabus';
import { QueryBanner } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { ChipGroup } from '@/shared/design-system/Chip';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Screen } from '@/shared/design-system/Screen';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams } from '@/shared/navigation/useNavigate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { formatCourseName } from '@/shared/schedule/format';
import type { ScheduledCourse } from '@/shared/schedule/types';
import { useRecordEntry } from '@/shared/storage/useRecord';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { EstimateForm } from '../components/EstimateForm';
import { HiddenMarksState } from '../components/TranscriptState';
import { getCourseEstimateRecord, useGradeSettings } from '../data/settings';
import { useTranscript } from '../data/useTranscript';

function CourseCalculator({ course }: { course: ScheduledCourse }): ReactNode {
  const { records } = useRuntime();
  const syllabus = useCachedQuery(getSyllabusQuery(course));
  const transcript = useTranscript();
  const settings = useGradeSettings();
  const estimateRecord = getCourseEstimateRecord(course.id);
  const storedEstimate = useRecordEntry(estimateRecord);

  // After a failure the calculator still works, with weights and marks that the student enters.
  const isLoading = [syllabus, transcript].some(({ data, errorCode }) => !data && !errorCode);
  if (isLoading || !storedEstimate || !settings) return <SkeletonRows />;
  if (settings.hidesMarks) return <HiddenMarksState />;

  const attempt = transcript.data?.attempts.find(
    ({ termId, name }) =>
      termId === course.termId && getCourseKey(name) === getCourseKey(course.name),
  );
  const midtermScore = attempt?.midterm.score ?? null;
  return (
    <>
      <QueryBanner result={syllabus} />
      <TranslationNotice />
      <EstimateForm
        key={midtermScore}
        courseName={formatCourseName(course)}
        grading={syllabus.data?.grading ?? []}
        midtermScore={midtermScore}
        initialEstimate={storedEstimate.value}
        onChange={estimate => runAction(records.update(estimateRecord, () => estimate))}
      />
    </>
  );
}

export function CourseEstimateScreen(): ReactNode {
  const { t } = useTranslation();
  const schedule = useSchedule();
  const { courses } = schedule;
  const [courseId, setCourseId] = useState(useDestinationParams().course);
  const course = courses.find(({ id }) => id === courseId) ?? courses[0];

  return (
    <Screen title={t('grades.estimate.title')}>
      <ScheduleRefresh schedule={schedule} />
      {course ? (
        <>
          <ChipGroup
            label={t('grades.estimate.course')}
            options={courses.map(item => ({ value: item.id, label: formatCourseName(item) }))}
            value={course.id}
            onChange={setCourseId}
          />
          <CourseCalculator key={course.id} course={course} />
        </>
      ) : (
        <EmptyState
          icon="calculator-outline"
          tone="teal"
          title={t('grades.estimate.emptyTitle')}
          message={t('grades.estimate.emptyMessage')}
        />
      )}
    </Screen>
  );
}
