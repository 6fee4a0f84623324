import { isDeepStrictEqual } from 'node:util';
import { PERIOD_COUNT, type CampusId, type ClassSlot, type Room } from '@nextbell/contract';
import { findCampusId, parseRoom } from '@nextbell/contract/campus/room';
import type { MeetingEntry } from './meetingCell';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

function collectRooms(entries: MeetingEntry[], defaultCampusId: CampusId | null): Room[] {
  const roomTexts = new Set(entries.flatMap(entry => entry.room.split(/ ?, ?/)));
  return [...roomTexts].flatMap(text => parseRoom(text, defaultCampusId) ?? []);
}

/** Joins consecutive periods in the same rooms. All `entries` are on `weekday` of one week. */
function buildDaySlots(
  entries: MeetingEntry[],
  weekday: number,
  defaultCampusId: CampusId | null,
): ClassSlot[] {
  const slots: ClassSlot[] = [];
  for (let period = 1; period <= PERIOD_COUNT; period++) {
    const periodEntries = entries.filter(entry => entry.periods.includes(period));
    const [firstEntry] = periodEntries;
    if (!firstEntry) continue;

    const rooms = collectRooms(periodEntries, defaultCampusId);
    const previous = slots.at(-1);
    if (previous?.periodEnd === period - 1 && isDeepStrictEqual(previous.rooms, rooms)) {
      previous.periodEnd = period;
    } else {
      const campusId = rooms[0]?.campusId ?? findCampusId(firstEntry.room) ?? defaultCampusId;
      slots.push({
        weekday,
        periodStart: period,
        periodEnd: period,
        weeks: 'every',
        campusId,
        rooms,
      });
    }
  }
  return slots;
}

function containsSlot(slots: ClassSlot[], slot: ClassSlot): boolean {
  return slots.some(other => isDeepStrictEqual(other, slot));
}

/**
 * Converts per-teacher entries to the slots that a student attends: co-teachers and parallel rooms
 * become one slot, and teachers who alternate odd and even weeks become one weekly slot.
 */
export function buildSlots(entries: MeetingEntry[], defaultCampusId: CampusId | null): ClassSlot[] {
  return WEEKDAYS.flatMap(weekday => {
    const dayEntries = entries.filter(entry => entry.weekday === weekday);
    if (dayEntries.length === 0) return [];
    const oddEntries = dayEntries.filter(entry => entry.weeks !== 'even');
    const evenEntries = dayEntries.filter(entry => entry.weeks !== 'odd');
    const oddSlots = buildDaySlots(oddEntries, weekday, defaultCampusId);
    const evenSlots = buildDaySlots(evenEntries, weekday, defaultCampusId);
    return [
      ...oddSlots.map((slot): ClassSlot =>
        containsSlot(evenSlots, slot) ? slot : { ...slot, weeks: 'odd' },
      ),
      ...evenSlots
        .filter(slot => !containsSlot(oddSlots, slot))
        .map((slot): ClassSlot => ({ ...slot, weeks: 'even' })),
    ];
  });
}
