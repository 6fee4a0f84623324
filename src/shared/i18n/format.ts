import {
  addDays,
  countDaysBetween,
  MINUTE_MS,
  toClockTime,
  toSchoolDate,
  type DateRange,
  type Instant,
  type Interval,
  type LocalizedText,
  type SchoolDate,
} from '@nextbell/contract';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { memoize } from 'es-toolkit/function';
import i18next, { t } from 'i18next';
import { getDateLocale } from './activeLanguage';

// These functions read the active language. Call `useTranslation` in a component that uses them,
// so that it re-renders when the language changes.

const REFERENCE_MONDAY = '2024-01-01';

type DateStyle = 'weekdayDate' | 'monthDay' | 'weekday' | 'shortWeekday' | 'fullDate' | 'monthYear';

export function isChineseActive(): boolean {
  return i18next.language.startsWith('zh');
}

export function localizeText(text: LocalizedText): string {
  return isChineseActive() ? text.zh : (text.en ?? text.zh);
}

/** Joins the parts that are present, so that no separator is left dangling. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

export function joinList(items: string[]): string {
  return items.join(t('format.listSeparator'));
}

/** Cached, because lists repeat few dates, and date-fns parses the pattern on every call. */
const formatCachedDate = memoize(
  ({ date, style }: { date: SchoolDate; style: DateStyle }) =>
    format(parseISO(date), t(`format.date.${style}`), { locale: getDateLocale() }),
  { getCacheKey: ({ date, style }) => `${i18next.language}/${style}/${date}` },
);

export function formatDate(date: SchoolDate, style: DateStyle = 'weekdayDate'): string {
  return formatCachedDate({ date, style });
}

/** `weekday` is 1 for Monday. */
export function formatWeekday(weekday: number): string {
  return formatDate(addDays(REFERENCE_MONDAY, weekday - 1), 'shortWeekday');
}

/** "Today", "Tomorrow", "Yesterday" or the date. */
export function formatRelativeDate(date: SchoolDate, today: SchoolDate): string {
  const dayOffset = countDaysBetween(today, date);
  if (dayOffset === 0) return t('format.today');
  if (dayOffset === 1) return t('format.tomorrow');
  return dayOffset === -1 ? t('format.yesterday') : formatDate(date);
}

export function formatDateTime(instant: Instant, today: SchoolDate): string {
  return t('format.dateTime', {
    date: formatRelativeDate(toSchoolDate(instant), today),
    time: toClockTime(instant),
  });
}

/** The time alone if `instant` is today, else the date too. Fits inside a sentence. */
export function formatTimestamp(instant: Instant, today: SchoolDate): string {
  const date = toSchoolDate(instant);
  const time = toClockTime(instant);
  return date === today ? time : t('format.dateTime', { date: formatDate(date, 'monthDay'), time });
}

export function formatTimeRange({ start, end }: Interval): string {
  return `${toClockTime(start)}–${toClockTime(end)}`;
}

export function formatDateRange({ startDate, endDate }: DateRange): string {
  return `${formatDate(startDate, 'monthDay')}–${formatDate(endDate, 'monthDay')}`;
}

/** Omits the times of an interval that covers whole days. */
export function formatInterval(interval: Interval, today: SchoolDate): string {
  const startDate = toSchoolDate(interval.start);
  const endDate = toSchoolDate(interval.end - 1);
  const isAllDay = toClockTime(interval.start) === '00:00' && toClockTime(interval.end) === '00:00';
  if (startDate < endDate) {
    if (isAllDay) return formatDateRange({ startDate, endDate });
    return `${formatDateTime(interval.start, today)} – ${formatDateTime(interval.end, today)}`;
  }
  const date = formatRelativeDate(startDate, today);
  if (isAllDay) return date;
  // A notice that states only a start is stored as ending at midnight.
  const isOpenEnded = toClockTime(interval.end) === '00:00';
  const time = isOpenEnded
    ? t('format.fromTime', { time: toClockTime(interval.start) })
    : formatTimeRange(interval);
  return t('format.dateTime', { date, time });
}

export function formatMinutes(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return t('format.minutes', { minutes });
  return minutes === 0
    ? t('format.hours', { hours })
    : t('format.hoursMinutes', { hours, minutes });
}

/** Rounds up, so that a countdown never shows 0 before its end. */
export function formatDuration(durationMs: number): string {
  return formatMinutes(Math.ceil(durationMs / MINUTE_MS));
}

/** `mm:ss`, or `h:mm:ss` from one hour on. */
export function formatClockDigits(totalSeconds: number): string {
  const hours = Math.floor(totalSeconds / 3600);
  const minutesAndSeconds = [Math.floor(totalSeconds / 60) % 60, totalSeconds % 60]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}
