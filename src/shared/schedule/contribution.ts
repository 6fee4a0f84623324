import type { Interval } from '@nextbell/contract';
import type { ParseKeys } from 'i18next';
import type { Service } from '../runtime/service';
import type { DatedItem } from './datedItem';
import type { ItemSource } from './itemSource';
import type { Reminder, ReminderType } from './reminder';

/** One section of the Reminders screen, and the reminders of its types. */
export interface ReminderGroup {
  titleKey: ParseKeys;
  types: ReminderType[];
  /** May include past and switched-off reminders; the plan filters them. */
  source: ItemSource<Reminder>;
}

/** Data that exists only on this phone. Sign-out lists it and offers to export it. */
export interface LocalData {
  /** Translated, with the count, e.g. "3 photos". */
  label: string;
  /** The property name of `value` in the exported JSON. */
  key: string;
  value: unknown;
  /** Files to export with it. */
  mediaIds?: string[];
}

/** What a feature adds to the lists and tasks that span all features. */
export interface Contribution {
  datedItems?: ItemSource<DatedItem>;
  reminders?: ReminderGroup;
  /** Times during which class reminders are paused. */
  reminderPauses?: ItemSource<Interval>;
  localData?: ItemSource<LocalData>;
  service?: Service;
}
