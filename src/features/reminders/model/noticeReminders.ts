import { addDays, toInstant, toSchoolDate, type Instant } from '@nextbell/contract';
import { formatInterval, joinDetails } from '@/shared/i18n/format';
import { destinations } from '@/shared/navigation/destinations';
import type { DatedItem } from '@/shared/schedule/datedItem';
import type { Reminder } from '@/shared/schedule/reminder';
import type { ReminderSettings } from './settings';
import { reminderTypes } from './types';

/** A closure or an undated notice is announced at once; anything else on the evening before. */
export function planNoticeReminders(
  datedItems: DatedItem[],
  settings: ReminderSettings,
  now: Instant,
): Reminder[] {
  return datedItems.flatMap(({ id, kind, title, source, interval, originalText }) => {
    if (kind !== 'closure' && kind !== 'cut' && kind !== 'library') return [];
    if (interval && interval.end <= now) return [];
    const isImmediate = kind === 'closure' || !interval;
    const fireAt = isImmediate
      ? now
      : toInstant(addDays(toSchoolDate(interval.start), -1), settings.eveningTime);
    const deliveryDate = toSchoolDate(Math.max(fireAt, now));
    return [
      {
        id,
        type: reminderTypes[kind],
        title,
        body: joinDetails(interval && formatInterval(interval, deliveryDate), originalText, source),
        path: destinations.today.path,
        fireAt,
        deliverUntil: interval?.end ?? Infinity,
      },
    ];
  });
}
