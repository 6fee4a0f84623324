export { jobAlertSource, jobAlertType, jobItemSource, jobReminderSource } from './data/jobSources';
export { jobsTopic } from './data/jobsTopic';
export { jobReminderType } from './model/jobReminders';
