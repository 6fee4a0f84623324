import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseMeetingCell } from './meetingCell';

test.each([
  ['甲 (一)6-8(博愛G313)', { teacher: '甲', weekday: 1, periods: [6, 7, 8], room: '博愛G313' }],
  ['甲 (六)1-2,6-7(C312)', { weekday: 6, periods: [1, 2, 6, 7] }],
  ['甲 (三)3(B101舞蹈教室(一))', { weekday: 3, room: 'B101舞蹈教室(一)' }],
  ['甲時間未定(教室未定)', { teacher: '甲', weekday: null, periods: [], room: '教室未定' }],
  ['(雙週)甲 (日)14', { weeks: 'even', weekday: 7, periods: [14], room: '' }],
  ['教師未定 (三)(博愛G419)', { weekday: 3, periods: [], room: '博愛G419' }],
  ['甲 8(教室未定)', { teacher: '甲', weekday: null, periods: [] }],
  ['甲　（二）３－４（Ｇ３１２）', { weekday: 2, periods: [3, 4], room: 'G312' }],
  ['09:00~11:00', { weekday: null, periods: [] }],
])('parses %s', (cell, expected) => {
  expect(parseMeetingCell(cell)).toMatchObject([expected]);
});

test.each(['甲 (一)0', '甲 (一)15', '甲 (一)5-3'])('rejects the periods of %s', cell => {
  expect(() => parseMeetingCell(cell)).toThrow('Period range');
});

test('round-trips generated cells', () => {
  const entry = fc.record(
    {
      teacher: fc.constantFrom('林示範', '教師未定', 'Jo Example'),
      weeks: fc.constantFrom('every', 'odd', 'even'),
      weekday: fc.integer({ min: 1, max: 7 }),
      periods: fc.uniqueArray(fc.integer({ min: 1, max: 14 }), { minLength: 1 }),
      room: fc.constantFrom('', '博愛G313', '博愛B101舞蹈教室(一)', '天母B606(50人)'),
    },
    { noNullPrototype: true },
  );
  const formatLine = ({ teacher, weeks, weekday, periods, room }) =>
    `${{ every: '', odd: '(單週)', even: '(雙週)' }[weeks]}${teacher} (${'一二三四五六日'[weekday - 1]})${periods}${room && `(${room})`}`;

  fc.assert(
    fc.property(fc.array(entry), entries => {
      expect(parseMeetingCell(entries.map(formatLine).join('\r\n\n  '))).toEqual(entries);
    }),
  );
});
