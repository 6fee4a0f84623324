import { AppError, type Timetable } from '@nextbell/contract';
import { getVisibleText, type HtmlDocument } from '../parsing/html';
import { parseTable, type ParsedTable, type TableRow } from '../parsing/table';
import { COURSE_COLUMNS, parseCourseCells, toTimetable, type CourseRow } from './course';
import { parseMeetingCell, type MeetingEntry } from './meetingCell';
import type { MenuTarget } from './menu';
import type { SisSession } from './session';
import { openTermSelector, type TermOption } from './terms';

const TIMETABLE_TARGET: MenuTarget = {
  labels: ['個人課表', '學生課表', '選課結果', '選課清單'],
  id: 'AG222',
};
const EMPTY_PATTERN = /無選課資料|查無相關學年期課表/;

const COLUMNS = {
  ...COURSE_COLUMNS,
  className: ['班級', '開課班級'],
  group: ['分組'],
  time: ['上課時間', '時間'],
  teachers: ['授課教師', '教師'],
  room: ['上課教室', '教室'],
} as const;

/** The page is unconfirmed: teacher, time and room may share one cell or have a column each. */
function parseMeetings(row: TableRow<keyof typeof COLUMNS>): MeetingEntry[] {
  if (row.getCell('meetings').length > 0) return parseMeetingCell(row.getCell('meetings').text());
  if (row.getCell('time').length === 0) {
    throw new AppError('page-unrecognized', 'The timetable has no time column');
  }

  const entries = parseMeetingCell(row.getCell('time').text().trim() || '時間未定');
  if (entries.some(entry => entry.teacher !== '')) {
    throw new AppError('page-unrecognized', 'The time column has an unknown format');
  }
  const rooms = row
    .getCell('room')
    .text()
    .trim()
    .split(/\s*[,，\n]\s*/);
  const hasRoomPerSlot = rooms.length === entries.length;
  return entries.map((entry, index) => ({
    ...entry,
    teacher: row.getText('teachers'),
    room: entry.room || (hasRoomPerSlot ? (rooms[index] ?? '') : rooms.join(',')),
  }));
}

export function parseTimetable($: HtmlDocument): ParsedTable<CourseRow> {
  if (EMPTY_PATTERN.test(getVisibleText($))) return { items: [], skippedRowCount: 0 };
  return parseTable($, {
    columns: COLUMNS,
    requiredColumns: ['code', 'name', 'credits'],
    parseRow: row => ({
      ...parseCourseCells(row),
      className: row.getText('className'),
      group: row.getText('group'),
      meetings: parseMeetings(row),
    }),
  });
}

export async function fetchTimetable(session: SisSession, termId: string): Promise<Timetable> {
  const selector = await openTermSelector(session, TIMETABLE_TARGET);
  return toTimetable(termId, parseTimetable((await selector.fetchTermPage(termId)).$));
}

export async function fetchTerms(session: SisSession): Promise<TermOption[]> {
  return (await openTermSelector(session, TIMETABLE_TARGET)).terms;
}
