import type { Unit } from '@nextbell/contract/classes';
import { getClickArguments, getLines, getVisibleText, type HtmlDocument } from '../parsing/html';
import { parseOptionalNumber } from '../parsing/numbers';
import { parseTable, type ParsedTable } from '../parsing/table';
import { COURSE_COLUMNS, parseCourseCells, type CourseRow } from './course';
import { parseMeetingCell } from './meetingCell';
import type { SisSession } from './session';
import { buildLookupFields } from './units';

export interface OfferingRow extends CourseRow {
  nameEn: string;
  max: number | null;
  min: number | null;
  enrolled: number | null;
  mixedClasses: string[];
  syllabusKey: string | null;
  /** Can contain students' names and IDs. */
  note: string;
  restricted: boolean;
}

const COLUMNS = {
  ...COURSE_COLUMNS,
  className: ['班級'],
  nameEn: ['Course Name'],
  seats: ['人數'],
  mixedClasses: ['合班班級'],
  syllabus: ['教學綱要'],
  note: ['備註'],
} as const;

export function parseOfferings($: HtmlDocument): ParsedTable<OfferingRow> {
  if ($('#list_table').length === 0 && getVisibleText($).includes('(共0筆)')) {
    return { items: [], skippedRowCount: 0 };
  }
  return parseTable($, {
    columns: COLUMNS,
    requiredColumns: ['code', 'name', 'nameEn', 'credits', 'meetings'],
    parseRow(row) {
      const [max = null, min = null, enrolled = null] = row
        .getText('seats')
        .split('/')
        .map(parseOptionalNumber);
      return {
        className: row.getText('className'),
        ...parseCourseCells(row),
        nameEn: getLines(row.getCell('nameEn')).join('\n'),
        max,
        min,
        enrolled,
        mixedClasses: row.getText('mixedClasses').split(/ ?, ?/).filter(Boolean),
        syllabusKey: getClickArguments(row.getCell('syllabus'), 'go_next').at(-1) ?? null,
        note: getLines(row.getCell('note')).join('\n'),
        restricted: row.getCell('note').find('input[value*="限修"]').length > 0,
        meetings: parseMeetingCell(row.getCell('meetings').text()),
      };
    },
  });
}

export async function fetchOfferings(
  session: SisSession,
  termId: string,
  unit: Unit,
): Promise<ParsedTable<OfferingRow>> {
  const page = await session.fetchPage('ag_pro/ag203_1.jsp', {
    ...buildLookupFields(termId, unit),
    dgr_id: '%',
    clyear: '%',
    hid_crk: '%',
    class_type: '%',
    sub_name: '',
    teacher: '',
    ls_years: '0',
    ls_smss: '0',
  });
  return parseOfferings(page.$);
}
