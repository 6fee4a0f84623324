import {
  DAY_MS,
  getCourseListingsCall,
  getProfileCall,
  HOUR_MS,
  listTermsCall,
  timetableSchema,
  type CourseListing,
  type Timetable,
} from '@nextbell/contract';
import { getAcademicCalendarCall } from '@nextbell/contract/academicCalendar';
import { getOfficialTermId } from '@nextbell/contract/campus/calendar';
import { defineQuery, defineQueryRecord, type Query } from '@/shared/api/query';
import type { RecordStore } from '@/shared/storage/RecordStore';
import { selectCourses } from '../model/buildSchedule';
import { mergeCalendars } from '../model/mergeCalendars';
import { getPickedCoursesRecord } from './records';

export const profileQuery = defineQuery({
  key: 'profile',
  call: getProfileCall,
  getInput: () => ({}),
  staleTimeMs: 30 * DAY_MS,
  isStatic: true,
});

/** The school's published dates. `useSchedule` merges them into the bundled calendar. */
export const academicCalendarQuery = defineQuery({
  key: 'academicCalendar',
  call: getAcademicCalendarCall,
  getInput: () => ({}),
  staleTimeMs: DAY_MS,
  // Keeps the terms whose PDF is no longer linked, or could not be read this time.
  merge: (response, cached) => mergeCalendars({ calendar: cached, getOfficialTermId }, response),
});

/** Every term that the SIS offers, including empty and future ones. */
export const termsQuery = defineQuery({
  key: 'terms',
  call: listTermsCall,
  getInput: () => ({}),
  staleTimeMs: 7 * DAY_MS,
  isStatic: true,
});

export function getTimetableQuery(termId: string): Query<Timetable> {
  return {
    record: defineQueryRecord(`timetable/${termId}`, timetableSchema),
    // Imported on use, because launch must not evaluate TanStack Query.
    fetch: async runtime => (await import('./fetchTimetable')).fetchTimetable(runtime, termId),
    // Most refreshes need a new SIS login, which can end the student's own browser session.
    staleTimeMs: 6 * HOUR_MS,
    isEmpty: timetable => timetable.courses.length === 0,
  };
}

/** The timetable and the picked courses of `termId` must be loaded. */
export function listCourseIds(records: RecordStore, termId: string): string[] {
  const timetable = records.get(getTimetableQuery(termId).record);
  return selectCourses(timetable, records.get(getPickedCoursesRecord(termId))).map(({ id }) => id);
}

export function getCourseListingsQuery(termId: string): Query<Record<string, CourseListing>> {
  return defineQuery({
    key: `courseListings/${termId}`,
    call: getCourseListingsCall,
    getInput({ records }) {
      const department = records.get(profileQuery.record)?.department ?? '';
      return { termId, department, courseIds: listCourseIds(records, termId) };
    },
    staleTimeMs: 30 * DAY_MS,
    isStatic: true,
  });
}
