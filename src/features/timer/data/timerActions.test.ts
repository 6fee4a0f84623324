import { MINUTE_MS } from '@nextbell/contract';
import { beforeEach, expect, test, vi } from 'vitest';
import { launchWithOwner } from '../../../../test/support/localRuntime';
import { createTestPhone } from '../../../../test/support/runtime';
import { listStudySessions } from '../model/history';
import { studyHistoryRecords, timerRecord } from './records';
import { startTimer, stopTimer } from './timerActions';
import { timerContribution } from './timerContribution';

const PLAN = {
  mode: 'pomodoro',
  subject: { course: null, task: null },
  round: 1,
  targetMs: 25 * MINUTE_MS,
};

let phone;
let runtime;

beforeEach(async () => {
  phone = createTestPhone();
  runtime = await launchWithOwner(phone);
  await startTimer(runtime, PLAN);
});

function advanceClock(minutes) {
  phone.device.clock.now += minutes * MINUTE_MS;
}

async function listMinutesAfterRelaunch() {
  const history = await (await launchWithOwner(phone)).records.loadAll(studyHistoryRecords);
  return listStudySessions(history, phone.device.clock.now).map(({ seconds }) => seconds / 60);
}

test('a pomodoro that ends while the app is closed counts for its length', async () => {
  advanceClock(600);

  expect(await listMinutesAfterRelaunch()).toEqual([25]);
});

test('a break is not counted', async () => {
  advanceClock(25);
  await startTimer(runtime, { ...PLAN, mode: 'break' });
  advanceClock(5);
  await stopTimer(runtime);

  expect(await listMinutesAfterRelaunch()).toEqual([25]);
});

test('less than a minute is not counted', async () => {
  advanceClock(0.5);
  await stopTimer(runtime);

  expect(await listMinutesAfterRelaunch()).toEqual([]);
});

test('a failure between storing the session and clearing the timer counts it once', async () => {
  advanceClock(10);
  vi.spyOn(phone.device.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  await expect(stopTimer(runtime)).rejects.toMatchObject({ code: 'storage-failed' });

  expect(await listMinutesAfterRelaunch()).toEqual([10]);
});

test('the timer keeps running if its session cannot be stored', async () => {
  advanceClock(10);
  vi.spyOn(phone.device.storage, 'setMany').mockRejectedValue(new Error('ENOSPC'));

  await expect(stopTimer(runtime)).rejects.toMatchObject({ code: 'storage-failed' });

  expect(runtime.records.get(timerRecord)).toMatchObject(PLAN);
});

test('the local data counts stored sessions and the current timer', async () => {
  advanceClock(25);
  await startTimer(runtime, PLAN);

  expect(timerContribution.localData.listItems(runtime.records)).toMatchObject([
    { label: '2 study sessions' },
  ]);
});
