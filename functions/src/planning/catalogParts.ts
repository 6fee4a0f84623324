import { normalizeText } from '@nextbell/contract';
import { findCampusId } from '@nextbell/contract/campus/room';
import type { SchoolClass } from '@nextbell/contract/classes';
import type { CatalogPart, CatalogSource, Offering } from '@nextbell/contract/offerings';
import { collapseWhitespace } from '../parsing/html';
import type { ParsedTable } from '../parsing/table';
import {
  loadAllUnits,
  loadClassCourses,
  loadClasses,
  loadOfferings,
  loadUnit,
  loadUnits,
} from '../sis/catalog';
import { GENERAL_EDUCATION_CLASS, type ClassCourseRow } from '../sis/classTimetable';
import {
  isCourseCancelled,
  mergeCourseRows,
  removeCancelledMark,
  toCourse,
  type CourseRow,
} from '../sis/course';
import type { OfferingRow } from '../sis/offerings';
import type { SisSession } from '../sis/session';
import { loadCampusRoomTables, loadCommonTeacherTables, type EntryTable } from './bulkTables';
import { removeStudentReferences } from './courseNotes';
import type { LookupCourseRow } from './lookups';

type CatalogRow = CourseRow & Partial<OfferingRow & ClassCourseRow & LookupCourseRow>;
type CatalogTable = ParsedTable<CatalogRow>;

function toOffering(termId: string, row: CatalogRow): Offering {
  const course = toCourse(termId, row);
  return {
    ...course,
    name: removeCancelledMark(row.name),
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
  const rows = tables.flatMap(table => table.items);
  return {
    offerings: mergeCourseRows(termId, rows).map(row => toOffering(termId, row)),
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

/** Keeps the courses of classes that no unit lists, such as general education at Tianmu. */
async function selectUnlistedCourses(
  session: SisSession,
  termId: string,
  tables: EntryTable[],
): Promise<CatalogTable[]> {
  const units = await loadAllUnits(session, termId);
  const classes = await Promise.all(units.map(unit => loadClasses(session, termId, unit)));
  const listedNames = new Set(classes.flat().map(({ name }) => normalizeText(name)));
  return tables.map(({ result }) => {
    // A partial result would replace the phone's complete copy.
    if (result.status === 'rejected') throw result.reason;
    const items = result.value.items.filter(
      ({ className = '' }) => !listedNames.has(normalizeText(className)),
    );
    return { ...result.value, items };
  });
}

async function loadSourceTables(
  session: SisSession,
  termId: string,
  source: CatalogSource,
): Promise<CatalogTable[]> {
  switch (source.kind) {
    case 'unit':
      return loadUnitTables(session, termId, source.id);
    case 'generalEducation':
      return [await loadClassTable(session, termId, GENERAL_EDUCATION_CLASS)];
    case 'commonTeachers':
      return selectUnlistedCourses(session, termId, await loadCommonTeacherTables(session, termId));
    case 'rooms':
      return selectUnlistedCourses(
        session,
        termId,
        await loadCampusRoomTables(session, termId, source.id),
      );
  }
}

export async function loadCatalogPart(
  session: SisSession,
  { termId, source }: { termId: string; source: CatalogSource },
): Promise<CatalogPart> {
  return mergeTables(termId, await loadSourceTables(session, termId, source));
}
