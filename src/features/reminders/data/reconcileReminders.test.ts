import { DAY_MS, HOUR_MS } from '@nextbell/contract';
import { expect, test, vi } from 'vitest';
import { createMemoryDevice } from '../../../../test/support/memoryDevice';
import { openStore } from '../../../../test/support/recordStore';
import { planRemindersOfType } from '../../../../test/support/reminderPlan';
import { createCourse, createSchedule, createSlot } from '../../../../test/support/schedule';
import { parseTaipeiTime } from '../../../../test/support/time';
import { reminderTypes } from '../model/types';
import { reconcileReminders } from './reconcileReminders';

const TERM_START = parseTaipeiTime('2026-09-07 00:00');
const twelveSlots = [1, 2, 3, 4].flatMap(weekday =>
  [1, 3, 6].map(period => createSlot(weekday, period, period)),
);
const schedule = createSchedule([createCourse('course', twelveSlots)]);
const planClasses = now => planRemindersOfType('class', { schedule }, now);
const alert = { id: 'alert', type: reminderTypes.closure, fireAt: TERM_START };

function createReconciler() {
  const { notifier, storage, clock } = createMemoryDevice();
  const records = openStore({ storage, clock });
  const options = { notifier, records, scheduledContent: new Map(), isCancelled: () => false };
  return {
    notifier,
    reconcile: (plan, now = TERM_START, overrides = {}) =>
      reconcileReminders({ ...options, plan, now, ...overrides }),
  };
}

test('keeps only the 64 soonest reminders pending', async () => {
  const { notifier, reconcile } = createReconciler();
  const plan = planClasses(TERM_START);

  await reconcile(plan);

  expect(plan.length).toBeGreaterThan(64);
  expect([...notifier.pending.keys()]).toEqual(plan.slice(0, 64).map(({ id }) => id));
});

test('adds later reminders on a later run', async () => {
  const { notifier, reconcile } = createReconciler();
  await reconcile(planClasses(TERM_START));

  await reconcile(planClasses(TERM_START + DAY_MS), TERM_START + DAY_MS);

  expect(notifier.pending.has(planClasses(TERM_START)[64].id)).toBe(true);
});

test('does not reschedule an unchanged plan', async () => {
  const { notifier, reconcile } = createReconciler();
  await reconcile(planClasses(TERM_START));
  const scheduleSpy = vi.spyOn(notifier, 'schedule');

  await reconcile(planClasses(TERM_START));

  expect(scheduleSpy).not.toHaveBeenCalled();
});

test('cancels reminders that an earlier launch scheduled', async () => {
  const { notifier, reconcile } = createReconciler();
  await reconcile(planClasses(TERM_START));

  await reconcile([], TERM_START, { scheduledContent: new Map() });

  expect(notifier.pending.size).toBe(0);
});

test('delivers an overdue alert once', async () => {
  const { notifier, reconcile } = createReconciler();

  await reconcile([alert]);
  await reconcile([alert], TERM_START + HOUR_MS, { scheduledContent: new Map() });

  expect(notifier.delivered).toHaveLength(1);
});

test('retries an alert whose delivery failed', async () => {
  const { notifier, reconcile } = createReconciler();
  vi.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('Notifier unavailable'));
  await expect(reconcile([alert])).rejects.toThrow('Notifier unavailable');

  await reconcile([alert], TERM_START + HOUR_MS);

  expect(notifier.delivered).toHaveLength(1);
});

test('leaves nothing pending when the student signs out midway', async () => {
  const { notifier, reconcile } = createReconciler();
  const scheduleSpy = vi.spyOn(notifier, 'schedule');

  await reconcile(planClasses(TERM_START), TERM_START, {
    isCancelled: () => scheduleSpy.mock.calls.length > 0,
  });

  expect(notifier.pending.size).toBe(0);
});
