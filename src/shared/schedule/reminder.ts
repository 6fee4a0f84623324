import type { Instant } from '@nextbell/contract';
import type { ParseKeys } from 'i18next';
import type { IconName } from '../design-system/Icon';
import type { Tone } from '../design-system/tokens';

/** A kind of reminder, with its own switch in Settings and its own Android channel. */
export interface ReminderType {
  id: string;
  titleKey: ParseKeys;
  descriptionKey: ParseKeys;
  icon: IconName;
  tone: Tone;
  isOnByDefault: boolean;
}

export interface Reminder {
  /** Stable across plans: a reminder with a given id is delivered at most once. */
  id: string;
  type: ReminderType;
  title: string;
  body: string;
  /** The destination path that a tap opens. */
  path: string;
  fireAt: Instant;
  /** If `fireAt` has passed when the reminder is first planned, it is delivered until this instant. */
  deliverUntil?: Instant;
}
