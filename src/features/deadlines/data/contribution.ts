import { addDays, toInstant, toSchoolDate } from '@nextbell/contract';
import { t } from 'i18next';
import { noticeItemSource } from '@/features/notices';
import { joinDetails } from '@/shared/i18n/format';
import { buildPath } from '@/shared/navigation/link';
import type { Contribution } from '@/shared/schedule/contribution';
import type { DatedItem } from '@/shared/schedule/datedItem';
import type { Reminder, ReminderType } from '@/shared/schedule/reminder';

const EVENING_TIME = '20:00';

const deadlineReminderType: ReminderType = {
  id: 'deadline',
  titleKey: 'deadlines.reminder.title',
  descriptionKey: 'deadlines.reminder.hint',
  icon: 'flag-outline',
  tone: 'orange',
  isOnByDefault: true,
};

/** For the school calendar's deadlines. Tasks, exams, loans and the like plan their own reminders. */
export function planDeadlineReminders({
  id,
  kind,
  title,
  source,
  interval,
}: DatedItem): Reminder[] {
  if (kind !== 'deadline' || !interval) return [];
  const lastDate = toSchoolDate(interval.end - 1);
  return [
    {
      id: `deadline/${id}`,
      type: deadlineReminderType,
      title,
      body: joinDetails(t('deadlines.reminder.lastDay'), source),
      path: buildPath({ id: 'deadlines' }),
      fireAt: toInstant(addDays(lastDate, -1), EVENING_TIME),
    },
  ];
}

export const deadlineContribution: Contribution = {
  reminders: {
    titleKey: 'deadlines.title',
    types: [deadlineReminderType],
    source: {
      listRecords: schedule => noticeItemSource.listRecords(schedule),
      listItems: (records, schedule, today) =>
        noticeItemSource.listItems(records, schedule, today).flatMap(planDeadlineReminders),
    },
  },
};
