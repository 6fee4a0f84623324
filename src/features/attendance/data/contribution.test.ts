import { DAY_MS } from '@nextbell/contract';
import { expect, vi } from 'vitest';
import { getRollQuery } from '@/features/schedule';
import { test } from '../../../../test/support/signedInTest';
import { attendanceContribution } from './contribution';

test('a stale timetable and roll are refreshed in one call', async ({ phone, runtime }) => {
  phone.device.clock.now += DAY_MS;
  const sendCall = vi.spyOn(runtime.api, 'call');

  await attendanceContribution.service.refresh(runtime);

  expect(sendCall.mock.calls.map(([call]) => call.name)).toEqual(['getTimetable']);
});

test('the roll is refreshed although the timetable page is unreadable', async ({
  backend,
  phone,
  runtime,
}) => {
  phone.device.clock.now += DAY_MS;
  await backend.school.configure({ fault: 'garbage', faultPath: 'ag222' });

  await attendanceContribution.service.refresh(runtime);

  expect(runtime.records.get(getRollQuery('115-1').record).entries).not.toEqual([]);
});
