import type { Interval } from '@nextbell/contract';
import type { Weather } from '@nextbell/contract/weather';
import type { Commute } from '@/features/commute';
import type { DatedItem } from '@/shared/schedule/datedItem';
import type { Reminder } from '@/shared/schedule/reminder';
import type { Schedule } from '@/shared/schedule/types';

export interface PlanData {
  schedule: Schedule;
  mutedCourseIds: string[];
  commute: Commute;
  forecasts: Weather['forecasts'];
  datedItems: DatedItem[];
  featureReminders: readonly Reminder[];
  /** Times during which class reminders are paused. */
  pauses: readonly Interval[];
}
