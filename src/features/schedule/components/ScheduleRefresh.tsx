import type { ReactNode } from 'react';
import { campusStatusQuery } from '@/features/campus-status';
import { useCachedQuery } from '@/shared/api/useCachedQuery';
import { useIsScreenOpening } from '@/shared/runtime/ScreenOpening';
import type { Schedule } from '@/shared/schedule/types';
import { academicCalendarQuery, getTimetableQuery, profileQuery } from '../data/queries';
import { useCourseListings } from '../data/refreshSchedule';

function ScheduleQueries({ schedule }: { schedule: Schedule }): ReactNode {
  useCachedQuery(profileQuery);
  useCachedQuery(campusStatusQuery);
  // With known dates, the Timetable tab and background refresh keep the calendar fresh instead.
  useCachedQuery(academicCalendarQuery, { isEnabled: schedule.term === null });
  useCourseListings(schedule);
  useCachedQuery(getTimetableQuery(schedule.termId));
  return null;
}

/** Refreshes the sources of `schedule` while the screen is focused. Draws nothing. */
export function ScheduleRefresh({ schedule }: { schedule: Schedule }): ReactNode {
  return !useIsScreenOpening() && <ScheduleQueries schedule={schedule} />;
}
