import { toClockTime, toSchoolDate, type Instant } from '@nextbell/contract';
import type { Booking, BookingRequest, BookingResult } from '@nextbell/contract/roomBooking';
import * as z from 'zod/mini';
import { requireSetting } from '../settings';
import { confirmWrite } from './confirmWrite';
import { mutationResultSchema, sendOperation } from './graphql';
import type { LibrarySession } from './session';
import { equipmentSchema, parsePeriod, periodSchema, queryRows, toVendorDate } from './studyRooms';

/** A constant that the vendor's own site sends. It does not identify the reader. */
const VENDOR_USER_ID = 100;

const bookingRowSchema = z.object({
  equipment: equipmentSchema,
  equipmentCirContent: z.extend(periodSchema, { id: z.int() }),
});

function toVendorTime(instant: Instant): string {
  return `${toVendorDate(toSchoolDate(instant))} ${toClockTime(instant)}`;
}

async function fetchBookingsByStatus(
  session: LibrarySession,
  status: 'Reserve' | 'Borrow',
): Promise<Booking[]> {
  const query = {
    name: 'getEquipmentByReader',
    variables: { status },
    selection: 'equipment { id name } equipmentCirContent { id startDate endDate }',
  };
  const rows = await queryRows(session, query, bookingRowSchema);
  return rows.map(({ equipment, equipmentCirContent }) => ({
    ...parsePeriod(equipmentCirContent),
    id: equipmentCirContent.id,
    roomId: equipment.id,
    roomName: equipment.name,
    isCheckedIn: status === 'Borrow',
  }));
}

/** Sequential, because the expiry check of one failed query replaces the shared session cookie. */
export async function fetchBookings(session: LibrarySession): Promise<Booking[]> {
  const inUse = await fetchBookingsByStatus(session, 'Borrow');
  const reserved = await fetchBookingsByStatus(session, 'Reserve');
  return [...inUse, ...reserved].sort((first, second) => first.start - second.start);
}

async function mutateBookings(
  session: LibrarySession,
  name: string,
  variables: Record<string, string | number>,
  isApplied: (bookings: Booking[]) => boolean,
): Promise<BookingResult> {
  async function sendMutation(): Promise<string> {
    const { success, message } = await sendOperation(session, {
      type: 'mutation',
      name,
      variables,
      selection: 'success message',
      schema: mutationResultSchema,
    });
    return success ? '' : (message ?? '');
  }

  const { state: bookings, refusal } = await confirmWrite({
    readState: () => fetchBookings(session),
    isApplied,
    prepare: () => sendMutation,
  });
  return { bookings, refusal };
}

export function bookRoom(
  session: LibrarySession,
  { roomId, groupId, start, end }: BookingRequest,
): Promise<BookingResult> {
  const variables = {
    starttime: toVendorTime(start),
    endtime: toVendorTime(end),
    equipId: roomId,
    groupId,
    muserid: VENDOR_USER_ID,
  };
  return mutateBookings(session, 'reserveEquipmentCir', variables, bookings =>
    bookings.some(
      booking => booking.roomId === roomId && booking.start === start && booking.end === end,
    ),
  );
}

/** The operation is unknown: its name is a setting, and its arguments are assumed. */
export function extendBooking(
  session: LibrarySession,
  { bookingId, end }: { bookingId: number; end: Instant },
): Promise<BookingResult> {
  const name = requireSetting(session.settings, 'BOOKING_EXTEND_OPERATION');
  return mutateBookings(session, name, { eccId: bookingId, endtime: toVendorTime(end) }, bookings =>
    bookings.some(booking => booking.id === bookingId && booking.end >= end),
  );
}

export function cancelBooking(session: LibrarySession, bookingId: number): Promise<BookingResult> {
  return mutateBookings(session, 'cancelEquipmentCir', { eccId: bookingId, eccIds: '' }, bookings =>
    bookings.every(booking => booking.id !== bookingId),
  );
}
