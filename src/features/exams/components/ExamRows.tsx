import { toSchoolDate } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { RowGroup } from '@/shared/design-system/Card';
import { DayTile } from '@/shared/design-system/DayTile';
import { IconButton } from '@/shared/design-system/IconButton';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { runAction } from '@/shared/design-system/toast';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useNow } from '@/shared/runtime/useNow';
import { restoreExam } from '../data/examChanges';
import { getExamDue, type Exam } from '../model/exams';
import {
  formatCountdownText,
  formatExamDetails,
  formatExamTime,
  formatExamTitle,
  isExamSoon,
} from '../model/format';

function ExamRow({ exam }: { exam: Exam }): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigate = useNavigate();
  const now = useNow();
  const title = formatExamTitle(exam);
  const time = formatExamTime(exam, toSchoolDate(now));

  if (exam.isRemoved) {
    return (
      <ListRow
        title={title}
        subtitle={time}
        accessory={
          <IconButton
            icon="arrow-undo-outline"
            color="accent"
            label={t('exams.restore', { title })}
            onPress={() => runAction(restoreExam(runtime, exam.id))}
          />
        }
      />
    );
  }
  const isUpcoming = exam.end > now;
  const tone = isUpcoming ? (exam.course?.tone ?? 'pink') : 'neutral';
  return (
    <ListRow
      leading={
        <DayTile date={toSchoolDate(getExamDue(exam))} tone={exam.week ? 'neutral' : tone} />
      }
      title={title}
      subtitle={formatExamDetails(exam, toSchoolDate(now))}
      trailing={
        isUpcoming && (
          <Badge
            tone={isExamSoon(exam, now) ? 'orange' : 'neutral'}
            label={formatCountdownText(exam, now)}
          />
        )
      }
      onPress={() => navigate('examForm', { id: exam.id })}
    />
  );
}

export function ExamRows({ title, exams }: { title: string; exams: Exam[] }): ReactNode {
  if (exams.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {exams.map(exam => (
          <ExamRow key={exam.id} exam={exam} />
        ))}
      </RowGroup>
    </Section>
  );
}
