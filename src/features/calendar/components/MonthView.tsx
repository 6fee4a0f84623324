import { addDays, isDateInRange, type SchoolDate, type Term } from '@nextbell/contract';
import { useState, type ReactNode } from 'react';
import { Card } from '@/shared/design-system/Card';
import { Section } from '@/shared/design-system/Section';
import { SwipePager } from '@/shared/design-system/SwipePager';
import { Text } from '@/shared/design-system/Text';
import { formatDate } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { useNavigate } from '@/shared/navigation/useNavigate';
import { areRangesOverlapping } from '@/shared/schedule/calendar';
import type { CalendarItem } from '../model/calendarItems';
import { getMonthRange } from '../model/months';
import { CalendarItemRows } from './CalendarItemRows';
import { MonthGrid } from './MonthGrid';

interface MonthViewProps {
  terms: Term[];
  items: CalendarItem[];
  today: SchoolDate;
  initialDate: SchoolDate;
}

export function MonthView({ terms, items, today, initialDate }: MonthViewProps): ReactNode {
  const { t } = useTranslation();
  const navigate = useNavigate();
  const [month, setMonth] = useState(getMonthRange(initialDate));
  const [selectedDate, setSelectedDate] = useState<SchoolDate | null>(null);
  const monthItems = items.filter(item => areRangesOverlapping(item, month));
  const listedItems = monthItems.filter(item => !selectedDate || isDateInRange(selectedDate, item));
  const selectedTerm = terms.find(term => selectedDate && isDateInRange(selectedDate, term));
  const hasEarlierItems = items.some(item => item.startDate < month.startDate);
  const hasLaterItems = items.some(item => item.endDate > month.endDate);

  function showMonth(date: SchoolDate): void {
    setMonth(getMonthRange(date));
    setSelectedDate(null);
  }

  const list =
    listedItems.length > 0 ? (
      <CalendarItemRows items={listedItems} />
    ) : (
      <Card>
        <Text color="quiet" align="center">
          {t('calendar.nothingListed')}
        </Text>
      </Card>
    );

  return (
    <>
      <SwipePager
        title={formatDate(month.startDate, 'monthYear')}
        previousLabel={t('calendar.previousMonth')}
        nextLabel={t('calendar.nextMonth')}
        onPrevious={hasEarlierItems ? () => showMonth(addDays(month.startDate, -1)) : undefined}
        onNext={hasLaterItems ? () => showMonth(addDays(month.endDate, 1)) : undefined}
        onToday={isDateInRange(today, month) ? undefined : () => showMonth(today)}
      >
        <MonthGrid
          month={month}
          terms={terms}
          items={monthItems}
          today={today}
          selectedDate={selectedDate}
          onSelect={date => setSelectedDate(date === selectedDate ? null : date)}
        />
      </SwipePager>
      {selectedDate ? (
        <Section
          title={formatDate(selectedDate)}
          action={
            selectedTerm && {
              label: t('timetable.title'),
              onPress: () => navigate('timetable', { term: selectedTerm.id, date: selectedDate }),
            }
          }
        >
          {list}
        </Section>
      ) : (
        list
      )}
    </>
  );
}
