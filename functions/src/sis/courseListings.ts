import type { CourseListing } from '@nextbell/contract';
import type { Unit } from '@nextbell/contract/classes';
import { collapseWhitespace } from '../parsing/html';
import { loadOfferings, loadUnits } from './catalog';
import { buildCourseId } from './course';
import type { SisSession } from './session';
import { isCommonUnit, isDepartmentUnit, MAX_BULK_CONCURRENCY } from './units';

/** Bounds the search, because some enrolled courses appear in no unit's offerings. */
const MAX_SEARCHED_UNIT_COUNT = 24;

interface ListingsRequest {
  termId: string;
  department: string;
  courseIds: string[];
}

/** The student's department, then common courses, then the rest of that college, then others. */
function sortUnitsByRelevance(units: Unit[], department: string): Unit[] {
  const ownUnits = units.filter(unit => isDepartmentUnit(unit, department));
  const commonUnits = units.filter(isCommonUnit);
  const collegeUnits = units.filter(unit => unit.collegeId === ownUnits[0]?.collegeId);
  return [...new Set([...ownUnits, ...commonUnits, ...collegeUnits, ...units])];
}

/** The SIS has no school-wide search, so units are searched in batches until all ids are found. */
export async function findCourseListings(
  session: SisSession,
  { termId, department, courseIds }: ListingsRequest,
): Promise<Record<string, CourseListing>> {
  const units = await loadUnits(session, termId);
  const pendingUnits = sortUnitsByRelevance(units, department).slice(0, MAX_SEARCHED_UNIT_COUNT);
  const missingIds = new Set(courseIds);
  const listings: Record<string, CourseListing> = {};

  while (missingIds.size > 0 && pendingUnits.length > 0) {
    const batch = pendingUnits.splice(0, MAX_BULK_CONCURRENCY);
    const tables = await Promise.all(batch.map(unit => loadOfferings(session, termId, unit)));
    for (const row of tables.flatMap(table => table.items)) {
      const id = buildCourseId(termId, row);
      if (!missingIds.has(id)) continue;
      missingIds.delete(id);
      listings[id] = {
        nameEn: collapseWhitespace(row.nameEn) || null,
        syllabusKey: row.syllabusKey,
      };
    }
  }
  for (const id of missingIds) listings[id] = { nameEn: null, syllabusKey: null };
  return listings;
}
