import {
  getCourseKey,
  type CatalogEntries,
  type CatalogEntry,
  type CatalogRequest,
} from '@nextbell/contract/grades';
import { collapseWhitespace } from '../parsing/html';
import { loadOfferings, loadUnits } from '../sis/catalog';
import type { SisSession } from '../sis/session';
import { isCommonUnit, isDepartmentUnit } from '../sis/units';

/** The offerings of the student's department and of the common units, by course key. */
async function loadTermCatalog(
  session: SisSession,
  termId: string,
  department: string,
): Promise<Map<string, CatalogEntry>> {
  const entryLists = await Promise.all(
    (await loadUnits(session, termId)).map(async unit => {
      const isOwnDepartment = isDepartmentUnit(unit, department);
      if (!isOwnDepartment && !isCommonUnit(unit)) return [];
      const { items } = await loadOfferings(session, termId, unit);
      return items.map(({ name, nameEn, category }): [string, CatalogEntry] => [
        getCourseKey(name),
        { nameEn: collapseWhitespace(nameEn) || null, category, isOwnDepartment },
      ]);
    }),
  );
  return new Map(entryLists.flat());
}

/** The grades page has no course codes or categories, so courses are looked up by name. */
export async function findCatalogEntries(
  session: SisSession,
  { department, terms }: CatalogRequest,
): Promise<CatalogEntries> {
  const catalogs = await Promise.all(
    terms.map(({ termId }) => loadTermCatalog(session, termId, department)),
  );
  const entryByKey = new Map<string, CatalogEntry | null>();
  for (const [index, { names }] of terms.entries()) {
    for (const key of names.map(getCourseKey)) {
      entryByKey.set(key, catalogs[index]?.get(key) ?? entryByKey.get(key) ?? null);
    }
  }
  return Object.fromEntries(entryByKey);
}
