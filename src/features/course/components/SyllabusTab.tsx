import type { ReactNode } from 'react';
import { getSyllabusQuery, type Syllabus } from '@/features/syllabus';
import { QueryState } from '@/shared/api/QueryState';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { Card, RowGroup } from '@/shared/design-system/Card';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Section } from '@/shared/design-system/Section';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { useToday } from '@/shared/runtime/useNow';
import { getWeekNumber } from '@/shared/schedule/calendar';
import { TranslatedText } from '@/shared/translation/TranslatedText';
import { TranslationNotice } from '@/shared/translation/TranslationNotice';
import { GradingSection, TextbookSection } from './SyllabusSections';
import type { CourseTabProps } from './tabProps';
import { WeeklyPlanRow } from './WeeklyPlanRow';

function SyllabusContent({
  schedule,
  course,
  syllabus,
}: CourseTabProps & { syllabus: Syllabus }): ReactNode {
  const { t } = useTranslation();
  const currentWeek = getWeekNumber(schedule.term, useToday());
  const { isPublished, objectives, weeklyPlan, textbooks } = syllabus;
  if (!isPublished) {
    return (
      <EmptyState
        icon="document-text-outline"
        title={t('course.syllabus.unpublished')}
        message={t('course.syllabus.unpublishedMessage')}
      />
    );
  }

  return (
    <>
      <TranslationNotice />
      {objectives !== '' && (
        <Section title={t('course.syllabus.objectives')}>
          <Card>
            <TranslatedText selectable color="soft">
              {objectives}
            </TranslatedText>
          </Card>
        </Section>
      )}
      {weeklyPlan.length > 0 && (
        <Section title={t('course.syllabus.weeklyPlan')}>
          <RowGroup>
            {weeklyPlan.map((item, index) => (
              <WeeklyPlanRow
                key={index}
                schedule={schedule}
                course={course}
                item={item}
                currentWeek={currentWeek}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <Deferred>
        <GradingSection course={course} syllabus={syllabus} />
        <TextbookSection course={course} textbooks={textbooks} />
      </Deferred>
    </>
  );
}

export function SyllabusTab(props: CourseTabProps): ReactNode {
  return (
    <QueryState result={useCachedQuery(getSyllabusQuery(props.course))}>
      {syllabus => <SyllabusContent {...props} syllabus={syllabus} />}
    </QueryState>
  );
}
