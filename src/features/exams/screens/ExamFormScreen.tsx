import type { ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import { EditorLoader } from '@/features/tasks';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useDestinationParams } from '@/shared/navigation/useNavigate';
import { ExamForm } from '../components/ExamForm';
import { useAllExams } from '../data/useExams';

export function ExamFormScreen(): ReactNode {
  const { t } = useTranslation();
  const { id, courseId } = useDestinationParams();
  const schedule = useSchedule();
  const course = schedule.courses.find(other => other.id === courseId);
  return (
    <EditorLoader key={id} title={t('exams.edit')} items={useAllExams(schedule)} id={id}>
      {exam => <ExamForm exam={exam} defaultCourseId={course?.id} />}
    </EditorLoader>
  );
}
