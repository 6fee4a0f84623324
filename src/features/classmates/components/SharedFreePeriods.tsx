import { toClockTime, toSchoolDate, type BellTimes } from '@nextbell/contract';
import { useState, type ReactNode } from 'react';
import { sortBy } from '@/shared/collections';
import { Badge } from '@/shared/design-system/Badge';
import { Banner } from '@/shared/design-system/Banner';
import { RowGroup } from '@/shared/design-system/Card';
import { ListRow } from '@/shared/design-system/ListRow';
import { Section } from '@/shared/design-system/Section';
import { formatDuration, formatInterval } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { useNow } from '@/shared/runtime/useNow';
import type { WeeklySlot } from '@/shared/schedule/clashes';
import { getNextOccurrence } from '../model/overlap';

const COLLAPSED_ROW_COUNT = 3;

export function SharedFreePeriods({
  slots,
  bellTimes,
}: {
  slots: WeeklySlot[];
  bellTimes: BellTimes;
}): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  if (slots.length === 0)
    return <Banner icon="time-outline" title={t('classmates.compare.noFreePeriods')} />;

  const intervals = sortBy(
    slots.map(slot => getNextOccurrence(slot, bellTimes, now)),
    ({ start }) => start,
  );
  const visibleIntervals = isExpanded ? intervals : intervals.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section
      title={t('classmates.compare.freePeriods')}
      action={
        visibleIntervals.length < intervals.length
          ? { label: t('common.seeAll'), onPress: () => setIsExpanded(true) }
          : undefined
      }
    >
      <RowGroup>
        {visibleIntervals.map(({ start, end }) => (
          <ListRow
            key={start}
            title={formatInterval({ start, end }, toSchoolDate(now))}
            subtitle={formatDuration(end - start)}
            trailing={<Badge label={t('classmates.compare.bookRoom')} />}
            onPress={() =>
              navigate('rooms', {
                date: toSchoolDate(start),
                start: toClockTime(start),
                end: toClockTime(end),
              })
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
