import { toSchoolDate, type AcademicCalendar, type CampusData } from '@nextbell/contract';
import { memoize } from 'es-toolkit/function';
import { shallow } from 'zustand/shallow';
import { campusStatusQuery } from '@/features/campus-status';
import type { Runtime } from '@/shared/runtime/createRuntime';
import { memoizeByKey } from '@/shared/runtime/memoizeByKey';
import { useRuntime } from '@/shared/runtime/RuntimeContext';
import { useToday } from '@/shared/runtime/useNow';
import { getCurrentTermId } from '@/shared/schedule/calendar';
import type { Schedule } from '@/shared/schedule/types';
import type { RecordsOf } from '@/shared/storage/record';
import type { RecordStore } from '@/shared/storage/RecordStore';
import { useRecord, useRecords, useRecordSelector } from '@/shared/storage/useRecord';
import { translatedCourseNamesRecord, type Translations } from '@/shared/translation/records';
import { buildSchedule, type ScheduleSources } from '../model/buildSchedule';
import { mergeCalendars } from '../model/mergeCalendars';
import {
  academicCalendarQuery,
  getCourseListingsQuery,
  getTimetableQuery,
  profileQuery,
} from './queries';
import {
  getCustomizationsRecord,
  getMeetingChangesRecord,
  getPickedCoursesRecord,
} from './records';

const getSourceRecords = memoize((termId: string): RecordsOf<ScheduleSources> => ({
  timetable: getTimetableQuery(termId).record,
  pickedCourses: getPickedCoursesRecord(termId),
  listings: getCourseListingsQuery(termId).record,
  profile: profileQuery.record,
  campusStatus: campusStatusQuery.record,
  changes: getMeetingChangesRecord(termId),
  customizations: getCustomizationsRecord(termId),
}));

const getCalendarMerger = memoizeByKey((bundled: CampusData) =>
  memoizeByKey((published: AcademicCalendar): CampusData => ({
    ...bundled,
    calendar: mergeCalendars(bundled, published),
  })),
);

/** Returns the same object until `published` changes. */
function applyPublishedCalendar(
  bundled: CampusData,
  published: AcademicCalendar | null,
): CampusData {
  return published ? getCalendarMerger(bundled)(published) : bundled;
}

const getScheduleCache = memoizeByKey<
  CampusData,
  Map<string, { sources: ScheduleSources; translatedNames: Translations; schedule: Schedule }>
>(() => new Map());

/** Returns the same object until a source changes, so that all screens share computed meetings. */
function getSchedule(
  campusData: CampusData,
  termId: string,
  sources: ScheduleSources,
  translatedNames: Translations,
): Schedule {
  const cache = getScheduleCache(campusData);
  const cached = cache.get(termId);
  if (cached?.translatedNames === translatedNames && shallow(cached.sources, sources)) {
    return cached.schedule;
  }
  const schedule = buildSchedule(campusData, termId, sources, translatedNames);
  cache.set(termId, { sources, translatedNames, schedule });
  return schedule;
}

/** Never reads storage: the translation service sets the names after launch. */
function getTranslatedNames(records: RecordStore): Translations {
  return records.get(translatedCourseNamesRecord);
}

/** The current term's schedule, from the phone's storage only. */
export async function loadSchedule(runtime: Runtime): Promise<Schedule> {
  const { device, records } = runtime;
  const today = toSchoolDate(device.clock.getNow());
  const [published] = await Promise.all([
    records.load(academicCalendarQuery.record),
    // Both calendars nearly always name the same term, so launch needs only one round of reads.
    records.loadAll(getSourceRecords(getCurrentTermId(runtime.campusData, today))),
  ]);
  const campusData = applyPublishedCalendar(runtime.campusData, published);
  const termId = getCurrentTermId(campusData, today);
  const sources = await records.loadAll(getSourceRecords(termId));
  return getSchedule(campusData, termId, sources, getTranslatedNames(records));
}

/** The schedule of `selectedTermId`, or of the current term. `ScheduleRefresh` fetches it. */
export function useSchedule(selectedTermId?: string): Schedule {
  const published = useRecord(academicCalendarQuery.record);
  const campusData = applyPublishedCalendar(useRuntime().campusData, published);
  const currentTermId = getCurrentTermId(campusData, useToday());
  const termId = selectedTermId ?? currentTermId;
  const sources = useRecords(getSourceRecords(termId));
  return getSchedule(campusData, termId, sources, useRecordSelector(getTranslatedNames));
}
