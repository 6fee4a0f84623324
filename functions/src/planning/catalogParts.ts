import type { CampusId } from '@nextbell/contract';
import { findCampusId } from '@nextbell/contract/campus/room';
import type { SchoolClass } from '@nextbell/contract/classes';
import type { CatalogPart, CatalogSource, Offering } from '@nextbell/contract/offerings';
import { collapseWhitespace } from '../parsing/html';
import type { ParsedTable } from '../parsing/table';
import { loadClassCourses, loadClasses, loadOfferings, loadUnit, loadUnits } from '../sis/catalog';
import { GENERAL_EDUCATION_CLASS, type ClassCourseRow } from '../sis/classTimetable';
import { buildCourseId, isCourseCancelled, toCourse, type CourseRow } from '../sis/course';
import type { OfferingRow } from '../sis/offerings';
import type { SisSession } from '../sis/session';
import { removeStudentReferences } from './courseNotes';
import type { LookupCourseRow } from './lookups';
import { loadCampusRoomTables } from './roomUsage';

type CatalogRow = CourseRow & Partial<OfferingRow & ClassCourseRow & LookupCourseRow>;
type CatalogTable = ParsedTable<CatalogRow>;

function toOffering(termId: string, row: CatalogRow): Offering {
  const course = toCourse(termId, row);
  return {
    ...course,
    name: row.name.replace(/\s*[(（]停開[)）]/, ''),
    nameEn: collapseWhitespace(row.nameEn ?? '') || null,
    categoryName: row.category,
    campusId: course.slots[0]?.campusId ?? findCampusId(row.campus),
    isCancelled: isCourseCancelled(row),
    isRestricted: row.restricted === true || row.genderLimit?.startsWith('限') === true,
    hasKnownCredits: row.hasKnownCredits ?? true,
    // The SIS prints a maximum of 0 for a course without a limit.
    capacity: row.max || null,
    enrolledCount: row.enrolled ?? null,
    note: removeStudentReferences(row.note ?? ''),
  };
}

/** Rows with the same course id are merged. An earlier table's fields take precedence. */
function mergeTables(termId: string, tables: CatalogTable[]): CatalogPart {
  const rowById = new Map<string, CatalogRow>();
  for (const row of tables.flatMap(table => table.items)) {
    const id = buildCourseId(termId, row);
    const earlierRow = rowById.get(id);
    rowById.set(id, {
      ...row,
      ...earlierRow,
      meetings: [...(earlierRow?.meetings ?? []), ...row.meetings],
    });
  }
  return {
    offerings: [...rowById.values()].map(row => toOffering(termId, row)),
    skippedRowCount: tables.reduce((sum, table) => sum + table.skippedRowCount, 0),
  };
}

async function loadClassTable(
  session: SisSession,
  termId: string,
  { id, name }: SchoolClass,
): Promise<CatalogTable> {
  const table = await loadClassCourses(session, termId, id);
  return { ...table, items: table.items.map(row => ({ ...row, className: name })) };
}

/** The offerings page has seats and English names but omits courses that the class timetables list. */
async function loadUnitTables(
  session: SisSession,
  termId: string,
  unitId: string,
): Promise<CatalogTable[]> {
  const offeringUnit = (await loadUnits(session, termId)).find(({ id }) => id === unitId);
  const unit = offeringUnit ?? (await loadUnit(session, termId, unitId));
  const classes = (await loadClasses(session, termId, unit)).filter(
    ({ id }) => id !== GENERAL_EDUCATION_CLASS.id,
  );
  return Promise.all([
    ...(offeringUnit ? [loadOfferings(session, termId, offeringUnit)] : []),
    ...classes.map(schoolClass => loadClassTable(session, termId, schoolClass)),
  ]);
}

async function loadRoomTables(
  session: SisSession,
  termId: string,
  campusId: CampusId,
): Promise<CatalogTable[]> {
  return (await loadCampusRoomTables(session, termId, campusId)).map(({ result }) => {
    // A partial result would replace the phone's complete copy.
    if (result.status === 'rejected') throw result.reason;
    return {
      ...result.value,
      items: result.value.items.filter(row => toCourse(termId, row).category === 'genEd'),
    };
  });
}

export async function loadCatalogPart(
  session: SisSession,
  { termId, source }: { termId: string; source: CatalogSource },
): Promise<CatalogPart> {
  switch (source.kind) {
    case 'unit':
      return mergeTables(termId, await loadUnitTables(session, termId, source.id));
    case 'generalEducation':
      return mergeTables(termId, [await loadClassTable(session, termId, GENERAL_EDUCATION_CLASS)]);
    case 'rooms':
      return mergeTables(termId, await loadRoomTables(session, termId, source.id));
  }
}
