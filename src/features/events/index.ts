export { eventItemSource, eventReminderSource } from './data/eventSources';
export { eventsTopic } from './data/eventsTopic';
export { useTodayEventVenues } from './data/useTodayEventVenues';
export { eventReminderType } from './model/eventReminders';
export type { EventVenue } from './model/events';
