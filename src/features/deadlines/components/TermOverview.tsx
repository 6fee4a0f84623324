import type { SchoolDate, Term } from '@nextbell/contract';
import { t } from 'i18next';
import { useState, type ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { RowGroup } from '@/shared/design-system/Card';
import { Icon } from '@/shared/design-system/Icon';
import { Column, Row } from '@/shared/design-system/Layout';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { useTheme } from '@/shared/design-system/theme';
import { formatDateRange, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { Deferred } from '@/shared/runtime/Deferred';
import { getWeekNumber } from '@/shared/schedule/calendar';
import { listTermWeeks, type Deadline, type TermWeek } from '../model/timeline';
import { DeadlineRow } from './DeadlineRow';
import { LoadChart } from './LoadChart';

function formatCounts(deadlines: Deadline[]): string {
  const examCount = deadlines.filter(({ category }) => category === 'exams').length;
  const taskCount = deadlines.filter(({ category }) => category === 'tasks').length;
  const otherCount = deadlines.length - examCount - taskCount;
  return joinDetails(
    examCount > 0 && t('deadlines.examCount', { count: examCount }),
    taskCount > 0 && t('deadlines.taskCount', { count: taskCount }),
    otherCount > 0 && t('deadlines.otherCount', { count: otherCount }),
    deadlines.length === 0 && t('deadlines.nothingDue'),
  );
}

function WeekRow({ termWeek, today }: { termWeek: TermWeek; today: SchoolDate }): ReactNode {
  useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const { week, deadlines, isHeavy } = termWeek;
  const hasDeadlines = deadlines.length > 0;

  return (
    <>
      <ListRow
        title={joinDetails(t('format.week', { week }), formatDateRange(termWeek))}
        subtitle={formatCounts(deadlines)}
        trailing={
          hasDeadlines && (
            <Row>
              {isHeavy && <Badge tone="orange" label={t('deadlines.heavy')} />}
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="quiet" />
            </Row>
          )
        }
        onPress={hasDeadlines ? () => setIsExpanded(!isExpanded) : undefined}
      />
      {isExpanded && (
        <Column style={{ backgroundColor: colors.page }}>
          {deadlines.map(deadline => (
            <DeadlineRow key={deadline.id} deadline={deadline} today={today} />
          ))}
        </Column>
      )}
    </>
  );
}

interface TermOverviewProps {
  term: Term;
  deadlines: Deadline[];
  today: SchoolDate;
}

export function TermOverview({ term, deadlines, today }: TermOverviewProps): ReactNode {
  useTranslation();
  const weeks = listTermWeeks(term, deadlines);
  const sections = [
    { title: t('deadlines.weeksAhead'), weeks: weeks.filter(({ endDate }) => endDate >= today) },
    { title: t('deadlines.weeksPast'), weeks: weeks.filter(({ endDate }) => endDate < today) },
  ].filter(section => section.weeks.length > 0);

  return (
    <>
      <LoadChart weeks={weeks} currentWeek={getWeekNumber(term, today)} />
      <Deferred>
        {sections.map(section => (
          <Section key={section.title} title={section.title}>
            <RowGroup>
              {section.weeks.map(termWeek => (
                <WeekRow key={termWeek.week} termWeek={termWeek} today={today} />
              ))}
            </RowGroup>
          </Section>
        ))}
      </Deferred>
    </>
  );
}
