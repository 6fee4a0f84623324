import { countDaysBetween, type DateRange, type SchoolDate, type Term } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { Badge } from '@/shared/design-system/Badge';
import { GradientCard } from '@/shared/design-system/GradientCard';
import { GradientStats } from '@/shared/design-system/GradientStats';
import { Row } from '@/shared/design-system/Layout';
import { ProgressBar } from '@/shared/design-system/ProgressBar';
import { Text } from '@/shared/design-system/Text';
import { formatDate, formatDateRange } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { getWeekNumber } from '@/shared/schedule/calendar';
import type { CalendarItem } from '../model/calendarItems';

interface TermProgressCardProps {
  term: Term;
  items: CalendarItem[];
  today: SchoolDate;
}

export function TermProgressCard({ term, items, today }: TermProgressCardProps): ReactNode {
  const { t } = useTranslation();
  const week = getWeekNumber(term, today);
  const dayCount = countDaysBetween(term.startDate, term.endDate) + 1;
  const elapsedDayCount = countDaysBetween(term.startDate, today);
  const remainingItems = items.filter(
    item => item.endDate >= today && item.startDate <= term.endDate,
  );
  const nextExams = remainingItems.find(item => item.kind === 'exam');
  const nextHoliday = remainingItems.find(item => item.kind === 'holiday');

  function formatStart(range: DateRange | undefined): string | null {
    if (!range) return null;
    return range.startDate <= today ? t('format.today') : formatDate(range.startDate, 'monthDay');
  }

  return (
    <GradientCard>
      <Row wraps justify="space-between">
        <Badge tone="onGradient" label={term.id} />
        <Text variant="strong" color="onGradient">
          {formatDateRange(term)}
        </Text>
      </Row>
      <Text variant="title" color="onGradient">
        {week === null
          ? t('calendar.startsIn', { count: -elapsedDayCount })
          : t('calendar.weekOf', { week, weekCount: term.weekCount })}
      </Text>
      {week !== null && (
        <ProgressBar
          tone="onGradient"
          label={t('calendar.progress')}
          fraction={elapsedDayCount / dayCount}
        />
      )}
      <GradientStats
        stats={[
          { label: t('calendar.nextHoliday'), value: formatStart(nextHoliday) },
          { label: nextExams?.title ?? '', value: formatStart(nextExams) },
          {
            label: t('calendar.daysLeft'),
            value: week === null ? null : String(dayCount - elapsedDayCount),
          },
        ]}
      />
    </GradientCard>
  );
}
