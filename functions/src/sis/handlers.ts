import { getCourseListingsCall, getProfileCall, listTermsCall } from '@nextbell/contract';
import { getClassTimetableCall, listClassesCall, listUnitsCall } from '@nextbell/contract/classes';
import { getTimetableCall } from '@nextbell/contract/timetable';
import type { Handler } from '../handler';
import { loadOptional } from '../http/loadOptional';
import { fetchRoll } from '../records/roll';
import { loadClasses, loadClassTimetable, loadUnit, loadUnits } from './catalog';
import { findCourseListings } from './courseListings';
import { fetchProfile } from './profile';
import { defineSisHandler } from './session';
import { fetchTerms, fetchTimetable } from './timetable';

export const sisHandlers: Handler[] = [
  defineSisHandler(getProfileCall, fetchProfile),
  defineSisHandler(listTermsCall, fetchTerms),
  defineSisHandler(getTimetableCall, async (session, { termId }, context) => {
    const [timetable, roll] = await Promise.all([
      fetchTimetable(session, termId),
      loadOptional(context, 'roll', () => fetchRoll(session, termId)),
    ]);
    return { ...timetable, roll };
  }),
  defineSisHandler(getCourseListingsCall, findCourseListings),
  defineSisHandler(listUnitsCall, (session, { termId }) => loadUnits(session, termId)),
  defineSisHandler(listClassesCall, async (session, { termId, unitId }) =>
    loadClasses(session, termId, await loadUnit(session, termId, unitId)),
  ),
  defineSisHandler(getClassTimetableCall, (session, { termId, classId }) =>
    loadClassTimetable(session, termId, classId),
  ),
];
