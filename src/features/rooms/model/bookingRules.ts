import {
  addDays,
  areOverlapping,
  countDaysBetween,
  HOUR_MS,
  listDates,
  MINUTE_MS,
  toSchoolDate,
  type Instant,
  type Interval,
  type SchoolDate,
} from '@nextbell/contract';
import type { BookingRules } from '@nextbell/contract/campus/library';
import { BOOKING_STEP_MS, type Booking, type StudyRoom } from '@nextbell/contract/roomBooking';
import { getLibraryDay, type LibraryCalendar } from '@/features/library';
import { listFreeIntervals } from '@/shared/schedule/clashes';
import { listSteps, roundDownToStep, roundUpToStep } from './selection';

export type Violation =
  | 'groupTooSmall'
  | 'tooShort'
  | 'tooLong'
  | 'inThePast'
  | 'tooFarAhead'
  | 'outsideHours'
  | 'ownBooking'
  | 'taken';

/** One room on one date, with everything that limits a booking of it. */
export interface RoomDay {
  room: StudyRoom;
  rules: BookingRules;
  bookableHours: Interval[];
  ownBookings: Booking[];
  now: Instant;
}

/** The library's hours less the closing margin, within the booking system's own `roomHours`. */
export function listBookableHours(
  calendar: LibraryCalendar,
  date: SchoolDate,
  roomHours: Interval | null,
): Interval[] {
  const { campusId, closingMarginMinutes } = calendar.campusData.library.bookingRules;
  const { openIntervals } = getLibraryDay(calendar, campusId, date);
  const libraryHours = openIntervals?.map(({ start, end }) => ({
    start,
    end: end - closingMarginMinutes * MINUTE_MS,
  }));
  return (libraryHours ?? (roomHours ? [roomHours] : []))
    .map(({ start, end }) => ({
      start: roundUpToStep(Math.max(start, roomHours?.start ?? start)),
      end: roundDownToStep(Math.min(end, roomHours?.end ?? end)),
    }))
    .filter(({ start, end }) => start < end);
}

export function buildRoomDay(
  calendar: LibraryCalendar,
  date: SchoolDate,
  fields: Pick<RoomDay, 'room' | 'ownBookings' | 'now'>,
): RoomDay {
  return {
    ...fields,
    rules: calendar.campusData.library.bookingRules,
    bookableHours: listBookableHours(calendar, date, fields.room.hours),
  };
}

function findConflict(day: RoomDay, interval: Interval): Violation | null {
  const overlapsInterval = (other: Interval): boolean => areOverlapping(other, interval);
  if (!day.bookableHours.some(({ start, end }) => start <= interval.start && interval.end <= end)) {
    return 'outsideHours';
  }
  if (day.ownBookings.some(overlapsInterval)) return 'ownBooking';
  return day.room.busyIntervals.some(overlapsInterval) ? 'taken' : null;
}

/** The first of the library's rules that the booking would break. */
export function findViolation(
  day: RoomDay,
  interval: Interval,
  groupSize: number,
): Violation | null {
  const { rules, now } = day;
  const hours = (interval.end - interval.start) / HOUR_MS;
  const daysAhead = countDaysBetween(toSchoolDate(now), toSchoolDate(interval.start));
  if (interval.start < now) return 'inThePast';
  if (daysAhead > rules.maxDaysAhead) return 'tooFarAhead';
  if (hours < rules.minHours) return 'tooShort';
  if (hours > rules.maxHours) return 'tooLong';
  if (groupSize < rules.minGroupSize) return 'groupTooSmall';
  return findConflict(day, interval);
}

/** The gaps that are long enough to book. */
export function listAvailableIntervals(day: RoomDay): Interval[] {
  const elapsed = { start: 0, end: roundUpToStep(day.now) };
  const busyIntervals = [elapsed, ...day.room.busyIntervals, ...day.ownBookings];
  return day.bookableHours
    .flatMap(hours => listFreeIntervals(hours, busyIntervals))
    .map(({ start, end }) => ({ start: roundUpToStep(start), end: roundDownToStep(end) }))
    .filter(({ start, end }) => end - start >= day.rules.minHours * HOUR_MS);
}

/** The rule that prevents extending `booking` until `end`, which defaults to one step later. */
export function findExtensionViolation(
  day: RoomDay,
  booking: Booking,
  end = roundDownToStep(booking.end) + BOOKING_STEP_MS,
): Violation | null {
  if (end - booking.start > day.rules.maxHours * HOUR_MS) return 'tooLong';
  return findConflict(day, { start: booking.end, end });
}

/** The later end times that `booking` can have, in order. */
export function listExtensionEnds(day: RoomDay, booking: Booking): Instant[] {
  return listSteps({
    start: booking.start,
    end: booking.start + day.rules.maxHours * HOUR_MS,
  }).filter(end => end > booking.end && !findExtensionViolation(day, booking, end));
}

/** Today, unless the library's hours leave no time to book today and do on a later date. */
export function findFirstBookableDate(calendar: LibraryCalendar, now: Instant): SchoolDate {
  const { minHours, maxDaysAhead } = calendar.campusData.library.bookingRules;
  const today = toSchoolDate(now);
  const earliestEnd = roundUpToStep(now) + minHours * HOUR_MS;
  const firstDate = listDates({ startDate: today, endDate: addDays(today, maxDaysAhead) }).find(
    date => listBookableHours(calendar, date, null).some(({ end }) => end >= earliestEnd),
  );
  return firstDate ?? today;
}
