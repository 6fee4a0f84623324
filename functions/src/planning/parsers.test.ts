import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { parseTaipeiTime } from '../../../test/support/time';
import { parseHtml } from '../parsing/html';
import { removeStudentReferences } from './courseNotes';
import { extractPhases, parseCreditLimits } from './enrolment';
import { parseRoomTimetable } from './lookups';
import { parseVenueBookings } from './venueBookings';

describe('removeStudentReferences', () => {
  test.each([
    ['修課學生：G00000009 虛構甲；虛構乙\n虛構丙', ''],
    ['選課學生: 虛構丙 (一)', ''],
    ['※限Ｍ０００００００９修習。※須經教師同意。', '※須經教師同意。'],
    ['全英語授課。限王小明修習。', '全英語授課。'],
    ['保留給 u1234****', ''],
  ])('reduces %j to %j', (note, expectedNote) => {
    expect(removeStudentReferences(note)).toBe(expectedNote);
  });

  test.each([
    '限本系學生修習。',
    '修課學生須自備電腦。',
    '學號末碼雙號選讀。',
    '指導費 16000 元。',
  ])('keeps %j', note => {
    expect(removeStudentReferences(note)).toBe(note);
  });

  test('removes a student ID from any surrounding text', () => {
    fc.assert(
      fc.property(
        fc.string(),
        fc.stringMatching(/^[UGM]\d{8}$/),
        fc.string(),
        (before, id, after) => {
          expect(removeStudentReferences(before + id + after)).not.toContain(id);
        },
      ),
    );
  });
});

describe('extractPhases', () => {
  test('reads a span with times', () => {
    expect(extractPhases(['第１階段：12/14（一）12:30～12/18（五）17:00'], '2026-11-30')).toEqual([
      {
        kind: 'first',
        start: parseTaipeiTime('2026-12-14 12:30'),
        end: parseTaipeiTime('2026-12-18 17:00'),
      },
    ]);
  });

  test.each([
    '第一階段結果於12月22日公告',
    '第二階段時間另行通知',
    '第一階段：大四12月14日，大三12月16日',
  ])('ignores %j', text => {
    expect(extractPhases([text], '2026-11-30')).toEqual([]);
  });
});

test.each([parseRoomTimetable, parseVenueBookings, parseCreditLimits])(
  '%o rejects an unrelated page',
  parse => {
    expect(() => parse(parseHtml('<h1>Apache Tomcat</h1>'))).toThrow(
      expect.objectContaining({ code: 'page-unrecognized' }),
    );
  },
);

test('a booking with an unrecognized time blocks the whole day', () => {
  const $ = parseHtml(
    '<table><tr><td>場地<td>日期<td>時間<tr><td>博愛 G313<td>115/10/20<td>另訂</table>',
  );

  expect(parseVenueBookings($).items).toMatchObject([
    { start: parseTaipeiTime('2026-10-20 00:00'), end: parseTaipeiTime('2026-10-21 00:00') },
  ]);
});
