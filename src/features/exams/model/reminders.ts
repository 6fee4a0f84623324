import { addDays, HOUR_MS, toClockTime, toInstant, toSchoolDate } from '@nextbell/contract';
import { t } from 'i18next';
import { joinDetails } from '@/shared/i18n/format';
import { buildPath } from '@/shared/navigation/link';
import type { Reminder, ReminderType } from '@/shared/schedule/reminder';
import type { Exam } from './exams';
import { formatExamOrigin, formatExamTime, formatExamTitle } from './format';

const EVENING_TIME = '20:00';

export const examEveningReminderType: ReminderType = {
  id: 'examEvening',
  titleKey: 'exams.reminders.evening',
  descriptionKey: 'exams.reminders.eveningHint',
  icon: 'moon-outline',
  tone: 'purple',
  isOnByDefault: true,
};

export const examStartReminderType: ReminderType = {
  id: 'examStart',
  titleKey: 'exams.reminders.start',
  descriptionKey: 'exams.reminders.startHint',
  icon: 'create-outline',
  tone: 'pink',
  isOnByDefault: true,
};

/** An exam without a day is announced once, on the evening before its week. */
export function planExamReminders(exam: Exam): Reminder[] {
  const previousDate = addDays(toSchoolDate(exam.start), -1);
  const details = joinDetails(exam.room, formatExamOrigin(exam));
  const fields = { title: formatExamTitle(exam), path: buildPath({ id: 'exams' }) };
  const eveningReminder = {
    ...fields,
    id: `examEvening/${exam.id}/${exam.start}`,
    type: examEveningReminderType,
    body: joinDetails(formatExamTime(exam, previousDate), details),
    fireAt: toInstant(previousDate, EVENING_TIME),
  };
  if (exam.week) return [eveningReminder];
  return [
    eveningReminder,
    {
      ...fields,
      id: `examStart/${exam.id}/${exam.start}`,
      type: examStartReminderType,
      body: joinDetails(t('exams.reminders.startsAt', { time: toClockTime(exam.start) }), details),
      fireAt: exam.start - HOUR_MS,
    },
  ];
}
