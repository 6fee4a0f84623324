export { ReminderPrompt } from './components/ReminderPrompt';
export { reminderService } from './data/reminderService';
export { requestNotificationPermission } from './data/syncReminders';
