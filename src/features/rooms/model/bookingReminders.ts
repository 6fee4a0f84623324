import { MINUTE_MS, toClockTime, type Interval } from '@nextbell/contract';
import type { BookingRules } from '@nextbell/contract/campus/library';
import type { Booking } from '@nextbell/contract/roomBooking';
import { t } from 'i18next';
import { buildPath } from '@/shared/navigation/link';
import type { DatedItem } from '@/shared/schedule/datedItem';
import type { Reminder, ReminderType } from '@/shared/schedule/reminder';

const START_LEAD_MS = 15 * MINUTE_MS;
const END_LEAD_MS = 10 * MINUTE_MS;

export const bookingReminderTypes = {
  bookingStart: {
    id: 'bookingStart',
    titleKey: 'rooms.reminders.start',
    descriptionKey: 'rooms.reminders.startHint',
    icon: 'people-outline',
    tone: 'teal',
    isOnByDefault: true,
  },
  bookingEnd: {
    id: 'bookingEnd',
    titleKey: 'rooms.reminders.end',
    descriptionKey: 'rooms.reminders.endHint',
    icon: 'hourglass-outline',
    tone: 'orange',
    isOnByDefault: true,
  },
} satisfies Record<string, ReminderType>;

export function formatCheckInDeadline({ start }: Interval, rules: BookingRules): string {
  return t('rooms.checkInBy', { time: toClockTime(start + rules.checkInMinutes * MINUTE_MS) });
}

export function planBookingReminders(booking: Booking, rules: BookingRules): Reminder[] {
  const { id, roomName, start, end } = booking;
  const path = buildPath({ id: 'rooms' });
  return [
    {
      id: `bookingStart/${id}`,
      type: bookingReminderTypes.bookingStart,
      title: t('rooms.reminders.startsAt', { roomName, time: toClockTime(start) }),
      body: formatCheckInDeadline(booking, rules),
      path,
      fireAt: start - START_LEAD_MS,
    },
    {
      // Includes `end`, so that an extended booking is announced again.
      id: `bookingEnd/${id}/${end}`,
      type: bookingReminderTypes.bookingEnd,
      title: t('rooms.reminders.endsAt', { roomName, time: toClockTime(end) }),
      body: t('rooms.reminders.extendHint'),
      path,
      fireAt: end - END_LEAD_MS,
    },
  ];
}

export function toDatedItem({ id, roomName, start, end }: Booking): DatedItem {
  return {
    id: `booking/${id}`,
    kind: 'booking',
    title: t('rooms.booking'),
    source: roomName,
    translatableField: 'source',
    interval: { start, end },
    leadDays: 1,
    link: { id: 'rooms' },
    icon: 'people-outline',
    tone: 'teal',
  };
}
