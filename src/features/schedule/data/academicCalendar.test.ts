import { setTimeout as sleep } from 'node:timers/promises';
import { calendar } from '@nextbell/contract/campus/calendar';
import { expect } from 'vitest';
import { refreshQuery } from '@/shared/api/queryClient';
import { CACHE_EXPIRY_MS } from '../../../../test/support/calls';
import { createEvent, createSchedule } from '../../../../test/support/schedule';
import { test } from '../../../../test/support/signedInTest';
import { parseTaipeiTime } from '../../../../test/support/time';
import { mergeCalendars } from '../model/mergeCalendars';
import { academicCalendarQuery } from './queries';
import { loadSchedule } from './useSchedule';

async function fetchCalendar({ backend, runtime }, termIds) {
  await backend.school.sendCommand('calendar', { termIds });
  await sleep(CACHE_EXPIRY_MS);
  await refreshQuery(runtime, { ...academicCalendarQuery, staleTimeMs: 0 });
}

test('a published term that the app does not bundle becomes current', async ({
  backend,
  phone,
  runtime,
}) => {
  await fetchCalendar({ backend, runtime }, ['116-1']);
  phone.device.clock.now = parseTaipeiTime('2027-07-10 12:00');

  const schedule = await loadSchedule(await phone.launch());

  expect(schedule.term).toMatchObject({ id: '116-1', startDate: '2027-09-06' });
});

test('fetching the bundled terms duplicates no event', async ({ backend, runtime }) => {
  await fetchCalendar({ backend, runtime }, ['115-1', '115-2']);

  const { events } = (await loadSchedule(runtime)).campusData.calendar;

  const describeEvent = ({ startDate, endDate, title }) =>
    `${startDate} ${endDate} ${title.zh} ${title.en}`;
  expect(events.map(describeEvent).sort()).toEqual(calendar.events.map(describeEvent).sort());
});

test('a term survives a refresh in which its PDF is no longer linked', async ({
  backend,
  runtime,
}) => {
  await fetchCalendar({ backend, runtime }, ['115-1', '116-1']);

  await fetchCalendar({ backend, runtime }, ['115-1']);

  expect((await loadSchedule(runtime)).campusData.calendar.terms.at(-1).id).toBe('116-1');
});

test('a published term drops withdrawn holidays and keeps cancellations', () => {
  const events = [createEvent('holiday', '2026-10-09'), createEvent('cancelled', '2026-09-24')];
  const { campusData, term } = createSchedule([], { events });

  expect(mergeCalendars(campusData, { terms: [term], events: [] }).events).toEqual([events[1]]);
});
