import { countDaysBetween, toClockTime, toSchoolDate, type SchoolDate } from '@nextbell/contract';
import type { BookCopy } from '@nextbell/contract/libraryCatalog';
import { t } from 'i18next';
import type { Tone } from '@/shared/design-system/tokens';
import { formatDate, joinList } from '@/shared/i18n/format';
import { DUE_SOON_DAYS } from './account';
import type { LibraryStatus } from './openingHours';

const MAX_LISTED_TITLE_COUNT = 3;

interface BadgeContent {
  label: string;
  tone: Tone;
}

export function formatStatus(status: LibraryStatus, today: SchoolDate): string {
  if (status.state === 'unknown') return t('library.status.unknown');
  if (status.state === 'open')
    return t('library.status.open', { time: toClockTime(status.closesAt) });
  if (status.opensAt === null) return t('library.status.closed');

  const date = toSchoolDate(status.opensAt);
  const time = toClockTime(status.opensAt);
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return t('library.status.opensToday', { time });
  if (dayCount === 1) return t('library.status.opensTomorrow', { time });
  return t('library.status.opensOn', { date: formatDate(date), time });
}

export function describeDueDate(dueDate: SchoolDate, today: SchoolDate): BadgeContent {
  const count = countDaysBetween(today, dueDate);
  if (count < 0) return { label: t('library.loans.daysOverdue', { count: -count }), tone: 'red' };
  if (count === 0) return { label: t('library.loans.dueToday'), tone: 'orange' };
  const tone = count <= DUE_SOON_DAYS ? 'orange' : 'accent';
  return { label: t('library.loans.daysLeft', { count }), tone };
}

/** The best case among `copies`. */
export function describeAvailability(copies: BookCopy[]): BadgeContent {
  const shelfCount = copies.filter(copy => copy.status === 'onShelf').length;
  if (shelfCount > 0) {
    return {
      label: t('library.book.shelfCount', { shelfCount, total: copies.length }),
      tone: 'green',
    };
  }
  const [dueDate] = copies.flatMap(copy => copy.dueDate ?? []).sort();
  if (dueDate) {
    const date = formatDate(dueDate, 'monthDay');
    return { label: t('library.book.dueBack', { date }), tone: 'orange' };
  }
  return copies.some(copy => copy.status === 'onLoan')
    ? { label: t('library.book.onLoan'), tone: 'orange' }
    : { label: t('library.book.noneOnShelf'), tone: 'neutral' };
}

export function describeCopy(copy: BookCopy): BadgeContent {
  if (copy.status === 'onShelf') return { label: t('library.book.onShelf'), tone: 'green' };
  if (copy.status === 'other' && copy.statusText)
    return { label: copy.statusText, tone: 'neutral' };
  return describeAvailability([copy]);
}

export function formatTitles(items: readonly { title: string }[]): string {
  const titles = joinList(items.slice(0, MAX_LISTED_TITLE_COUNT).map(item => item.title));
  const count = items.length - MAX_LISTED_TITLE_COUNT;
  return count > 0 ? t('library.titlesAndMore', { titles, count }) : titles;
}
