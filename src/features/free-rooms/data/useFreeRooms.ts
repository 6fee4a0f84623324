import {
  DAY_MS,
  MINUTE_MS,
  toSchoolDate,
  type CampusId,
  type Instant,
  type SchoolDate,
} from '@nextbell/contract';
import {
  getRoomUsageCall,
  getVenueBookingsCall,
  type RoomUsage,
  type VenueBookings,
} from '@nextbell/contract/lookups';
import { useMemo } from 'react';
import { useSchedule } from '@/features/schedule';
import { defineQuery, type Query } from '@/shared/api/query';
import { useCachedQuery, type QueryResult } from '@/shared/api/useCachedQuery';
import { getCurrentTermId } from '@/shared/schedule/calendar';
import { useFavourites } from '@/shared/sync';
import {
  areClassesSuspended,
  FAVOURITE_ROOM_KIND,
  isClassroom,
  listFreeRooms,
  type FreeRoom,
} from '../model/freeRooms';

export interface FreeRooms {
  rooms: FreeRoom[];
  /** Rooms whose timetable did not load. They are never in `rooms`. */
  uncheckedRoomCount: number;
  /** False if a listed room may have a booking that could not be read. */
  areBookingsChecked: boolean;
  areClassesSuspended: boolean;
}

function getRoomUsageQuery(termId: string, campusId: CampusId): Query<RoomUsage[]> {
  return defineQuery({
    key: `roomUsage/${termId}/${campusId}`,
    call: getRoomUsageCall,
    getInput: () => ({ termId, campusId }),
    staleTimeMs: DAY_MS,
    isEmpty: usages => usages.every(usage => !usage.slots?.length),
  });
}

function getVenueBookingsQuery(date: SchoolDate): Query<VenueBookings> {
  return defineQuery({
    key: `venueBookings/${date}`,
    call: getVenueBookingsCall,
    getInput: () => ({ date }),
    staleTimeMs: 10 * MINUTE_MS,
  });
}

/** The rooms that are free at `instant`. With `isEnabled` false, they come from stored data or not at all. */
export function useFreeRooms(
  campusId: CampusId,
  instant: Instant,
  { isEnabled = true, usesStoredData = true } = {},
): QueryResult<FreeRooms> {
  const date = toSchoolDate(instant);
  const schedule = useSchedule(getCurrentTermId(useSchedule().campusData, date));
  const usageResult = useCachedQuery(getRoomUsageQuery(schedule.termId, campusId), { isEnabled });
  const bookingResult = useCachedQuery(getVenueBookingsQuery(date), { isEnabled });
  const favouriteIds = useFavourites(FAVOURITE_ROOM_KIND).ids;
  const usages = isEnabled || usesStoredData ? usageResult.data : null;
  const { data: bookings, errorCode: bookingErrorCode } = bookingResult;

  const data = useMemo(() => {
    const isAwaitingBookings = bookings === null && bookingErrorCode === null;
    if (usages === null || isAwaitingBookings) return null;
    return {
      rooms: listFreeRooms(
        { schedule, campusId, usages, bookings: bookings?.items ?? [], favouriteIds },
        instant,
      ),
      uncheckedRoomCount: usages.filter(usage => isClassroom(usage) && usage.slots === null).length,
      areBookingsChecked: bookings?.skippedRowCount === 0 && bookingErrorCode === null,
      areClassesSuspended: areClassesSuspended(schedule, campusId, instant),
    };
  }, [schedule, campusId, instant, usages, bookings, bookingErrorCode, favouriteIds]);
  return { ...usageResult, data };
}
