import { MINUTE_MS, type SchoolDate } from '@nextbell/contract';
import {
  listBookingsCall,
  listStudyRoomsCall,
  type StudyRoom,
} from '@nextbell/contract/roomBooking';
import { defineLibraryQuery } from '@/features/library';
import type { Query } from '@/shared/api/query';

export const bookingsQuery = defineLibraryQuery({
  key: 'bookings',
  call: listBookingsCall,
  input: {},
  staleTimeMs: MINUTE_MS,
});

export function getStudyRoomsQuery(date: SchoolDate): Query<StudyRoom[]> {
  return defineLibraryQuery({
    key: `studyRooms/${date}`,
    call: listStudyRoomsCall,
    input: { date },
    staleTimeMs: MINUTE_MS,
  });
}
