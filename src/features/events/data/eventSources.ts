import { defineSavedPostSource } from '@/features/boards';
import { listEventItems, planEventReminders } from '../model/eventReminders';
import { eventsTopic } from './eventsTopic';

export const eventReminderSource = defineSavedPostSource(eventsTopic, planEventReminders);
export const eventItemSource = defineSavedPostSource(eventsTopic, listEventItems);
