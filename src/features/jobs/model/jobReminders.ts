import { addDays, toInstant, toSchoolDate } from '@nextbell/contract';
import type { Job } from '@nextbell/contract/boards';
import { t } from 'i18next';
import { createDeadlineItem, createDeadlineReminder, type PostDeadline } from '@/features/boards';
import type { DestinationLink } from '@/shared/navigation/link';
import type { DatedItem } from '@/shared/schedule/datedItem';
import type { Reminder, ReminderType } from '@/shared/schedule/reminder';

const REMINDER_LEAD_DAYS = [3, 1];
const REMINDER_TIME = '20:00';

export const jobReminderType: ReminderType = {
  id: 'job',
  titleKey: 'jobs.reminder.title',
  descriptionKey: 'jobs.reminder.description',
  icon: 'briefcase-outline',
  tone: 'yellow',
  isOnByDefault: true,
};

export function getJobLink({ id }: Job): DestinationLink {
  return { id: 'job', params: { id } };
}

function findApplicationDeadline(job: Job): PostDeadline | null {
  if (job.deadline === null) return null;
  return {
    post: job,
    dueAt: job.deadline,
    label: t('jobs.deadline'),
    type: jobReminderType,
    link: getJobLink(job),
  };
}

export function planJobReminders(job: Job): Reminder[] {
  const deadline = findApplicationDeadline(job);
  if (!deadline) return [];
  const dueDate = toSchoolDate(deadline.dueAt);
  return REMINDER_LEAD_DAYS.map(leadDays =>
    createDeadlineReminder(deadline, toInstant(addDays(dueDate, -leadDays), REMINDER_TIME)),
  );
}

export function listJobItems(job: Job): DatedItem[] {
  const deadline = findApplicationDeadline(job);
  return deadline ? [createDeadlineItem(deadline, 'job')] : [];
}
