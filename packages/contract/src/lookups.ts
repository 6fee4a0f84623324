import * as z from 'zod/mini';
import { defineCall } from './call';
import { campusIdSchema } from './campus/types';
import { sisCodeSchema } from './classes';
import { classSlotSchema, roomSchema, termIdSchema, timetableSchema } from './course';
import { intervalSchema, schoolDateSchema } from './schoolTime';

/** A teacher or a room, as the SIS lists it. */
const lookupEntrySchema = z.object({ id: sisCodeSchema, name: z.string() });
export type LookupEntry = z.infer<typeof lookupEntrySchema>;

const lookupKindSchema = z.enum(['room', 'teacher']);
export type LookupKind = z.infer<typeof lookupKindSchema>;

export const listLookupEntriesCall = defineCall({
  name: 'listLookupEntries',
  endpoint: 'shared',
  input: z.object({ termId: termIdSchema, kind: lookupKindSchema }),
  output: z.array(lookupEntrySchema),
});

export const getLookupTimetableCall = defineCall({
  name: 'getLookupTimetable',
  endpoint: 'shared',
  input: z.object({ termId: termIdSchema, kind: lookupKindSchema, id: sisCodeSchema }),
  output: timetableSchema,
});

const roomUsageSchema = z.extend(lookupEntrySchema, {
  room: roomSchema,
  capacity: z.nullable(z.int()),
  /** Null if the room's timetable did not load completely. */
  slots: z.nullable(z.array(z.omit(classSlotSchema, { campusId: true, rooms: true }))),
});
export type RoomUsage = z.infer<typeof roomUsageSchema>;

export const getRoomUsageCall = defineCall({
  name: 'getRoomUsage',
  endpoint: 'shared',
  input: z.object({ termId: termIdSchema, campusId: campusIdSchema }),
  output: z.array(roomUsageSchema),
});

const venueBookingSchema = z.extend(intervalSchema, { room: roomSchema });
export type VenueBooking = z.infer<typeof venueBookingSchema>;

const venueBookingsSchema = z.object({
  items: z.array(venueBookingSchema),
  skippedRowCount: z.int(),
});
export type VenueBookings = z.infer<typeof venueBookingsSchema>;

export const getVenueBookingsCall = defineCall({
  name: 'getVenueBookings',
  endpoint: 'shared',
  input: z.object({ date: schoolDateSchema }),
  output: venueBookingsSchema,
});
