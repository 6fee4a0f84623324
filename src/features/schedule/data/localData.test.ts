import { beforeEach, expect, test } from 'vitest';
import { launchWithOwner } from '../../../../test/support/localRuntime';
import { createTestPhone } from '../../../../test/support/runtime';
import { scheduleLocalDataSource } from './localData';
import { getMeetingChangesRecord } from './records';
import { loadSchedule } from './useSchedule';

let runtime;
let schedule;

beforeEach(async () => {
  runtime = await launchWithOwner(createTestPhone());
  schedule = await loadSchedule(runtime);
  await runtime.records.loadAll(scheduleLocalDataSource.listRecords(schedule));
});

test('an unedited timetable adds nothing to the sign-out export', () => {
  expect(scheduleLocalDataSource.listItems(runtime.records, schedule)).toEqual([]);
});

test('a cancelled class is in the sign-out export', async () => {
  const record = getMeetingChangesRecord(schedule.termId);
  await runtime.records.update(record, changes => ({ ...changes, cancelledIds: ['meeting'] }));

  expect(scheduleLocalDataSource.listItems(runtime.records, schedule)).toMatchObject([
    { key: 'timetableEdits', value: { [record.key]: { cancelledIds: ['meeting'] } } },
  ]);
});
