import { calendar } from '@nextbell/contract/campus/calendar';
import { expect } from 'vitest';
import { signIn } from '@/features/auth/data/session';
import { refreshQuery } from '@/shared/api/queryClient';
import { test } from '../../../../test/support/backendTest';
import { thirdYearLogin } from '../../../../test/support/logins';
import { createTestPhone } from '../../../../test/support/runtime';
import { createEvent, createSchedule } from '../../../../test/support/schedule';
import { parseTaipeiTime } from '../../../../test/support/time';
import { mergeCalendars } from '../model/mergeCalendars';
import { academicCalendarQuery } from './queries';
import { loadSchedule } from './useSchedule';

async function fetchCalendar(backend, termIds) {
  const phone = createTestPhone(backend);
  const runtime = await phone.launch();
  await signIn(runtime, thirdYearLogin, '');
  await backend.school.sendCommand('calendar', { termIds });
  await refreshQuery(runtime, academicCalendarQuery);
  return { phone, runtime };
}

test('a published term that the app does not bundle becomes current', async ({ backend }) => {
  const { phone } = await fetchCalendar(backend, ['116-1']);
  phone.device.clock.now = parseTaipeiTime('2027-07-10 12:00');

  const schedule = await loadSchedule(await phone.launch());

  expect(schedule.term).toMatchObject({ id: '116-1', startDate: '2027-09-06' });
});

test('fetching the bundled terms duplicates no event', async ({ backend }) => {
  const { runtime } = await fetchCalendar(backend, ['115-1', '115-2']);

  const { events } = (await loadSchedule(runtime)).campusData.calendar;

  const describeEvent = ({ startDate, endDate, title }) =>
    `${startDate} ${endDate} ${title.zh} ${title.en}`;
  expect(events.map(describeEvent).sort()).toEqual(calendar.events.map(describeEvent).sort());
});

test('a term survives a refresh in which its PDF is unreadable', async ({ backend }) => {
  const { runtime } = await fetchCalendar(backend, ['115-1', '116-1']);
  await backend.school.sendCommand('calendar', { scannedTermIds: ['116-1'] });

  await refreshQuery(runtime, { ...academicCalendarQuery, staleTimeMs: 0 });

  expect((await loadSchedule(runtime)).campusData.calendar.terms.at(-1).id).toBe('116-1');
});

test('a published term drops withdrawn holidays and keeps cancellations', () => {
  const events = [createEvent('holiday', '2026-10-09'), createEvent('cancelled', '2026-09-24')];
  const { campusData, term } = createSchedule([], { events });

  expect(mergeCalendars(campusData, { terms: [term], events: [] }).events).toEqual([events[1]]);
});
