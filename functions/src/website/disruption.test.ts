import { toClockTime, toSchoolDate } from '@nextbell/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { extractDisruption } from './disruption';

const formatInstant = instant => `${toSchoolDate(instant).slice(5)} ${toClockTime(instant)}`;

function extractIntervals(paragraphs, { title = '停電通知', publishedDate = '2026-10-15' } = {}) {
  const { intervals } = extractDisruption({ title, paragraphs }, publishedDate);
  return intervals.map(({ start, end }) => `${formatInstant(start)} > ${formatInstant(end)}`);
}

describe('intervals', () => {
  test.each([
    '115 年 10 月 21 日（三）上午 8 時至 12 時',
    '１１５／１０／２１ ０８：００～１２：００',
    '115.10.21(週三)8:00-12:00',
    '2026-10-21 08:00–12:00',
    '本(115)年10月21日星期三早上8點到中午12點',
    '十月二十一日上午八時起至中午十二時止',
    '10/21 0800-1200',
    '10月21日8至12時',
    '依據台電115年10月1日來函，訂於10月21日8時至12時停電，請於10月20日前關機',
    '10月21日停電。停電時間：10月21日08:00至12:00。如遇雨順延至10月28日',
  ])('parses %s', text => {
    expect(extractIntervals([text])).toEqual(['10-21 08:00 > 10-21 12:00']);
  });

  test.each([
    ['10月21日下午1時30分至5時', ['10-21 13:30 > 10-21 17:00']],
    ['10月21日22:00至06:00', ['10-21 22:00 > 10-22 06:00']],
    ['10月21日22:00至翌日06:00', ['10-21 22:00 > 10-22 06:00']],
    ['10月23日（五）下午5時至10月26日（一）上午8時', ['10-23 17:00 > 10-26 08:00']],
    ['10月24日至25日', ['10-24 00:00 > 10-26 00:00']],
    ['10/24~25', ['10-24 00:00 > 10-26 00:00']],
    ['10月24、25日', ['10-24 00:00 > 10-25 00:00', '10-25 00:00 > 10-26 00:00']],
    ['10/24、10/31 每日9:00-17:00', ['10-24 09:00 > 10-24 17:00', '10-31 09:00 > 10-31 17:00']],
    ['10月21日下午5點半起', ['10-21 17:30 > 10-22 00:00']],
    ['115年12月31日至1月2日', ['12-31 00:00 > 01-03 00:00']],
  ])('parses %s', (text, expected) => {
    expect(extractIntervals([text])).toEqual(expected);
  });

  test.each([
    [['時間另行通知']],
    [['115年2月30日']],
    [['10月21日（五）']],
    [['公告日期', '115年10月15日']],
    [['上午8時至12時']],
  ])('finds no interval in %j', paragraphs => {
    expect(extractIntervals(paragraphs)).toEqual([]);
  });

  test('finds no interval when nothing gives the year', () => {
    expect(extractIntervals(['10月21日'], { publishedDate: null })).toEqual([]);
  });

  test('combines the title’s date with the body’s hours', () => {
    expect(extractIntervals(['上午8時至12時'], { title: '10/21停電' })).toEqual([
      '10-21 08:00 > 10-21 12:00',
    ]);
  });

  test('finds no interval for a cut that was called off', () => {
    expect(extractIntervals(['10月21日不停電'], { title: '10/21停電取消' })).toEqual([]);
  });

  test('uses only the new date of a postponed cut', () => {
    expect(extractIntervals([], { title: '10/21停電延期至10/28' })).toEqual([
      '10-28 00:00 > 10-29 00:00',
    ]);
  });

  test('returns only valid intervals for arbitrary date-like text', () => {
    const fragment = fc.constantFrom(
      ...'115 年 10 月 21 日 / - 至 、 上午 下午 8 時 :00 30 分 （三） ，'.split(' '),
    );
    fc.assert(
      fc.property(fc.array(fragment, { size: 'medium' }), fragments => {
        const { intervals } = extractDisruption(
          { title: '停水', paragraphs: [fragments.join('')] },
          '2026-10-15',
        );
        return intervals.every(({ start, end }) => Number.isInteger(start) && start < end);
      }),
      { numRuns: 1000 },
    );
  });
});

test.each([
  ['公誠樓停水', { kind: 'water', campusIds: ['A'], buildings: [{ zh: '公誠樓' }] }],
  ['天母校區行政大樓停水停電', { kind: 'waterAndPower', campusIds: ['B'] }],
  ['行政大樓暫停供電', { kind: 'power', campusIds: [], buildings: [{ zh: '行政大樓' }] }],
  ['圖書館休館', { kind: 'library', campusIds: [], buildings: [] }],
])('classifies and locates %s', (title, expected) => {
  expect(extractDisruption({ title, paragraphs: [] }, null)).toMatchObject(expected);
});

test.each(['水塔清洗不停水', '圖書館新書展', '體育館閉館', '不斷電系統採購'])(
  'ignores %s',
  title => {
    expect(extractDisruption({ title, paragraphs: [] }, null)).toBeNull();
  },
);
