import { toSchoolDate, type Instant } from '@nextbell/contract';
import type { LibraryCall, Refusal } from '@nextbell/contract/librarySession';
import {
  bookRoomCall,
  cancelBookingCall,
  extendBookingCall,
  type Booking,
  type BookingRequest,
  type BookingResult,
} from '@nextbell/contract/roomBooking';
import { refreshQuietly, writeAndCacheList } from '@/features/library';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { bookingsQuery, getStudyRoomsQuery } from './queries';

async function writeBooking<Input>(
  runtime: Runtime,
  call: LibraryCall<Input, BookingResult>,
  input: NoInfer<Input>,
  start: Instant,
): Promise<Refusal> {
  const { refusal } = await writeAndCacheList(runtime, {
    call,
    input,
    listQuery: bookingsQuery,
    selectList: output => output.bookings,
  });
  // Also after a refusal, which usually means that someone else has taken the time.
  void refreshQuietly(runtime, getStudyRoomsQuery(toSchoolDate(start)));
  return refusal;
}

export function bookRoom(runtime: Runtime, request: BookingRequest): Promise<Refusal> {
  return writeBooking(runtime, bookRoomCall, request, request.start);
}

export function extendBooking(runtime: Runtime, booking: Booking, end: Instant): Promise<Refusal> {
  return writeBooking(runtime, extendBookingCall, { bookingId: booking.id, end }, booking.start);
}

export function cancelBooking(runtime: Runtime, booking: Booking): Promise<Refusal> {
  return writeBooking(runtime, cancelBookingCall, { bookingId: booking.id }, booking.start);
}
