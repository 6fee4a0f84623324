import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseRoom } from './room';

test.each([
  ['博愛G313', 'G313', 'A', 'G', 3],
  ['博愛B101舞蹈教室(一)', 'B101', 'A', 'B', 1],
  ['天母B606（50人）', 'B606', 'B', 'B', 6],
  ['天母 C311a 教室', 'C311a', 'B', 'C', 3],
  ['博愛Ｇ３１３', 'G313', 'A', 'G', 3],
  ['博愛 g 313 ', 'G313', 'A', 'G', 3],
  ['博愛 Main  Hall 2', 'Main Hall 2', 'A', null, null],
  ['博愛CB105D', 'CB105D', 'A', 'C', -1],
  ['博愛AB04', 'AB04', 'A', 'A', -1],
  ['天母Bb204', 'Bb204', 'B', 'B', -2],
  ['天母EB1樓109多功能教室', 'EB1樓109多功能教室', 'B', 'E', -1],
  ['天母C地下2樓射擊教室', 'C地下2樓射擊教室', 'B', 'C', -2],
  ['天母B9樓射箭場地', 'B9樓射箭場地', 'B', 'B', 9],
  ['博愛中正堂3F籃球場', '中正堂3F籃球場', 'A', 'B', 3],
  ['博愛公誠樓第1會議廳', '公誠樓第1會議廳', 'A', 'G', null],
  ['天母D電腦教室(一)', 'D電腦教室(一)', 'B', 'D', null],
  ['天母B1樓挑空區', 'B1樓挑空區', 'B', null, null],
  ['天母E7PLAY三重館(保齡)', 'E7PLAY三重館(保齡)', 'B', null, null],
  ['博愛田徑場', '田徑場', 'A', null, null],
])('parses %s', (text, label, campusId, buildingCode, floor) => {
  expect(parseRoom(text, null)).toEqual({ label, campusId, buildingCode, floor });
});

test.each(['教室未定', '博愛 教室未定', '', '1600-1800', '5/30、6/6', '三'])(
  'returns null for "%s"',
  text => {
    expect(parseRoom(text, 'A')).toBeNull();
  },
);

test('uses defaultCampusId when the text has no campus prefix', () => {
  expect(parseRoom('C502', 'B')).toMatchObject({ campusId: 'B', buildingCode: 'C' });
});

test('returns no floor for text without a digit', () => {
  const text = fc.string({ unit: fc.constantFrom(...'博愛天母ABCEbF地下樓室場() ') });
  fc.assert(fc.property(text, value => (parseRoom(value, 'A')?.floor ?? null) === null));
});
