import type { ReactNode } from 'react';
import { useSchedule } from '@/features/schedule';
import type { Syllabus, Textbook } from '@/features/syllabus';
import { RowGroup } from '@/shared/design-system/Card';
import { Section } from '@/shared/design-system/Section';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import type { ScheduledCourse } from '@/shared/schedule/types';
import { GradingCard } from './GradingCard';
import { TextbookRow } from './TextbookRow';

export function GradingSection({
  course,
  syllabus,
}: {
  course: ScheduledCourse;
  syllabus: Syllabus;
}): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const isCurrentTerm = course.termId === useSchedule().termId;
  if (syllabus.gradingText === '') return null;

  const estimateAction = {
    label: t('course.estimate'),
    onPress: () => navigate('courseEstimate', { course: course.id }),
  };
  return (
    <Section
      title={t('course.syllabus.grading')}
      action={isCurrentTerm ? estimateAction : undefined}
    >
      <GradingCard syllabus={syllabus} />
    </Section>
  );
}

export function TextbookSection({
  course,
  textbooks,
}: {
  course: ScheduledCourse;
  textbooks: Textbook[];
}): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  if (textbooks.length === 0) return null;
  return (
    <Section
      title={t('course.syllabus.textbooks.title')}
      action={{
        label: t('common.seeAll'),
        onPress: () => navigate('textbooks', { term: course.termId }),
      }}
    >
      <RowGroup>
        {textbooks.map((textbook, index) => (
          <TextbookRow
            key={index}
            textbook={textbook}
            tone={course.tone}
            label={t(
              `course.syllabus.textbooks.${textbook.isRequired ? 'required' : 'furtherReading'}`,
            )}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
