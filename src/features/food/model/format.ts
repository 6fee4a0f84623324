import { DAY_MS, toClockTime, toSchoolDate, type Instant } from '@nextbell/contract';
import type { OpeningPeriod } from '@nextbell/contract/campus/food';
import { t } from 'i18next';
import { sortBy } from '@/shared/collections';
import { formatDate, formatWeekday, joinList } from '@/shared/i18n/format';
import type { OpeningStatus } from './openingHours';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function formatStatus(status: OpeningStatus, now: Instant): string {
  if (!('changesAt' in status)) return t(`food.status.${status.kind}`);
  const time = toClockTime(status.changesAt);
  if (status.changesAt - now < DAY_MS) return t(`food.status.${status.kind}`, { time });
  const date = formatDate(toSchoolDate(status.changesAt), 'shortWeekday');
  return t(`food.status.${status.kind}`, { time: t('format.dateTime', { date, time }) });
}

export function formatPeriodDays({ weekdays }: OpeningPeriod): string {
  if (weekdays.length === WEEKDAYS.length) return t('food.hours.everyDay');
  const firstDay = Math.min(...weekdays);
  const lastDay = Math.max(...weekdays);
  const isRange = weekdays.length > 2 && lastDay - firstDay + 1 === weekdays.length;
  if (isRange) return `${formatWeekday(firstDay)}–${formatWeekday(lastDay)}`;
  return joinList(sortBy(weekdays, Number).map(formatWeekday));
}

export function formatPeriodTimes({ opensAt, closesAt }: OpeningPeriod): string {
  if (opensAt === '00:00' && closesAt === '00:00') return t('food.status.alwaysOpen');
  return closesAt > opensAt
    ? `${opensAt}–${closesAt}`
    : t('food.hours.overnight', { opensAt, closesAt });
}
