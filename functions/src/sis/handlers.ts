import {
  getCourseListingsCall,
  getProfileCall,
  getTimetableCall,
  listTermsCall,
} from '@nextbell/contract';
import { getClassTimetableCall, listClassesCall, listUnitsCall } from '@nextbell/contract/classes';
import type { Handler } from '../handler';
import { loadClasses, loadClassTimetable, loadUnit, loadUnits } from './catalog';
import { findCourseListings } from './courseListings';
import { fetchProfile } from './profile';
import { defineSisHandler } from './session';
import { fetchTerms, fetchTimetable } from './timetable';

export const sisHandlers: Handler[] = [
  defineSisHandler(getProfileCall, fetchProfile),
  defineSisHandler(listTermsCall, fetchTerms),
  defineSisHandler(getTimetableCall, (session, { termId }) => fetchTimetable(session, termId)),
  defineSisHandler(getCourseListingsCall, findCourseListings),
  defineSisHandler(listUnitsCall, (session, { termId }) => loadUnits(session, termId)),
  defineSisHandler(listClassesCall, async (session, { termId, unitId }) =>
    loadClasses(session, termId, await loadUnit(session, termId, unitId)),
  ),
  defineSisHandler(getClassTimetableCall, (session, { termId, classId }) =>
    loadClassTimetable(session, termId, classId),
  ),
];
