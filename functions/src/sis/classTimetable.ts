import { AppError } from '@nextbell/contract';
import type { SchoolClass, Unit } from '@nextbell/contract/classes';
import { getClickArguments, getText, type HtmlDocument } from '../parsing/html';
import { parseTable, type ParsedTable } from '../parsing/table';
import { COURSE_COLUMNS, parseCourseCells, type CourseRow } from './course';
import { parseMeetingCell } from './meetingCell';
import type { SisSession } from './session';
import { splitTermId } from './terms';
import { buildLookupFields } from './units';

/** Open to every unit's students, but missing from the SIS's class lists. */
export const GENERAL_EDUCATION_CLASS: SchoolClass = { id: 'XS001400', name: '通識' };

export interface ClassCourseRow extends CourseRow {
  genderLimit: string;
  syllabusKey: string | null;
}

/** Parses the list and ignores the grid, which mislabels alternating teachers as odd weeks. */
export function parseClassTimetable($: HtmlDocument): ParsedTable<ClassCourseRow> {
  return parseTable($, {
    columns: {
      ...COURSE_COLUMNS,
      group: ['分組'],
      genderLimit: ['限制性別'],
      syllabus: ['教學綱要'],
    },
    requiredColumns: ['code', 'name', 'group', 'credits', 'meetings'],
    parseRow: row => ({
      ...parseCourseCells(row),
      group: row.getText('group'),
      genderLimit: row.getText('genderLimit'),
      syllabusKey: getClickArguments(row.getCell('syllabus'), 'go_next').at(-1) ?? null,
      meetings: parseMeetingCell(row.getCell('meetings').text()),
    }),
  });
}

export async function fetchClassCourses(
  session: SisSession,
  termId: string,
  classId: string,
): Promise<ParsedTable<ClassCourseRow>> {
  const { year, termNumber } = splitTermId(termId);
  const fields = { arg01: year, arg02: termNumber, arg: classId, uid: 'null' };
  const page = await session.fetchPage('ag_pro/ag304_03.jsp', fields);
  return parseClassTimetable(page.$);
}

export async function fetchClasses(
  session: SisSession,
  termId: string,
  unit: Unit,
): Promise<SchoolClass[]> {
  const { $ } = await session.fetchPage('ag_pro/ag304_02.jsp', buildLookupFields(termId, unit));
  if ($('table').length === 0)
    throw new AppError('page-unrecognized', 'The class list has no table');
  const classes = $('div[onclick*="go_next"]')
    .toArray()
    .flatMap(element => {
      const [id] = getClickArguments($(element), 'go_next');
      return id ? [{ id, name: getText($(element)) }] : [];
    });
  return [
    ...classes.filter(({ id }) => id !== GENERAL_EDUCATION_CLASS.id),
    GENERAL_EDUCATION_CLASS,
  ];
}
