import type { ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { StatCard } from '@/shared/design-system/StatCard';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import type { ScheduledCourse } from '@/shared/schedule/types';
import { useUpcomingExams } from '../data/useExams';
import { formatExamName } from '../model/format';
import { ExamTile } from './ExamTile';

/** Renders nothing for a course outside the current term. */
export function NextExamCard({ course }: { course: ScheduledCourse }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const schedule = useSchedule();
  const exam = useUpcomingExams(schedule).find(other => other.course?.id === course.id);

  if (course.termId !== schedule.termId) return null;
  if (exam) return <ExamTile exam={exam} title={formatExamName(exam)} />;
  return (
    <StatCard
      value={t('exams.noExam')}
      color="quiet"
      title={t('exams.add')}
      onPress={() => navigate('examForm', { courseId: course.id })}
    />
  );
}
