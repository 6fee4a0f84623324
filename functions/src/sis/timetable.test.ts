import fc from 'fast-check';
import { expect, test } from 'vitest';
import { renderPage, renderTable } from '../../../dev/school/sis/markup';
import { toTimetable } from './course';
import { parseSisPage } from './session';
import { parseTimetable } from './timetable';

const HEADERS = ['選課代碼', '科目名稱', '學分', '上課教師/時間/教室'];
const ROW = ['0101', '資料結構', '3.0', '甲 (二)3-4(博愛G312)'];

const parsePage = body => toTimetable('115-1', parseTimetable(parseSisPage(renderPage(body))));
const parseRows = (rows, headers = HEADERS) => parsePage(renderTable(headers, rows));

test('parses separate time, teacher and room columns', () => {
  const headers = ['選課代碼', '科目名稱', '學分', '上課時間', '授課教師', '上課教室'];

  const { courses } = parseRows(
    [['0101', '資料結構', '3', '(二)3-4(四)1', '甲,乙', '博愛G312,天母B205']],
    headers,
  );

  expect(courses).toMatchObject([
    {
      teachers: ['甲', '乙'],
      slots: [
        { weekday: 2, campusId: 'A' },
        { weekday: 4, rooms: [{ label: 'B205' }] },
      ],
    },
  ]);
});

test('returns the same courses for any column order', () => {
  fc.assert(
    fc.property(fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }), order => {
      const reorder = cells => order.map(index => cells[index]);
      expect(parseRows([reorder(ROW)], reorder(HEADERS))).toEqual(parseRows([ROW]));
    }),
  );
});

test('skips and counts an invalid row', () => {
  expect(parseRows([ROW, ['0102', '線性代數']])).toMatchObject({
    courses: [{ code: '0101' }],
    skippedRowCount: 1,
  });
});

test('ignores blank rows and repeated headers', () => {
  expect(parseRows([['', '', '', ''], HEADERS, ROW])).toEqual(parseRows([ROW]));
});

test('merges the rows of one course', () => {
  expect(parseRows([ROW, ROW.with(3, '甲 (四)1(博愛G312)')]).courses).toMatchObject([
    { slots: [{ weekday: 2 }, { weekday: 4 }] },
  ]);
});

test('omits a cancelled course', () => {
  expect(parseRows([ROW.with(1, '資料結構(停開)')]).courses).toEqual([]);
});

test('builds the id from the normalized name when the code is blank', () => {
  expect(parseRows([['', '專題 （Ｉ）', '2', '']]).courses[0].id).toBe('115-1:專題(i)');
});

test('returns no courses for the empty-timetable message', () => {
  expect(parsePage('學生目前無選課資料!').courses).toEqual([]);
});

test('rejects an unknown page instead of returning no courses', () => {
  expect(() => parsePage('<table><tr><td>公告</td></tr></table>')).toThrow(
    'No table has the headers',
  );
});

test('rejects a table without a time column', () => {
  expect(() => parseRows([ROW.slice(0, 3)], HEADERS.slice(0, 3))).toThrow(
    'None of the 1 table rows',
  );
});

test('rejects a page that ends inside its table', () => {
  const truncatedHtml = renderTable(HEADERS, [ROW, ROW]).slice(0, -40);

  expect(() => parseSisPage(truncatedHtml)).toThrow('truncated');
});
