import fc from 'fast-check';
import { expect, test } from 'vitest';
import { renderClosureFeed } from '../../../dev/school/feeds';
import { parseTaipeiTime } from '../../../test/support/time';
import { parseClosureAlerts } from './closures';
import { parseClosureWording } from './closureWording';

const announcedAt = parseTaipeiTime('2026-12-31 20:00');
const parseSentence = sentence =>
  parseClosureWording(`[停班停課通知]${sentence}。行政院人事行政總處。`, announcedAt);

test.each([
  ['明天停止上班、停止上課', '2027-01-01 00:00', '2027-01-02 00:00', true],
  ['1/1上午照常上班、停止上課', '2027-01-01 00:00', '2027-01-01 12:00', true],
  ['明天下午1:30起已達停止上班及上課標準', '2027-01-01 13:30', '2027-01-02 00:00', true],
  ['明天下午13:00起停止上班、停止上課', '2027-01-01 13:00', '2027-01-02 00:00', true],
  ['今天晚上未達停止上班、已達停止上課標準', '2026-12-31 18:00', '2027-01-01 00:00', true],
  ['明天未達停止上班及上課標準', '2027-01-01 00:00', '2027-01-02 00:00', false],
])('parses %s', (wording, start, end, isClosed) => {
  expect(parseSentence(`臺北市:${wording}`).decisions).toEqual([
    { start: parseTaipeiTime(start), end: parseTaipeiTime(end), isClosed },
  ]);
});

test.each([
  '尚未宣布消息',
  '明天可能停止上班、停止上課',
  '明天高中以下停止上課',
  '2/30停止上班、停止上課',
  '停止上班、停止上課',
])('makes no decision for %s', wording => {
  expect(parseSentence(`臺北市:${wording}`).decisions).toEqual([]);
});

test.each(['新北市', '臺北市北投區', '臺北市士林區陽明山國民小學'])('ignores area %s', area => {
  expect(parseSentence(`${area}:明天停止上班、停止上課`)).toBeNull();
});

test('limits a district closure to its campus', () => {
  expect(parseSentence('台北市士林區：明天停止上班、停止上課').campusIds).toEqual(['B']);
});

test('makes no decision when an unknown word is inserted anywhere', () => {
  const wording = '明天下午停止上班、停止上課';
  fc.assert(
    fc.property(
      fc.nat(wording.length),
      fc.constantFrom('不', '未', '部分', '山區'),
      (index, word) => {
        expect(
          parseSentence(`臺北市:${wording.slice(0, index)}${word}${wording.slice(index)}`)
            .decisions,
        ).toEqual([]);
      },
    ),
  );
});

test('ignores an exercise alert', () => {
  const feed = renderClosureFeed([{ announcedAt, sentence: '臺北市:明天停止上班、停止上課。' }]);

  expect(parseClosureAlerts(Buffer.from(feed.replace('Actual', 'Exercise')))).toEqual([]);
});
