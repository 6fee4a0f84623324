import type { SchoolDate } from '@nextbell/contract';
import { groupBy } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { Button } from '@/shared/design-system/Button';
import { EmptyState } from '@/shared/design-system/EmptyState';
import { Section } from '@/shared/design-system/Section';
import { formatDate } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { CalendarItem } from '../model/calendarItems';
import { getMonthStart } from '../model/months';
import { CalendarItemRows } from './CalendarItemRows';

interface ListViewProps {
  items: CalendarItem[];
  today: SchoolDate;
  showsStaffItems?: boolean;
}

/** Starts at today, unless every item is past. */
export function ListView({ items, today, showsStaffItems }: ListViewProps): ReactNode {
  const { t } = useTranslation();
  const [showsPastItems, setShowsPastItems] = useState(false);
  const upcomingItems = items.filter(item => item.endDate >= today);
  const visibleItems = showsPastItems || upcomingItems.length === 0 ? items : upcomingItems;
  const itemsByMonth = groupBy(visibleItems, item => getMonthStart(item.startDate));

  if (items.length === 0) {
    return (
      <EmptyState
        icon="search-outline"
        title={t('calendar.noMatches')}
        message={t('calendar.noMatchesMessage')}
      />
    );
  }
  return (
    <>
      {visibleItems.length < items.length && (
        <Button
          variant="secondary"
          icon="arrow-up-outline"
          label={t('calendar.showEarlier')}
          onPress={() => setShowsPastItems(true)}
        />
      )}
      {Object.entries(itemsByMonth).map(([monthStart, monthItems]) => (
        <Section key={monthStart} title={formatDate(monthStart, 'monthYear')}>
          <CalendarItemRows items={monthItems} showsStaffItems={showsStaffItems} />
        </Section>
      ))}
    </>
  );
}
