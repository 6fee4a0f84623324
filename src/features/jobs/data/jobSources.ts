import { createKeywordAlertSource, defineSavedPostSource } from '@/features/boards';
import { joinDetails } from '@/shared/i18n/format';
import type { ReminderType } from '@/shared/schedule/reminder';
import { getJobLink, listJobItems, planJobReminders } from '../model/jobReminders';
import { jobsTopic } from './jobsTopic';

export const jobAlertType: ReminderType = {
  id: 'jobKeyword',
  titleKey: 'jobs.alert.title',
  descriptionKey: 'jobs.alert.description',
  icon: 'pricetag-outline',
  tone: 'orange',
  isOnByDefault: true,
};

export const jobAlertSource = createKeywordAlertSource(jobsTopic, {
  type: jobAlertType,
  getText: job => joinDetails(job.title, job.employer),
  getLink: getJobLink,
});
export const jobReminderSource = defineSavedPostSource(jobsTopic, planJobReminders);
export const jobItemSource = defineSavedPostSource(jobsTopic, listJobItems);
