import {
  isInInterval,
  MINUTE_MS,
  toSchoolDate,
  type CampusId,
  type ClassSlot,
  type Instant,
  type Interval,
  type Room,
  type SchoolDate,
} from '@nextbell/contract';
import type { RoomUsage, VenueBooking } from '@nextbell/contract/lookups';
import { groupBy, uniqBy } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { sortBy } from '@/shared/collections';
import { memoizeShallow } from '@/shared/runtime/memoizeShallow';
import { getTimetableWeekday, getWeekNumber } from '@/shared/schedule/calendar';
import { getPeriodInterval } from '@/shared/schedule/periodInterval';
import { estimateWalkBetweenVenues, type Venue } from '@/shared/schedule/travel';
import type { Schedule } from '@/shared/schedule/types';

export const FAVOURITE_ROOM_KIND = 'room';
/** Excludes rooms that are empty only for the break between two classes. */
const MIN_FREE_MS = 15 * MINUTE_MS;
const SPORTS_VENUE_PATTERN = /[場池]|訓練/;

interface RoomDay {
  /** The SIS's id of the room. */
  id: string;
  favouriteId: string;
  campusId: CampusId;
  room: Room;
  capacity: number | null;
  /** The day's classes and bookings. */
  busyIntervals: Interval[];
}

export interface FreeRoom extends RoomDay {
  /** Null if the room is free for the rest of the day. */
  freeUntil: Instant | null;
  isFavourite: boolean;
}

interface RoomSources {
  schedule: Schedule;
  campusId: CampusId;
  usages: RoomUsage[];
  bookings: VenueBooking[];
}

interface FreeRoomSources extends RoomSources {
  favouriteIds: string[];
}

export function isClassroom({ room, name }: RoomUsage): boolean {
  return room.buildingCode !== null && !SPORTS_VENUE_PATTERN.test(name);
}

/** Returns a function that lists a room's classes on `date`. */
function createClassReader(
  { schedule, campusId }: RoomSources,
  date: SchoolDate,
): (usage: RoomUsage) => Interval[] {
  const { calendar, campuses } = schedule.campusData;
  const week = getWeekNumber(schedule.term, date);
  if (week === null) return () => [];
  const weekday = getTimetableWeekday(calendar, date);
  const otherParity = week % 2 === 1 ? 'even' : 'odd';
  const getClassInterval = memoize(
    (slot: Pick<ClassSlot, 'periodStart' | 'periodEnd'>): Interval => {
      // A room timetable does not say which program's bells apply, so both are covered.
      const day = getPeriodInterval(campuses[campusId].bellTimes, date, slot);
      const evening = getPeriodInterval(campuses[campusId].eveningProgramBellTimes, date, slot);
      return { start: Math.min(day.start, evening.start), end: Math.max(day.end, evening.end) };
    },
    { getCacheKey: slot => `${slot.periodStart}-${slot.periodEnd}` },
  );
  return usage =>
    (usage.slots ?? [])
      .filter(slot => slot.weekday === weekday && slot.weeks !== otherParity)
      .map(slot => getClassInterval(slot));
}

/** The classrooms whose timetable is known, with their classes and bookings on `date`. */
const listRoomDays = memoizeShallow((sources: RoomSources, date: SchoolDate): RoomDay[] => {
  const { campusId, usages, bookings } = sources;
  const listClassIntervals = createClassReader(sources, date);
  const classrooms = uniqBy(usages.filter(isClassroom), usage => usage.room.label);
  // The SIS can list one room under several ids.
  const usagesByLabel = groupBy(usages, usage => usage.room.label);

  return classrooms.flatMap(({ id, room, capacity }): RoomDay[] => {
    const roomUsages = usagesByLabel[room.label] ?? [];
    if (roomUsages.some(usage => usage.slots === null)) return [];
    const busyIntervals = [
      ...roomUsages.flatMap(listClassIntervals),
      ...bookings.filter(
        booking =>
          booking.room.label === room.label && (booking.room.campusId ?? campusId) === campusId,
      ),
    ];
    return [
      { id, favouriteId: `${campusId}/${room.label}`, campusId, room, capacity, busyIntervals },
    ];
  });
});

/** The rooms that are known to be free at `instant`: favourites first, then those free for longest. */
export function listFreeRooms(
  { favouriteIds, ...sources }: FreeRoomSources,
  instant: Instant,
): FreeRoom[] {
  const freeRooms = listRoomDays(sources, toSchoolDate(instant)).flatMap((day): FreeRoom[] => {
    const nextStart = Math.min(
      ...day.busyIntervals.filter(({ end }) => end > instant).map(({ start }) => start),
    );
    if (nextStart - instant < MIN_FREE_MS) return [];
    const freeUntil = nextStart === Infinity ? null : nextStart;
    return [{ ...day, freeUntil, isFavourite: favouriteIds.includes(day.favouriteId) }];
  });
  const longestFirst = sortBy(
    freeRooms,
    ({ freeUntil }) => -(freeUntil ?? Number.MAX_SAFE_INTEGER),
  );
  return sortBy(longestFirst, ({ isFavourite }) => Number(!isFavourite));
}

/** True on holidays, outside the term and during a closure, when buildings may be locked. */
export function areClassesSuspended(
  { campusData, term, closures }: Schedule,
  campusId: CampusId,
  instant: Instant,
): boolean {
  const date = toSchoolDate(instant);
  return (
    getWeekNumber(term, date) === null ||
    getTimetableWeekday(campusData.calendar, date) === null ||
    closures.some(closure => closure.campusId === campusId && isInInterval(instant, closure))
  );
}

/** The `freeRooms` that stay free until `gapEnd`, nearest to `nextVenue` first. */
export function listRoomsForGap(
  schedule: Schedule,
  freeRooms: FreeRoom[],
  gapEnd: Instant,
  nextVenue: Venue,
): FreeRoom[] {
  return sortBy(
    freeRooms.filter(({ freeUntil }) => freeUntil === null || freeUntil >= gapEnd),
    ({ campusId, room }) =>
      estimateWalkBetweenVenues(schedule.campusData, { campusId, rooms: [room] }, nextVenue) ??
      Number.MAX_SAFE_INTEGER,
  );
}
