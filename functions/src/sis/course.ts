import { AppError, normalizeText, type Course, type Timetable } from '@nextbell/contract';
import { findCampusId } from '@nextbell/contract/campus/room';
import { parseOptionalNumber, parseRequiredNumber } from '../parsing/numbers';
import type { ParsedTable, TableRow } from '../parsing/table';
import type { MeetingEntry } from './meetingCell';
import { buildSlots } from './slots';

const CANCELLED_PATTERN = / ?[(（]停開[)）]/;

/** The columns that all course tables of the SIS share. */
export const COURSE_COLUMNS = {
  code: ['選課代碼', '選課代號'],
  name: ['科目', '科目名稱', '課程名稱'],
  credits: ['學分'],
  hours: ['時數', '授課時數'],
  required: ['必選修', '必/選修'],
  span: ['開課別'],
  campus: ['校區'],
  category: ['領域類', '類別'],
  meetings: ['上課教師/', '授課教師/'],
} as const;

/** A course in the school's own terms, before `toCourse` maps it to the app's model. */
export interface CourseRow {
  code: string;
  name: string;
  credits: number;
  hours: number | null;
  required: string;
  span: string;
  campus: string;
  category: string;
  meetings: MeetingEntry[];
  className?: string;
  group?: string;
}

export function parseCourseCells(
  row: TableRow<keyof typeof COURSE_COLUMNS>,
): Omit<CourseRow, 'meetings'> {
  const name = row.getText('name');
  if (!name) throw new AppError('page-unrecognized', 'Course row has an empty name');
  return {
    code: row.getText('code').normalize('NFKC'),
    name,
    credits: parseRequiredNumber(row.getText('credits'), 'credits'),
    hours: parseOptionalNumber(row.getText('hours')),
    required: row.getText('required').replace(/[【】]/g, ''),
    span: row.getText('span').replace(/[【】]/g, ''),
    campus: row.getText('campus'),
    category: row.getText('category'),
  };
}

export function removeCancelledMark(name: string): string {
  return name.replace(CANCELLED_PATTERN, '');
}

/** Stored user data refers to this id, so its format must never change. */
export function buildCourseId(
  termId: string,
  { code, name }: Pick<CourseRow, 'code' | 'name'>,
): string {
  return `${termId}:${code || normalizeText(removeCancelledMark(name))}`;
}

export function isCourseCancelled(row: CourseRow): boolean {
  return CANCELLED_PATTERN.test(row.name);
}

function classifyCourse({ category, className = '', required }: CourseRow): Course['category'] {
  if (/通識|領域|共同選修/.test(category) || className.includes('通識')) return 'genEd';
  return required.includes('必') ? 'required' : 'elective';
}

export function toCourse(termId: string, row: CourseRow): Course {
  const teachers = row.meetings
    .flatMap(entry => entry.teacher.split(/ ?[,、] ?/))
    // Extension classes put clock times in the teacher position.
    .filter(teacher => teacher !== '' && !/未定|\d/.test(teacher));
  return {
    id: buildCourseId(termId, row),
    termId,
    code: row.code,
    name: row.name,
    className: row.className ?? '',
    sectionCode: row.group ?? '',
    credits: row.credits,
    category: classifyCourse(row),
    teachers: [...new Set(teachers)],
    slots: buildSlots(row.meetings, findCampusId(row.campus)),
  };
}

/** Combines the meetings of rows with the same course id. An earlier row's other fields win. */
export function mergeCourseRows<Row extends CourseRow>(termId: string, rows: Row[]): Row[] {
  const rowById = new Map<string, Row>();
  for (const row of rows) {
    const id = buildCourseId(termId, row);
    const earlierRow = rowById.get(id);
    rowById.set(id, {
      ...row,
      ...earlierRow,
      meetings: [...(earlierRow?.meetings ?? []), ...row.meetings],
    });
  }
  return [...rowById.values()];
}

export function toTimetable(termId: string, table: ParsedTable<CourseRow>): Timetable {
  const rows = table.items.filter(row => !isCourseCancelled(row));
  // A course can span several rows, one per slot.
  const courses = mergeCourseRows(termId, rows).map(row => toCourse(termId, row));
  return { termId, courses, skippedRowCount: table.skippedRowCount };
}
