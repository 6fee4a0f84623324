import type { ReactNode } from 'react';
import { Row } from '@/shared/design-system/Layout';
import { Section } from '@/shared/design-system/Section';
import { joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { formatCourseName } from '@/shared/schedule/format';
import type { Schedule } from '@/shared/schedule/types';
import { useUpcomingExams } from '../data/useExams';
import { formatExamTitle } from '../model/format';
import { ExamTile } from './ExamTile';

const TILE_COUNT = 2;

export function ExamCountdownCard({ schedule }: { schedule: Schedule }): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const exams = useUpcomingExams(schedule).slice(0, TILE_COUNT);
  if (exams.length === 0) return null;
  // Two exams of one course need their kinds to tell them apart.
  const isOneCourse = exams[0]?.course === exams[1]?.course;

  return (
    <Section
      title={t('exams.title')}
      action={{ label: t('common.seeAll'), onPress: () => navigate('exams') }}
    >
      <Row wraps gap={12} align="stretch">
        {exams.map(exam => (
          <ExamTile
            key={exam.id}
            exam={exam}
            title={
              isOneCourse
                ? formatExamTitle(exam)
                : joinDetails(exam.title, exam.course && formatCourseName(exam.course)) ||
                  t('exams.kind.other')
            }
          />
        ))}
      </Row>
    </Section>
  );
}
