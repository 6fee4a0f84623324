import { addDays, listDates, toDayInterval, toInstant, type SchoolDate } from '@nextbell/contract';
import type { Hold, LibraryAccount, Loan } from '@nextbell/contract/libraryAccount';
import { t } from 'i18next';
import { formatDate, joinDetails } from '@/shared/i18n/format';
import { buildPath } from '@/shared/navigation/link';
import type { Reminder, ReminderType } from '@/shared/schedule/reminder';
import {
  DUE_SOON_DAYS,
  groupByDueDate,
  isDueOnClosedDay,
  listReadyHolds,
  URGENT_DAYS,
} from './account';
import { HOLDS_LINK, LOANS_LINK } from './datedItems';
import { formatTitles } from './format';
import type { LibraryCalendar } from './openingHours';

const REMINDER_TIME = '09:00';

export const libraryReminderTypes = {
  loanDue: {
    id: 'loanDue',
    titleKey: 'library.reminders.loanDue',
    descriptionKey: 'library.reminders.loanDueHint',
    icon: 'book-outline',
    tone: 'blue',
    isOnByDefault: true,
  },
  loanOverdue: {
    id: 'loanOverdue',
    titleKey: 'library.reminders.loanOverdue',
    descriptionKey: 'library.reminders.loanOverdueHint',
    icon: 'alert-circle-outline',
    tone: 'red',
    isOnByDefault: true,
  },
  holdReady: {
    id: 'holdReady',
    titleKey: 'library.reminders.holdReady',
    descriptionKey: 'library.reminders.holdReadyHint',
    icon: 'bookmark-outline',
    tone: 'green',
    isOnByDefault: true,
  },
} satisfies Record<string, ReminderType>;

/** The last day up to `dueDate` on which the library is open to take `loans` back. */
function findLastReturnDate(
  calendar: LibraryCalendar,
  dueDate: SchoolDate,
  loans: Loan[],
): SchoolDate {
  const dates = listDates({ startDate: addDays(dueDate, -DUE_SOON_DAYS), endDate: dueDate });
  const openDates = dates.filter(date =>
    loans.every(loan => !isDueOnClosedDay(calendar, { ...loan, dueDate: date })),
  );
  return openDates.at(-1) ?? dueDate;
}

function planLoanReminders(
  calendar: LibraryCalendar,
  dueDate: SchoolDate,
  loans: Loan[],
): Reminder[] {
  const count = loans.length;
  const path = buildPath(LOANS_LINK);
  const isClosed = loans.some(loan => isDueOnClosedDay(calendar, loan));
  const lastReturnDate = findLastReturnDate(calendar, dueDate, loans);
  return [
    ...[URGENT_DAYS, 0].map(leadDays => ({
      id: `loanDue/${dueDate}/${leadDays}`,
      type: libraryReminderTypes.loanDue,
      title: t('library.reminders.dueOn', { count, date: formatDate(dueDate) }),
      body: joinDetails(isClosed && t('library.loans.closedThatDay'), formatTitles(loans)),
      path,
      fireAt: toInstant(addDays(lastReturnDate, -leadDays), REMINDER_TIME),
    })),
    {
      id: `loanOverdue/${dueDate}`,
      type: libraryReminderTypes.loanOverdue,
      title: t('library.items.overdue', { count }),
      body: formatTitles(loans),
      path,
      fireAt: toInstant(addDays(dueDate, 1), REMINDER_TIME),
      deliverUntil: Infinity,
    },
  ];
}

function planHoldReminder(
  { id, title, location, collectByDate }: Hold,
  today: SchoolDate,
): Reminder {
  const deadline =
    collectByDate && t('library.holds.collectBy', { date: formatDate(collectByDate) });
  return {
    id: `holdReady/${id}`,
    type: libraryReminderTypes.holdReady,
    title: t('library.items.holdReady'),
    body: joinDetails(title, location, deadline),
    path: buildPath(HOLDS_LINK),
    // A hold that a refresh finds during the night waits for the morning.
    fireAt: toInstant(today, REMINDER_TIME),
    deliverUntil: toDayInterval(collectByDate ?? today).end,
  };
}

export function planAccountReminders(
  { loans, holds }: LibraryAccount,
  calendar: LibraryCalendar,
  today: SchoolDate,
): Reminder[] {
  return [
    ...groupByDueDate(loans).flatMap(group =>
      planLoanReminders(calendar, group.dueDate, group.loans),
    ),
    ...listReadyHolds(holds, today).map(hold => planHoldReminder(hold, today)),
  ];
}
