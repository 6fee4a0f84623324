import { DAY_MS } from '@nextbell/contract';
import { expect, vi } from 'vitest';
import { signIn } from '@/features/auth/data/session';
import { getRollQuery } from '@/features/schedule';
import { test } from '../../../../test/support/backendTest';
import { thirdYearLogin } from '../../../../test/support/logins';
import { createTestPhone } from '../../../../test/support/runtime';
import { attendanceContribution } from './contribution';

async function signInYesterday(backend) {
  const phone = createTestPhone(backend);
  const runtime = await phone.launch();
  await signIn(runtime, thirdYearLogin, null);
  phone.device.clock.now += DAY_MS;
  return runtime;
}

test('a stale timetable and roll are refreshed in one call', async ({ backend }) => {
  const runtime = await signInYesterday(backend);
  const sendCall = vi.spyOn(runtime.api, 'call');

  await attendanceContribution.service.refresh(runtime);

  expect(sendCall.mock.calls.map(([call]) => call.name)).toEqual(['getTimetable']);
});

test('the roll is refreshed although the timetable page is unreadable', async ({ backend }) => {
  const runtime = await signInYesterday(backend);
  await backend.school.configure({ fault: 'garbage', faultPath: 'ag222' });

  await attendanceContribution.service.refresh(runtime);

  expect(runtime.records.get(getRollQuery('115-1').record).entries).not.toEqual([]);
});
