import { setTimeout as sleep } from 'node:timers/promises';
import { getCampusStatusCall } from '@nextbell/contract/campusStatus';
import { getTransitCall } from '@nextbell/contract/transit';
import { describe, expect } from 'vitest';
import { DEFAULT_NOW } from '../../../dev/environment';
import { test } from '../../../test/support/backendTest';
import { CACHE_EXPIRY_MS } from '../../../test/support/calls';
import { parseTaipeiTime } from '../../../test/support/time';

const identity = { uid: 'student' };
const loadTransit = (backend, from = DEFAULT_NOW) =>
  backend.call(getTransitCall, { from }, identity);
const loadStatus = backend => backend.call(getCampusStatusCall, {}, identity);

describe('getTransit', () => {
  test('reduces city-sized feeds to under 10 KB', async ({ backend }) => {
    await backend.school.sendCommand('feeds', { cityScale: 1 });

    const transit = await loadTransit(backend);

    expect(Object.values(transit)).not.toContain(null);
    expect(Buffer.byteLength(JSON.stringify(transit))).toBeLessThan(10_000);
  });

  test('translates negative estimates into states', async ({ backend }) => {
    const etas = Object.values((await loadTransit(backend)).buses.arrivalsByPole)
      .flat()
      .map(arrival => arrival.eta);

    expect(etas).toEqual(expect.arrayContaining(['notDeparted', 'skipped', 'noService']));
  });

  test('keeps the other modes when one feed fails', async ({ backend }) => {
    await backend.school.configure({ fault: 'garbage', faultPath: 'GetEstimateTime' });

    expect(await loadTransit(backend)).toMatchObject({
      buses: null,
      bikes: { stations: expect.any(Array) },
    });
  });

  test('uses the bundled stops when the stop feed fails', async ({ backend }) => {
    await backend.school.configure({ fault: 'down', faultPath: 'GetStop' });

    expect((await loadTransit(backend)).buses.arrivalsByPole[1878]).toHaveLength(3);
  });

  test('uses Friday’s metro timetable shortly after midnight on Saturday', async ({ backend }) => {
    const { metroSchedule } = await loadTransit(backend, parseTaipeiTime('2026-10-24 00:10'));

    expect(metroSchedule.services[0].minutes).toEqual([2, 8, 14]);
  });

  test('makes one upstream request per feed for 200 concurrent callers', async ({ backend }) => {
    backend.settings.MAX_CACHE_TTL_MS = undefined;

    await Promise.all(Array.from({ length: 200 }, () => loadTransit(backend)));

    expect(await backend.school.countRequests('/feeds/')).toBe(6);
  });

  test('does not request a failed feed again at once', async ({ backend }) => {
    backend.settings.MAX_CACHE_TTL_MS = undefined;
    await backend.school.configure({ fault: 'garbage', faultPath: 'youbike' });

    await loadTransit(backend);
    await loadTransit(backend);

    expect(await backend.school.countRequests('youbike')).toBe(1);
  });

  test.for(['down', 'hang'])(
    'serves the stale copy, with its own timestamp, on the fault %s',
    async (fault, { backend }) => {
      const { bikes } = await loadTransit(backend);
      backend.settings.UPSTREAM_TIMEOUT_MS = undefined;
      await backend.school.configure({ fault, clockOffsetMs: 0 });
      await sleep(CACHE_EXPIRY_MS);

      expect((await loadTransit(backend)).bikes).toEqual(bikes);
    },
  );
});

describe('getCampusStatus', () => {
  test('extracts a water cut from a board', async ({ backend }) => {
    expect((await loadStatus(backend)).notices[0]).toMatchObject({
      kind: 'water',
      buildings: [{ en: 'Gongcheng Building' }],
      intervals: [
        { start: parseTaipeiTime('2026-10-21 08:00'), end: parseTaipeiTime('2026-10-21 12:00') },
      ],
    });
  });

  test('keeps the other boards when one fails', async ({ backend }) => {
    await backend.school.configure({ fault: 'down', faultPath: '403-1900' });

    expect(await loadStatus(backend)).toMatchObject({
      failedBoardIds: ['general-affairs'],
      notices: [{ kind: 'library' }],
    });
  });

  test('uses the second air quality site when the first has no reading', async ({ backend }) => {
    expect((await loadStatus(backend)).weather.airQuality.B).toMatchObject({
      siteName: '中山',
      aqi: 58,
      pm25: null,
    });
  });

  test('works without the air and closure keys', async ({ backend }) => {
    Object.assign(backend.settings, { AIR_QUALITY_URL: '', CLOSURES_MEMBER_URL: '' });

    expect(await loadStatus(backend)).toMatchObject({
      weather: { airQuality: null, forecasts: { A: {} } },
      closures: { isComplete: false },
    });
  });

  test('reports closures as unknown once the member feed fails', async ({ backend }) => {
    expect((await loadStatus(backend)).closures.isComplete).toBe(true);
    await backend.school.configure({ fault: 'garbage', faultPath: 'RssAtomFeed' });
    await sleep(CACHE_EXPIRY_MS);

    expect((await loadStatus(backend)).closures.isComplete).toBe(false);
  });
});
