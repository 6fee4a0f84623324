import { HOUR_MS } from '@nextbell/contract';
import { refreshQuietly } from '@/features/library';
import type { Runtime } from '@/shared/runtime/createRuntime';
import type { Contribution } from '@/shared/schedule/contribution';
import { defineItemSource } from '@/shared/schedule/itemSource';
import { bookingReminderTypes, planBookingReminders, toDatedItem } from '../model/bookingReminders';
import { bookingsQuery } from './queries';

const SOURCE_RECORDS = { bookings: bookingsQuery.record };

/** Runs only while a booking is ahead, to notice that it was changed or cancelled elsewhere. */
async function refreshBookings(runtime: Runtime): Promise<void> {
  const bookings = await runtime.records.load(bookingsQuery.record);
  if (bookings?.some(({ end }) => end > runtime.device.clock.getNow())) {
    await refreshQuietly(runtime, bookingsQuery, HOUR_MS);
  }
}

export const roomsContribution: Contribution = {
  service: { refresh: refreshBookings },
  datedItems: defineItemSource(
    () => SOURCE_RECORDS,
    ({ bookings }) => (bookings ?? []).map(toDatedItem),
  ),
  reminders: {
    titleKey: 'rooms.reminders.title',
    types: Object.values(bookingReminderTypes),
    source: defineItemSource(
      () => SOURCE_RECORDS,
      ({ bookings }, { campusData }) =>
        (bookings ?? []).flatMap(booking =>
          planBookingReminders(booking, campusData.library.bookingRules),
        ),
    ),
  },
};
