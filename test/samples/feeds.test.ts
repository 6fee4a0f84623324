import { readFileSync } from 'node:fs';
import { toClockTime, toSchoolDate } from '@nextbell/contract';
import { parse as parseCsv } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { parseClosureWording } from '../../functions/src/feeds/closureWording';
import { parseProseIntervals } from '../../functions/src/website/proseIntervals';
import { parseTaipeiTime } from '../support/time';
import { getSamplePath, loadSampleJson, readSample } from './samples';

function describeClosures(summary, announcedAtText) {
  const decisions = parseClosureWording(summary, parseTaipeiTime(announcedAtText))?.decisions ?? [];
  return decisions
    .filter(decision => decision.isClosed)
    .map(
      ({ start, end }) =>
        `${toSchoolDate(start).slice(5)} ${toClockTime(start)}-${toClockTime(end)}`,
    )
    .join();
}

test('bikes: counts equal the feed’s row', async () => {
  const path = 'feeds/youbike/youbike_immediate.2026-08-20.json';
  const row = loadSampleJson(path).find(({ sno }) => sno === '500106055');

  expect((await readSample('bikes', path)).stations[0]).toEqual({
    id: row.sno,
    isOpen: true,
    bikeCount: row.available_rent_bikes,
    dockCount: row.available_return_bikes,
  });
});

test.each(['2022-10-20', '2024-12-07'])('bikes: the field names of %s are parsed', async date => {
  const { stations } = await readSample(
    'bikes',
    `feeds/youbike/youbike_immediate.${date}.excerpt.json`,
  );

  expect(stations[0]).toMatchObject({
    bikeCount: expect.any(Number),
    dockCount: expect.any(Number),
  });
});

test('bus: every bundled stop has an estimate', async () => {
  const arrivals = Object.values(
    (await readSample('bus', 'feeds/bus/GetEstimateTime.gz')).arrivalsByPole,
  ).flat();

  expect(arrivals.filter(arrival => arrival.eta !== 'unknown')).toHaveLength(68);
});

test('bus: the stop and route feeds join to the estimates', async () => {
  const { arrivalsByPole } = await readSample(
    'bus',
    'feeds/bus/GetEstimateTime.gz',
    'feeds/bus/GetStop.2026-10-04.excerpt.json',
    'feeds/bus/GetRoute.gz',
  );

  expect(arrivalsByPole).toMatchObject({
    1912: [{ id: 23669, route: { zh: '630' } }],
    6713: [{ id: 23574 }],
  });
});

test('metro: only campus stations are kept', async () => {
  const arrivals = await readSample('metro', 'feeds/metro/stations.2026-11-10.json');

  expect(arrivals.map(({ station, to }) => `${station}>${to}`)).toEqual([
    '中正紀念堂>松山',
    '中正紀念堂>廣慈/奉天宮',
    '明德>廣慈/奉天宮',
  ]);
});

test('forecast: a district has 56 temperatures and 32 blocks', async () => {
  const { B } = await readSample('forecast', 'feeds/weather/F-D0047-061.rest.2025-11-19.json');

  expect([
    B.temperatures.length,
    B.blocks.filter(block => block.condition && block.rainPercent !== null).length,
  ]).toEqual([56, 32]);
});

test('observations: both stations are parsed', async () => {
  expect(
    await readSample('observations', 'feeds/weather/O-A0001-001.file.2026-07-02.json'),
  ).toMatchObject({
    A: { celsius: 33.1, condition: 'clear' },
    B: { celsius: 32.7, humidityPercent: 69 },
  });
});

test('air: the nearest sites are chosen', async () => {
  expect(await readSample('air', 'feeds/air/aqx_p_432.2026-10-02.excerpt.json')).toMatchObject({
    A: { siteName: '萬華' },
    B: { siteName: '士林', aqi: 49 },
  });
});

test('closures: a wind warning is not a closure', async () => {
  expect(await readSample('closures', 'feeds/closures/ncdr-atom.2026-10-22.excerpt.xml')).toEqual({
    isComplete: false,
    alerts: [],
  });
});

test.each([
  ['air', 'feeds/air/bad-key.txt', 'not valid JSON'],
  ['closures', 'feeds/closures/ncdr-login-wall.xml', 'member login'],
  ['forecast', 'feeds/weather/F-D0047-089.file.2025-05-05.json', 'district 63000050'],
  ['board', 'campus/website/school-home-tabs.html', 'no #pageptlist'],
])('%s: %s is rejected', async (kind, path, message) => {
  await expect(readSample(kind, path)).rejects.toThrow(message);
});

test('closures: real wordings, moved to Taipei, give the stated intervals', () => {
  const actual = loadSampleJson('feeds/closures/ncdr-wordings.json').map(
    ({ description, sentDate }) =>
      describeClosures(description.replace(/\][^:]+:/, ']臺北市:'), sentDate),
  );

  // prettier-ignore
  expect(actual).toEqual([
    '07-24 00:00-00:00', '', '07-24 00:00-00:00', '07-26 00:00-00:00', '07-26 00:00-12:00', '07-27 00:00-00:00', '09-30 13:30-00:00',
    '09-30 18:00-00:00', '', '10-04 00:00-00:00', '07-06 12:00-00:00', '07-06 18:00-00:00', '', '',
  ]);
});

test('closures: Taipei’s own wordings give the stated days', () => {
  const rows = parseCsv(readFileSync(getSamplePath('feeds/closures/dgpa-taipei-wordings.csv')), {
    columns: true,
  });

  const actual = rows.map(row =>
    describeClosures(
      `${row.county}:${row.notice_text}`,
      row.page_updated.replaceAll('/', '-'),
    ).replaceAll(' 00:00-00:00', ''),
  );

  expect(actual).toEqual(['10-31', '', '', '10-03', '10-02,10-03', '08-03', '']);
});

test.each([
  ['school-list-grid', { id: '81774', publishedDate: null }],
  ['vendor-list-rows-undated', { id: '148534', publishedDate: null }],
  ['vendor-list-table-date-first', { id: '149096', publishedDate: '2026-06-18' }],
  ['vendor-list-table-title-first', { id: '152183', publishedDate: '2026-09-30' }],
])('board: %s', async (name, expectedFirstItem) => {
  expect((await readSample('board', `campus/website/${name}.html`)).items[0]).toMatchObject(
    expectedFirstItem,
  );
});

test('article: an unrelated article is no disruption', async () => {
  expect(await readSample('article', 'campus/website/school-article.html')).toMatchObject({
    disruption: null,
    attachments: [{ url: expect.stringContaining('international.') }],
  });
});

test('article: an ROC date span in real prose is parsed', async () => {
  const { paragraphs } = await readSample('article', 'campus/website/school-article.html');

  expect(
    parseProseIntervals(
      paragraphs.find(text => text.startsWith('開放時間')),
      null,
    ),
  ).toEqual([
    { start: parseTaipeiTime('2026-10-05 14:00'), end: parseTaipeiTime('2026-10-30 17:00') },
  ]);
});
