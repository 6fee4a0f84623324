import { MINUTE_MS, type ClassSlot } from '@nextbell/contract';
import { areSlotsClashing, haveCommonWeeks } from '@/shared/schedule/clashes';
import { getBellTimes } from '@/shared/schedule/meetings';
import { getPeriodInterval } from '@/shared/schedule/periodInterval';
import { estimateTravelMinutes } from '@/shared/schedule/travel';
import type { Schedule } from '@/shared/schedule/types';
import type { Plan, PlannedCourse } from './plan';

/** Bell times are the same on every date. */
const REFERENCE_DATE = '2024-01-01';

interface CampusChange {
  otherCourse: PlannedCourse;
  gapMinutes: number;
  travelMinutes: number;
}

/** Infinity unless the slots follow each other on the same day, on different campuses. */
function getCampusChangeMinutes(schedule: Schedule, first: ClassSlot, second: ClassSlot): number {
  if (!first.campusId || !second.campusId || first.campusId === second.campusId) return Infinity;
  if (
    first.weekday !== second.weekday ||
    !haveCommonWeeks(first.weeks, second.weeks) ||
    areSlotsClashing(first, second)
  )
    return Infinity;
  const firstInterval = getPeriodInterval(
    getBellTimes(schedule, first.campusId),
    REFERENCE_DATE,
    first,
  );
  const secondInterval = getPeriodInterval(
    getBellTimes(schedule, second.campusId),
    REFERENCE_DATE,
    second,
  );
  return (
    Math.max(firstInterval.start - secondInterval.end, secondInterval.start - firstInterval.end) /
    MINUTE_MS
  );
}

/** A course on the other campus that is too close to `course` for the trip between them. */
export function findTightCampusChange(
  { schedule, courses }: Plan,
  course: PlannedCourse,
): CampusChange | null {
  const { campuses } = schedule.campusData;
  const travelMinutes = estimateTravelMinutes(campuses.A.position, campuses.B.position);
  for (const otherCourse of courses.filter(({ id }) => id !== course.id)) {
    const gapMinutes = Math.min(
      ...course.slots.flatMap(slot =>
        otherCourse.slots.map(otherSlot => getCampusChangeMinutes(schedule, slot, otherSlot)),
      ),
    );
    if (gapMinutes < travelMinutes) return { otherCourse, gapMinutes, travelMinutes };
  }
  return null;
}
