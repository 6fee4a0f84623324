import { countDaysBetween } from '@nextbell/contract';
import { useState, type ReactNode } from 'react';
import { DateTile } from '@/features/boards';
import { useSchedule } from '@/features/schedule';
import { Badge } from '@/shared/design-system/Badge';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { useIsLargeText } from '@/shared/design-system/useIsLargeText';
import { formatDateRange, formatRelativeDate } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useToday } from '@/shared/runtime/useNow';
import { listKeyDates } from '../model/intake';

export function KeyDates(): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const isLargeText = useIsLargeText();
  const allDates = listKeyDates(useSchedule().campusData, today);
  const upcomingDates = allDates.filter(({ endDate }) => endDate >= today);
  const [showsPast, setShowsPast] = useState(false);
  const keyDates = showsPast || upcomingDates.length === 0 ? allDates : upcomingDates;
  if (keyDates.length === 0) return null;

  const showPastAction = { label: t('common.seeAll'), onPress: () => setShowsPast(true) };
  return (
    <Section
      title={t('freshman.dates.title')}
      action={keyDates.length < allDates.length ? showPastAction : undefined}
    >
      <RowGroup>
        {keyDates.map(keyDate => {
          const { title, startDate, endDate } = keyDate;
          const dayCount = countDaysBetween(today, startDate);
          return (
            <ListRow
              key={startDate + title}
              leading={
                !isLargeText && (
                  <DateTile date={startDate} tone={endDate < today ? 'neutral' : 'orange'} />
                )
              }
              title={title}
              subtitle={
                startDate < endDate
                  ? formatDateRange(keyDate)
                  : formatRelativeDate(startDate, today)
              }
              trailing={
                dayCount > 0 && (
                  <Badge label={t('freshman.dates.inDays', { count: dayCount })} tone="neutral" />
                )
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
