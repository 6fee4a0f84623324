import { AppError, DAY_MS, HOUR_MS, normalizeText } from '@nextbell/contract';
import { sisCodeSchema } from '@nextbell/contract/classes';
import type { LookupEntry, LookupKind } from '@nextbell/contract/lookups';
import { createSharedCache } from '../http/sharedCache';
import {
  getText,
  getVisibleText,
  parseSelectOptions,
  type HtmlDocument,
  type HtmlSelection,
} from '../parsing/html';
import { parseOptionalNumber } from '../parsing/numbers';
import type { ParsedTable } from '../parsing/table';
import { loadSharedPage } from '../sis/catalog';
import type { CourseRow } from '../sis/course';
import { parseMeetingCell, type MeetingEntry } from '../sis/meetingCell';
import type { SisSession } from '../sis/session';
import { buildLookupFields, limitBulkRequest } from '../sis/units';

export interface LookupCourseRow extends CourseRow {
  hasKnownCredits: boolean;
}
export type LookupTable = ParsedTable<LookupCourseRow>;
type MeetingParser = (cells: HtmlSelection) => MeetingEntry[];

// The indexes are known and the headers are not, so only an exact, familiar header overrides one.
const COLUMN_INDEX = { code: 0, name: 1, className: 2, roomTime: 8, teachers: 9, credits: -1 };
type ColumnIndexes = typeof COLUMN_INDEX;
const EMPTY_PAGE_PATTERN = /選課代[碼號]|查無|無.{0,6}資料/;

const entryCache = createSharedCache<LookupEntry[]>({ ttlMs: DAY_MS });
const tableCache = createSharedCache<LookupTable>({ ttlMs: 6 * HOUR_MS });

function findColumnIndexes(headerTexts: string[]): ColumnIndexes {
  const findIndex = (header: string, knownIndex: number): number =>
    headerTexts.includes(header) ? headerTexts.indexOf(header) : knownIndex;
  return {
    ...COLUMN_INDEX,
    code: findIndex('選課代碼', COLUMN_INDEX.code),
    name: findIndex('科目', COLUMN_INDEX.name),
    className: findIndex('班級', COLUMN_INDEX.className),
    credits: headerTexts.findIndex(text => text.startsWith('學分')),
  };
}

/** Returns null for an unparsable row. `indexes.credits` is -1 if the table has no such column. */
function parseRow(
  cells: HtmlSelection,
  indexes: ColumnIndexes,
  parseMeetings: MeetingParser,
): LookupCourseRow | null {
  const name = getText(cells.eq(indexes.name));
  if (cells.length <= COLUMN_INDEX.teachers || !name) return null;
  const credits =
    indexes.credits < 0 ? null : parseOptionalNumber(getText(cells.eq(indexes.credits)));
  try {
    return {
      code: getText(cells.eq(indexes.code)).normalize('NFKC'),
      name,
      className: getText(cells.eq(indexes.className)),
      credits: credits ?? 0,
      hasKnownCredits: credits !== null,
      hours: null,
      required: '',
      span: '',
      campus: '',
      category: '',
      meetings: parseMeetings(cells),
    };
  } catch (error) {
    if (error instanceof AppError) return null;
    throw error;
  }
}

function parseLookupTable($: HtmlDocument, parseMeetings: MeetingParser): LookupTable {
  const table = $('tr[bgcolor="#fffcee" i]').first().closest('table');
  const rows = table.find('tr[bgcolor="#fffcee" i]').toArray();
  const headerCells = table.find('tr').first().children().toArray();
  const indexes = findColumnIndexes(headerCells.map(cell => normalizeText($(cell).text())));
  const items = rows.flatMap(row => parseRow($(row).children('td'), indexes, parseMeetings) ?? []);
  const isEmptyPage =
    rows.length === 0 && EMPTY_PAGE_PATTERN.test(normalizeText(getVisibleText($)));
  if (items.length === 0 && !isEmptyPage) {
    throw new AppError('page-unrecognized', 'The timetable has no parsable course row');
  }
  return { items, skippedRowCount: rows.length - items.length };
}

export function parseTeacherTimetable($: HtmlDocument): LookupTable {
  return parseLookupTable($, cells => parseMeetingCell(cells.eq(COLUMN_INDEX.teachers).text()));
}

export function parseRoomTimetable($: HtmlDocument, roomName = ''): LookupTable {
  return parseLookupTable($, cells => {
    const teacher = getText(cells.eq(COLUMN_INDEX.teachers));
    const time = cells.eq(COLUMN_INDEX.roomTime).text().trim() || '時間未定';
    return parseMeetingCell(time).map(entry => ({ ...entry, teacher, room: roomName }));
  });
}

const PAGES = {
  room: {
    listPath: 'ag_pro/ag302_01.jsp',
    timetablePath: 'ag_pro/ag302_02.jsp',
    idField: 'room_id',
    extraFields: {},
    parseTimetable: parseRoomTimetable,
  },
  teacher: {
    listPath: 'ag_pro/ag300_01.jsp',
    timetablePath: 'ag_pro/ag300_02.jsp',
    idField: 'tea_str1',
    extraFields: { unit: '', tea_str1: '', kind: 'clslist' },
    parseTimetable: parseTeacherTimetable,
  },
};

function parseEntries($: HtmlDocument, selectName: string): LookupEntry[] {
  return parseSelectOptions($, selectName)
    .filter(option => sisCodeSchema.safeParse(option.value).success)
    .map(option => ({ id: option.value, name: option.label }));
}

async function fetchListPage(
  session: SisSession,
  termId: string,
  kind: LookupKind,
  filterFields = {},
): Promise<HtmlDocument> {
  const { listPath, extraFields } = PAGES[kind];
  const fields = { ...buildLookupFields(termId), ...extraFields, ...filterFields };
  return (await limitBulkRequest(() => session.fetchPage(listPath, fields))).$;
}

export function loadUnitTeachers(
  session: SisSession,
  termId: string,
  unitId: string,
): Promise<LookupEntry[]> {
  return loadSharedPage(entryCache, session, `${termId}/teacher/${unitId}`, async () => {
    const $ = await fetchListPage(session, termId, 'teacher', { unit: unitId });
    return parseEntries($, PAGES.teacher.idField);
  });
}

async function fetchEntries(
  session: SisSession,
  termId: string,
  kind: LookupKind,
): Promise<LookupEntry[]> {
  const $ = await fetchListPage(session, termId, kind);
  if (kind === 'room') return parseEntries($, PAGES.room.idField);
  // Teachers are listed per unit, and one teacher can belong to several units.
  const teachersByUnit = await Promise.all(
    parseEntries($, 'unit').map(({ id }) => loadUnitTeachers(session, termId, id)),
  );
  return [...new Map(teachersByUnit.flat().map(teacher => [teacher.id, teacher])).values()];
}

export function loadLookupEntries(
  session: SisSession,
  termId: string,
  kind: LookupKind,
): Promise<LookupEntry[]> {
  return loadSharedPage(entryCache, session, `${termId}/${kind}`, () =>
    fetchEntries(session, termId, kind),
  );
}

export function loadLookupTable(
  session: SisSession,
  termId: string,
  kind: LookupKind,
  entry: LookupEntry,
): Promise<LookupTable> {
  const { timetablePath, idField, extraFields, parseTimetable } = PAGES[kind];
  const fields = { ...buildLookupFields(termId), ...extraFields, [idField]: entry.id };
  return loadSharedPage(tableCache, session, `${termId}/${kind}/${entry.id}`, async () => {
    const page = await limitBulkRequest(() => session.fetchPage(timetablePath, fields));
    return parseTimetable(page.$, entry.name);
  });
}
