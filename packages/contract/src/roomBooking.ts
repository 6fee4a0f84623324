import * as z from 'zod/mini';
import { defineLibraryCall, refusalSchema } from './librarySession';
import { instantSchema, intervalSchema, MINUTE_MS, schoolDateSchema } from './schoolTime';

/** Bookings start and end on this grid. */
export const BOOKING_STEP_MS = 30 * MINUTE_MS;

const gridInstantSchema = instantSchema.check(z.multipleOf(BOOKING_STEP_MS));

const studyRoomSchema = z.object({
  id: z.int(),
  groupId: z.int(),
  name: z.string(),
  /** False for a room that is booked at the desk. */
  isBookable: z.boolean(),
  /** The booking system's own hours for the date, if it states them. */
  hours: z.nullable(intervalSchema),
  busyIntervals: z.array(intervalSchema),
});
export type StudyRoom = z.infer<typeof studyRoomSchema>;

const bookingSchema = z.extend(intervalSchema, {
  id: z.int(),
  roomId: z.int(),
  roomName: z.string(),
  isCheckedIn: z.boolean(),
});
export type Booking = z.infer<typeof bookingSchema>;

const bookingRequestSchema = z
  .object({ roomId: z.int(), groupId: z.int(), start: gridInstantSchema, end: gridInstantSchema })
  .check(z.refine(({ start, end }) => start < end));
export type BookingRequest = z.infer<typeof bookingRequestSchema>;

const bookingResultSchema = z.object({ bookings: z.array(bookingSchema), refusal: refusalSchema });
export type BookingResult = z.infer<typeof bookingResultSchema>;

export const listStudyRoomsCall = defineLibraryCall({
  name: 'listStudyRooms',
  system: 'booking',
  input: z.object({ date: schoolDateSchema }),
  output: z.array(studyRoomSchema),
});

export const listBookingsCall = defineLibraryCall({
  name: 'listBookings',
  system: 'booking',
  input: z.object({}),
  output: z.array(bookingSchema),
});

export const bookRoomCall = defineLibraryCall({
  name: 'bookRoom',
  system: 'booking',
  isWrite: true,
  input: bookingRequestSchema,
  output: bookingResultSchema,
});

export const extendBookingCall = defineLibraryCall({
  name: 'extendBooking',
  system: 'booking',
  isWrite: true,
  input: z.object({ bookingId: z.int(), end: gridInstantSchema }),
  output: bookingResultSchema,
});

export const cancelBookingCall = defineLibraryCall({
  name: 'cancelBooking',
  system: 'booking',
  isWrite: true,
  input: z.object({ bookingId: z.int() }),
  output: bookingResultSchema,
});
