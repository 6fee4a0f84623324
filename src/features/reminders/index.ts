export { ReminderPrompt } from './components/ReminderPrompt';
export { reminderService } from './data/reminderService';
