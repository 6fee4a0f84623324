import { isDateInRange, listDates, type SchoolDate, type Term } from '@nextbell/contract';
import type { ReactNode } from 'react';
import { SwipePager } from '@/shared/design-system/SwipePager';
import { formatDate, formatDateRange, joinDetails } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { areRangesOverlapping } from '@/shared/schedule/calendar';
import type { Schedule } from '@/shared/schedule/types';
import type { ViewMode } from '../data/viewSettings';
import { buildDayPlan, type DayPlanItem } from '../model/dayPlan';
import type { Page } from '../model/paging';
import { DayStrip } from './DayStrip';
import { DayView } from './DayView';
import { HolidayBanners, PageBanners } from './PageBanners';
import { WeekView } from './WeekView';

interface DatedTimetableProps {
  schedule: Schedule;
  trialSchedule: Schedule | null;
  term: Term;
  page: Page;
  mode: ViewMode;
  today: SchoolDate;
  firstWeekday: number;
  onSelectDate: (date: SchoolDate) => void;
  onOpenDay: (date: SchoolDate) => void;
  onOpenItem: (item: DayPlanItem) => void;
  onToday: () => void;
}

export function DatedTimetable(props: DatedTimetableProps): ReactNode {
  const { schedule, trialSchedule, term, page, mode, today, onSelectDate, onOpenItem } = props;
  const { t } = useTranslation();
  const { date, range, previousDate, nextDate } = page;
  const plans = listDates(page.week).map(day => buildDayPlan(schedule, trialSchedule, day));
  const selectedPlan = plans.find(plan => plan.date === date);
  const banners = (
    <PageBanners term={term} range={range} plans={plans} onSelectDate={onSelectDate} />
  );

  return (
    <SwipePager
      title={joinDetails(
        mode === 'week' ? formatDateRange(range) : formatDate(date),
        term.midterms && areRangesOverlapping(term.midterms, range) && t('timetable.midterms'),
        term.finals && areRangesOverlapping(term.finals, range) && t('timetable.finals'),
      )}
      previousLabel={t(`timetable.previous.${mode}`)}
      nextLabel={t(`timetable.next.${mode}`)}
      onPrevious={previousDate ? () => onSelectDate(previousDate) : undefined}
      onNext={nextDate ? () => onSelectDate(nextDate) : undefined}
      onToday={isDateInRange(today, range) ? undefined : props.onToday}
    >
      {mode === 'day' && selectedPlan ? (
        <>
          <DayStrip plans={plans} selectedDate={date} today={today} onSelect={onSelectDate} />
          {banners}
          <HolidayBanners plans={[selectedPlan]} />
          <DayView schedule={schedule} plan={selectedPlan} onOpenItem={onOpenItem} />
        </>
      ) : (
        <>
          {banners}
          <WeekView
            schedule={schedule}
            plans={plans}
            today={today}
            firstWeekday={props.firstWeekday}
            onOpenItem={onOpenItem}
            onOpenDay={props.onOpenDay}
          />
          <HolidayBanners plans={plans} />
        </>
      )}
    </SwipePager>
  );
}
