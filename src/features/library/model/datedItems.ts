import { toDayInterval, type SchoolDate } from '@nextbell/contract';
import type { Hold, LibraryAccount, Loan } from '@nextbell/contract/libraryAccount';
import { t } from 'i18next';
import { formatDate } from '@/shared/i18n/format';
import type { DestinationLink } from '@/shared/navigation/link';
import type { DatedItem } from '@/shared/schedule/datedItem';
import {
  DUE_SOON_DAYS,
  groupByDueDate,
  isDueOnClosedDay,
  listReadyHolds,
  URGENT_DAYS,
} from './account';
import { formatTitles } from './format';
import type { LibraryCalendar } from './openingHours';

export const LOANS_LINK: DestinationLink = { id: 'libraryLoans' };
export const HOLDS_LINK: DestinationLink = { id: 'libraryLoans', params: { tab: 'holds' } };

const LOAN_FIELDS = { kind: 'loan', icon: 'book-outline', link: LOANS_LINK } as const;

function createDueItem(calendar: LibraryCalendar, dueDate: SchoolDate, loans: Loan[]): DatedItem {
  const interval = toDayInterval(dueDate);
  const count = loans.length;
  if (loans.some(loan => isDueOnClosedDay(calendar, loan))) {
    return {
      ...LOAN_FIELDS,
      // Its own id, so that dismissing the due date does not hide a closure announced later.
      id: `loanDueWhenClosed/${dueDate}`,
      title: t('library.items.closedOn', { weekday: formatDate(dueDate, 'weekday') }),
      source: t('library.items.dueThatDay', { count }),
      originalText: formatTitles(loans),
      interval,
      leadDays: DUE_SOON_DAYS - 1,
      tone: 'orange',
    };
  }
  return {
    ...LOAN_FIELDS,
    id: `loanDue/${dueDate}`,
    title: t('library.items.due', { count }),
    source: formatTitles(loans),
    translatableField: 'source',
    interval,
    leadDays: URGENT_DAYS,
    tone: 'blue',
  };
}

/** Dated today, because an item in the past is no longer shown. */
function createOverdueItem(loans: Loan[], today: SchoolDate): DatedItem {
  return {
    ...LOAN_FIELDS,
    id: `loanOverdue/${today}`,
    title: t('library.items.overdue', { count: loans.length }),
    source: formatTitles(loans),
    translatableField: 'source',
    interval: toDayInterval(today),
    leadDays: 0,
    tone: 'red',
  };
}

function createHoldItem({ id, title, collectByDate }: Hold, today: SchoolDate): DatedItem {
  return {
    id: `holdReady/${id}`,
    kind: 'loan',
    title: t('library.items.holdReady'),
    source: title,
    translatableField: 'source',
    interval: toDayInterval(collectByDate ?? today),
    leadDays: Infinity,
    link: HOLDS_LINK,
    icon: 'bookmark-outline',
    tone: 'green',
  };
}

export function listAccountItems(
  { loans, holds }: LibraryAccount,
  calendar: LibraryCalendar,
  today: SchoolDate,
): DatedItem[] {
  const overdueLoans = loans.filter(loan => loan.dueDate < today);
  const dueGroups = groupByDueDate(loans.filter(loan => loan.dueDate >= today));
  return [
    ...(overdueLoans.length > 0 ? [createOverdueItem(overdueLoans, today)] : []),
    ...dueGroups.map(group => createDueItem(calendar, group.dueDate, group.loans)),
    ...listReadyHolds(holds, today).map(hold => createHoldItem(hold, today)),
  ];
}
