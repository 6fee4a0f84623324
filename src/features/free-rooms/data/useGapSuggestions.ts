import { MINUTE_MS, toSchoolDate, type Instant, type Interval } from '@nextbell/contract';
import { getLibraryDay, useLibraryCalendar } from '@/features/library';
import { useSchedule } from '@/features/schedule';
import { useOpenTasks } from '@/features/tasks';
import type { QueryResult } from '@/shared/api/useCachedQuery';
import type { Meeting } from '@/shared/schedule/types';
import type { Task } from '@/shared/sync';
import { listRoomsForGap, type FreeRoom } from '../model/freeRooms';
import { findTaskForGap } from '../model/gapTask';
import { useFreeRooms, type FreeRooms } from './useFreeRooms';

const MAX_ROOM_COUNT = 3;
/** Reserved for packing up and walking to the next class. */
const TRANSITION_MS = 10 * MINUTE_MS;

export interface GapProps {
  gap: Interval;
  nextMeeting: Meeting;
}

interface GapSuggestions {
  freeRoomsResult: QueryResult<FreeRooms>;
  nearestRooms: FreeRoom[];
  /** Null unless the library is known to be open at the start of the gap. */
  libraryClosesAt: Instant | null;
  task: Task | null;
  workInterval: Interval;
}

/** With `isEnabled` false, rooms come from stored data only. */
export function useGapSuggestions(
  { gap, nextMeeting }: GapProps,
  { isEnabled = true } = {},
): GapSuggestions {
  const schedule = useSchedule();
  const tasks = useOpenTasks();
  const libraryCalendar = useLibraryCalendar();
  const freeRoomsResult = useFreeRooms(nextMeeting.campusId, gap.start, { isEnabled });
  const workInterval = { start: gap.start, end: gap.end - TRANSITION_MS };
  const { openIntervals } = getLibraryDay(
    libraryCalendar,
    nextMeeting.campusId,
    toSchoolDate(gap.start),
  );
  const libraryHours = openIntervals?.find(
    ({ start, end }) => start <= gap.start && end > gap.start + TRANSITION_MS,
  );
  return {
    freeRoomsResult,
    nearestRooms: listRoomsForGap(
      schedule,
      freeRoomsResult.data?.rooms ?? [],
      gap.end,
      nextMeeting,
    ).slice(0, MAX_ROOM_COUNT),
    libraryClosesAt: libraryHours?.end ?? null,
    task: findTaskForGap(tasks, workInterval),
    workInterval,
  };
}
