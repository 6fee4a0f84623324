import { differenceBy } from 'es-toolkit/array';
import { useEffect, type ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { SyncBanner } from '@/features/sync';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Screen } from '@/shared/design-system/Screen';
import { SkeletonRows } from '@/shared/design-system/Skeleton';
import { Text } from '@/shared/design-system/Text';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { Deferred } from '@/shared/runtime/Deferred';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { runAfterPaint } from '@/shared/runtime/useHasPainted';
import { ExamRows } from '../components/ExamRows';
import { NextExamSummary } from '../components/NextExamSummary';
import { refreshSyllabuses } from '../data/contribution';
import { useAllExams, useUpcomingExams } from '../data/useExams';
import { formatExamOrigin } from '../model/format';

export function ExamsScreen(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigate = useNavigate();
  const schedule = useSchedule();
  const allExams = useAllExams(schedule);
  const upcomingExams = useUpcomingExams(schedule);
  useEffect(() => runAfterPaint(() => void refreshSyllabuses(runtime)), [runtime]);

  const [nextExam] = upcomingExams;
  const otherExams = differenceBy(allExams ?? [], upcomingExams, ({ id }) => id);

  return (
    <Screen
      title={t('exams.myExams')}
      floatingAction={{ icon: 'add', label: t('exams.add'), onPress: () => navigate('examForm') }}
    >
      <SyncBanner />
      {!allExams && <SkeletonRows />}
      {nextExam && <NextExamSummary exam={nextExam} />}
      {allExams && !nextExam && (
        <EmptyState
          icon="create-outline"
          tone="pink"
          title={t('exams.empty.title')}
          message={t('exams.empty.message')}
        />
      )}
      <Deferred>
        {upcomingExams.some(formatExamOrigin) && (
          <Text variant="caption" color="quiet">
            {t('exams.explanation')}
          </Text>
        )}
        <ExamRows title={t('exams.upcoming')} exams={upcomingExams} />
        <ExamRows title={t('exams.removed')} exams={otherExams.filter(exam => exam.isRemoved)} />
        <ExamRows
          title={t('exams.past')}
          exams={otherExams.filter(exam => !exam.isRemoved).reverse()}
        />
      </Deferred>
    </Screen>
  );
}
