import { AppError, DAY_MS, getErrorCode, HOUR_MS, type Timetable } from '@nextbell/contract';
import type { SchoolClass, Unit } from '@nextbell/contract/classes';
import { createSharedCache, type SharedCache } from '../http/sharedCache';
import type { ParsedTable } from '../parsing/table';
import { fetchClassCourses, fetchClasses, type ClassCourseRow } from './classTimetable';
import { toTimetable } from './course';
import { fetchOfferings, type OfferingRow } from './offerings';
import type { SisSession } from './session';
import { fetchUnits, limitBulkRequest } from './units';

// Only parsed results are shared between students: the pages contain the requester's ID.
const unitCache = createSharedCache<Unit[]>({ ttlMs: DAY_MS });
const classCache = createSharedCache<SchoolClass[]>({ ttlMs: DAY_MS });
const classCourseCache = createSharedCache<ParsedTable<ClassCourseRow>>({ ttlMs: HOUR_MS });
const offeringCache = createSharedCache<ParsedTable<OfferingRow>>({ ttlMs: HOUR_MS });

export async function loadSharedPage<Value>(
  cache: SharedCache<Value>,
  session: SisSession,
  key: string,
  load: () => Promise<Value>,
): Promise<Value> {
  const attempt = { usedOwnSession: false };
  try {
    return await cache.get(session.settings, session.baseUrl + key, () => {
      attempt.usedOwnSession = true;
      return load();
    });
  } catch (error) {
    // The joined request ran on another student's session; its expiry says nothing about this one.
    if (attempt.usedOwnSession || getErrorCode(error) !== 'session-expired') throw error;
    return loadSharedPage(cache, session, key, load);
  }
}

/** The units of the offerings search. */
export function loadUnits(session: SisSession, termId: string): Promise<Unit[]> {
  return loadSharedPage(unitCache, session, termId, () =>
    fetchUnits(session, termId, 'ag_pro/ag203.jsp'),
  );
}

/** Adds the units that only the class timetable search lists. */
export async function loadAllUnits(session: SisSession, termId: string): Promise<Unit[]> {
  const unitLists = await Promise.all([
    loadUnits(session, termId),
    loadSharedPage(unitCache, session, `${termId}/classes`, () =>
      fetchUnits(session, termId, 'ag_pro/ag304_01.jsp'),
    ),
  ]);
  return [...new Map(unitLists.flat().map(unit => [unit.id, unit])).values()];
}

export async function loadUnit(session: SisSession, termId: string, unitId: string): Promise<Unit> {
  const unit = (await loadAllUnits(session, termId)).find(({ id }) => id === unitId);
  if (!unit) throw new AppError('invalid-request', `Term ${termId} has no unit ${unitId}`);
  return unit;
}

export function loadClasses(
  session: SisSession,
  termId: string,
  unit: Unit,
): Promise<SchoolClass[]> {
  return loadSharedPage(classCache, session, `${termId}/${unit.id}`, () =>
    limitBulkRequest(() => fetchClasses(session, termId, unit)),
  );
}

export function loadClassCourses(
  session: SisSession,
  termId: string,
  classId: string,
): Promise<ParsedTable<ClassCourseRow>> {
  return loadSharedPage(classCourseCache, session, `${termId}/${classId}`, () =>
    limitBulkRequest(() => fetchClassCourses(session, termId, classId)),
  );
}

export async function loadClassTimetable(
  session: SisSession,
  termId: string,
  classId: string,
): Promise<Timetable> {
  return toTimetable(termId, await loadClassCourses(session, termId, classId));
}

export function loadOfferings(
  session: SisSession,
  termId: string,
  unit: Unit,
): Promise<ParsedTable<OfferingRow>> {
  return loadSharedPage(offeringCache, session, `${termId}/${unit.collegeId}/${unit.id}`, () =>
    limitBulkRequest(() => fetchOfferings(session, termId, unit)),
  );
}
