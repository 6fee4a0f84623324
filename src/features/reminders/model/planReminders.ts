import { addDays, listDates, toSchoolDate, type Instant } from '@nextbell/contract';
import { sortBy } from '@/shared/collections';
import { findNextMeeting } from '@/shared/schedule/meetings';
import type { Reminder } from '@/shared/schedule/reminder';
import { planClassReminders, planLeaveHomeReminder, planRainGearReminder } from './classReminders';
import { planNoticeReminders } from './noticeReminders';
import type { PlanData } from './planData';
import { isTypeEnabled, type ReminderSettings } from './settings';
import { planSummaryReminders } from './summaryReminders';

/** Counted from the next class, so that a vacation does not use it up. */
const HORIZON_DAYS = 42;

/** Every reminder that is still due at `now`, soonest first. */
export function planReminders(
  data: PlanData,
  settings: ReminderSettings,
  now: Instant,
): Reminder[] {
  const today = toSchoolDate(now);
  const endDate = addDays(findNextMeeting(data.schedule, now)?.date ?? today, HORIZON_DAYS);
  const reminders = [
    ...data.featureReminders,
    ...planNoticeReminders(data.datedItems, settings, now),
    ...listDates({ startDate: today, endDate }).flatMap(date => [
      ...planClassReminders(data, settings, date),
      ...planLeaveHomeReminder(data, date),
      ...planRainGearReminder(data, date),
      ...planSummaryReminders(data, settings, date),
    ]),
  ];
  const dueReminders = reminders.filter(
    ({ type, fireAt, deliverUntil = fireAt }) =>
      isTypeEnabled(settings, type) && deliverUntil > now,
  );
  return sortBy(dueReminders, reminder => reminder.fireAt);
}
