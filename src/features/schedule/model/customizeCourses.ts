import type { BellTimes, CampusId, ClassSlot, Room } from '@nextbell/contract';
import { parseRoom } from '@nextbell/contract/campus/room';
import type { CourseOverride, OwnEntry } from '@/shared/schedule/customizations';
import type { ScheduledCourse, ScheduledSlot } from '@/shared/schedule/types';

/** Identifies a slot within its course. Stored room corrections refer to it. */
export function getSlotKey({ weekday, periodStart, weeks }: ClassSlot): string {
  return `${weekday}/${periodStart}/${weeks}`;
}

export function applyOverride(
  course: ScheduledCourse,
  override: CourseOverride | undefined,
): ScheduledCourse {
  if (!override) return course;
  const slots = course.slots.map((slot): ScheduledSlot => {
    const room = override.roomBySlotKey?.[getSlotKey(slot)];
    if (!room) return slot;
    const campusId = room.campusId ?? slot.campusId;
    return { ...slot, rooms: [room], campusId, listedRooms: slot.rooms };
  });
  return { ...course, slots, tone: override.tone ?? course.tone, isHidden: override.isHidden };
}

/** A campus room if `place` names one, else the text as it was typed. */
function parsePlace(place: string, homeCampusId: CampusId): Room[] {
  if (place === '') return [];
  const room = parseRoom(place, homeCampusId);
  if (room?.buildingCode && /^[A-Z][Bb]?\d{2}/.test(room.label)) return [room];
  return [{ label: place, campusId: null, buildingCode: null, floor: null }];
}

/** The periods that the entry overlaps, or the adjacent one if it lies outside all of them. */
function findPeriodRange(
  { startTime, endTime }: OwnEntry,
  bellTimes: BellTimes,
): Pick<ClassSlot, 'periodStart' | 'periodEnd'> {
  const endedCount = bellTimes.filter(([, periodEnd]) => periodEnd <= startTime).length;
  const startedCount = bellTimes.filter(([periodStart]) => periodStart < endTime).length;
  const periodStart = Math.min(endedCount + 1, bellTimes.length);
  return { periodStart, periodEnd: Math.max(periodStart, startedCount) };
}

export function toOwnEntryCourse(
  entry: OwnEntry,
  termId: string,
  homeCampusId: CampusId,
  bellTimes: BellTimes,
): ScheduledCourse {
  const rooms = parsePlace(entry.place, homeCampusId);
  return {
    id: entry.id,
    termId,
    code: '',
    name: entry.name,
    nameEn: null,
    className: '',
    sectionCode: '',
    credits: 0,
    category: 'elective',
    teachers: [],
    tone: entry.tone,
    isOwnEntry: true,
    ignoresSchoolCalendar: !entry.followsSchoolCalendar,
    slots: entry.weekdays.map(weekday => ({
      weekday,
      ...findPeriodRange(entry, bellTimes),
      weeks: entry.weeks,
      campusId: rooms[0]?.campusId ?? null,
      rooms,
      times: [entry.startTime, entry.endTime],
    })),
  };
}
