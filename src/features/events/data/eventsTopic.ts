import { listEventsCall } from '@nextbell/contract/boards';
import { defineTopic } from '@/features/boards';

export const eventsTopic = defineTopic('events', listEventsCall, { hasReminders: true });
