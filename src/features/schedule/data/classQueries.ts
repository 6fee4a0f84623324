import {
  DAY_MS,
  getCourseListingsCall,
  type CourseListing,
  type Timetable,
} from '@nextbell/contract';
import {
  getClassTimetableCall,
  listClassesCall,
  listUnitsCall,
  type SchoolClass,
  type Unit,
} from '@nextbell/contract/classes';
import { defineQuery, type Query } from '@/shared/api/query';

export function getUnitsQuery(termId: string): Query<Unit[]> {
  return defineQuery({
    key: `units/${termId}`,
    call: listUnitsCall,
    getInput: () => ({ termId }),
    staleTimeMs: 7 * DAY_MS,
  });
}

export function getClassesQuery(termId: string, unitId: string): Query<SchoolClass[]> {
  const getInput = (): { termId: string; unitId: string } => ({ termId, unitId });
  return defineQuery({
    key: `classes/${termId}/${unitId}`,
    call: listClassesCall,
    getInput,
    staleTimeMs: 7 * DAY_MS,
  });
}

export function getClassTimetableQuery(termId: string, classId: string): Query<Timetable> {
  return defineQuery({
    key: `classTimetable/${termId}/${classId}`,
    call: getClassTimetableCall,
    getInput: () => ({ termId, classId }),
    staleTimeMs: DAY_MS,
  });
}

/** The English names of a class's courses, which its timetable lacks. */
export function getClassListingsQuery(
  { termId, courses }: Timetable,
  unit: Unit,
  classId: string,
): Query<Record<string, CourseListing>> {
  return defineQuery({
    key: `classListings/${termId}/${classId}`,
    call: getCourseListingsCall,
    getInput: () => ({ termId, department: unit.name, courseIds: courses.map(({ id }) => id) }),
    staleTimeMs: DAY_MS,
  });
}
