import { DAY_MS } from '@nextbell/contract';
import { expect } from 'vitest';
import { campusStatusQuery } from '@/features/campus-status';
import { test } from '../../../../test/support/signedInTest';
import { getReminderStore, syncReminders } from './syncReminders';

function announceClosure({ device, records }) {
  const now = device.clock.getNow();
  const decisions = [{ start: now, end: now + DAY_MS, isClosed: true }];
  return records.cache(campusStatusQuery.record, {
    closures: { alerts: [{ sentence: '停止上課', announcedAt: now, campusIds: ['A'], decisions }] },
    weather: { forecasts: null },
    notices: [],
  });
}

test('a delivered closure alert is not listed as upcoming', async ({ runtime }) => {
  await announceClosure(runtime);

  await syncReminders(runtime);

  const { upcomingReminders } = getReminderStore(runtime).getState();
  expect(runtime.device.notifier.delivered).toMatchObject([{ channel: { id: 'closure' } }]);
  expect(upcomingReminders.map(({ type }) => type.id)).not.toContain('closure');
});
