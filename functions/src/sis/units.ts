import { normalizeText } from '@nextbell/contract';
import type { Unit } from '@nextbell/contract/classes';
import createLimiter from 'p-limit';
import { parseSelectOptions, type SelectOption } from '../parsing/html';
import type { SisSession } from './session';
import { splitTermId } from './terms';

export const MAX_BULK_CONCURRENCY = 4;
const COMMON_COURSES_COLLEGE_ID = 'XS';

/** Limits the concurrent requests of all shared bulk reads in this process. */
export const limitBulkRequest = createLimiter(MAX_BULK_CONCURRENCY);

export function isCommonUnit(unit: Unit): boolean {
  return unit.collegeId === COMMON_COURSES_COLLEGE_ID;
}

export function isDepartmentUnit(unit: Unit, department: string): boolean {
  const departmentName = normalizeText(department);
  return departmentName !== '' && normalizeText(unit.name).includes(departmentName);
}

export function buildLookupFields(termId: string, unit?: Unit): Record<string, string> {
  const { year, termNumber } = splitTermId(termId);
  const termFields = { yms_yms: `${year}#${termNumber}`, ls_year: year, ls_sms: termNumber };
  return unit ? { ...termFields, dpt_id: unit.collegeId, unt_id: unit.id } : termFields;
}

async function fetchOptions(
  session: SisSession,
  path: string,
  fields: Record<string, string>,
  selectName: string,
): Promise<SelectOption[]> {
  const page = await limitBulkRequest(() => session.fetchPage(path, fields));
  // Excludes the "all" option (%), which the search refuses.
  return parseSelectOptions(page.$, selectName).filter(option => /^\w+$/.test(option.value));
}

/** `path` is a page with college and unit selectors. */
export async function fetchUnits(
  session: SisSession,
  termId: string,
  path: string,
): Promise<Unit[]> {
  const termFields = buildLookupFields(termId);
  const colleges = await fetchOptions(session, path, termFields, 'dpt_id');
  const unitsByCollege = await Promise.all(
    colleges.map(async ({ value: collegeId }) => {
      const options = await fetchOptions(
        session,
        path,
        { ...termFields, dpt_id: collegeId },
        'unt_id',
      );
      return options.map(option => ({ id: option.value, collegeId, name: option.label }));
    }),
  );
  return unitsByCollege.flat();
}
