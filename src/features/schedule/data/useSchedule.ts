import { toSchoolDate, type CampusData } from '@nextbell/contract';
import { useMemo } from 'react';
import { shallow } from 'zustand/shallow';
import { campusStatusQuery } from '@/features/campus-status';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import { getCurrentTermId } from '@/shared/schedule/calendar';
import type { Schedule } from '@/shared/schedule/types';
import type { RecordsOf } from '@/shared/storage/record';
import { useRecords } from '@/shared/storage/useRecord';
import { buildSchedule, type ScheduleSources } from '../model/buildSchedule';
import { getCourseListingsQuery, getTimetableQuery, profileQuery } from './queries';
import { getMeetingChangesRecord, getPickedCoursesRecord } from './records';

function getSourceRecords(termId: string): RecordsOf<ScheduleSources> {
  return {
    timetable: getTimetableQuery(termId).record,
    pickedCourses: getPickedCoursesRecord(termId),
    listings: getCourseListingsQuery(termId).record,
    profile: profileQuery.record,
    campusStatus: campusStatusQuery.record,
    changes: getMeetingChangesRecord(termId),
  };
}

const getScheduleCache = memoizeByKey<
  CampusData,
  Map<string, { sources: ScheduleSources; schedule: Schedule }>
>(() => new Map());

/** Returns the same object until a source changes, so that all screens share computed meetings. */
function getSchedule(campusData: CampusData, termId: string, sources: ScheduleSources): Schedule {
  const cache = getScheduleCache(campusData);
  const cached = cache.get(termId);
  if (cached && shallow(cached.sources, sources)) return cached.schedule;
  const schedule = buildSchedule(campusData, termId, sources);
  cache.set(termId, { sources, schedule });
  return schedule;
}

/** The current term's schedule, from the phone's storage only. */
export async function loadSchedule({ campusData, device, records }: Runtime): Promise<Schedule> {
  const termId = getCurrentTermId(campusData, toSchoolDate(device.clock.getNow()));
  return getSchedule(campusData, termId, await records.loadAll(getSourceRecords(termId)));
}

/** The current term's schedule. Makes no request; see `useScheduleRefresh`. */
export function useSchedule(): Schedule {
  const { campusData } = useRuntime();
  const termId = getCurrentTermId(campusData, useToday());
  const sources = useRecords(useMemo(() => getSourceRecords(termId), [termId]));
  return getSchedule(campusData, termId, sources);
}
