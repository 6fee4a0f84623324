import { isDateInRange, type DateRange, type SchoolDate, type Term } from '@nextbell/contract';
import { uniqBy } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { Banner } from '@/shared/design-system/Banner';
import { formatDate, formatWeekday, joinDetails, localizeText } from '@/shared/i18n/format';
import { useTranslation } from '@/shared/i18n/useTranslation';
import type { DayPlan } from '../model/dayPlan';

interface PageBannersProps {
  term: Term;
  range: DateRange;
  plans: DayPlan[];
  onSelectDate: (date: SchoolDate) => void;
}

/** Explains why the days in `range` differ from the usual week. */
export function PageBanners({ term, range, plans, onSelectDate }: PageBannersProps): ReactNode {
  const { t } = useTranslation();
  const visiblePlans = plans.filter(plan => isDateInRange(plan.date, range));

  return (
    <>
      {range.endDate < term.startDate && (
        <Banner
          icon="airplane-outline"
          tone="teal"
          title={t('timetable.termStarts', { date: formatDate(term.startDate) })}
          action={{
            label: t('timetable.showFirstWeek'),
            onPress: () => onSelectDate(term.startDate),
          }}
        />
      )}
      {visiblePlans.map(
        ({ date, closure }) =>
          closure && (
            <Banner
              key={date}
              icon="thunderstorm-outline"
              tone="red"
              title={joinDetails(formatDate(date), t('timetable.closure'))}
              message={localizeText(closure.description)}
            />
          ),
      )}
      {visiblePlans.map(
        ({ date, followedWeekday }) =>
          followedWeekday !== undefined && (
            <Banner
              key={date}
              icon="swap-horizontal-outline"
              tone="blue"
              title={t('timetable.makeupDay', {
                date: formatDate(date),
                weekday: formatWeekday(followedWeekday),
              })}
            />
          ),
      )}
    </>
  );
}

/** One banner per holiday, dated by its first day in `plans`. */
export function HolidayBanners({ plans }: { plans: DayPlan[] }): ReactNode {
  useTranslation();
  return uniqBy(plans, plan => plan.holiday?.zh ?? '').map(
    ({ date, holiday }) =>
      holiday && (
        <Banner
          key={date}
          icon="sparkles-outline"
          tone="orange"
          title={joinDetails(formatDate(date), localizeText(holiday))}
        />
      ),
  );
}
