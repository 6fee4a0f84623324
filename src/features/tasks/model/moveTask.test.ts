import { toInstant } from '@nextbell/contract';
import { expect, test } from 'vitest';
import { getMovedFields } from './moveTask';

const task = {
  title: 'Essay',
  due: toInstant('2026-10-20', '18:00'),
  reminders: [toInstant('2026-10-20', '17:00')],
};

test('a moved task keeps its time of day', () => {
  expect(getMovedFields(task, '2026-10-23').due).toBe(toInstant('2026-10-23', '18:00'));
});

test('a moved task keeps the lead time of its reminders', () => {
  expect(getMovedFields(task, '2026-10-23').reminders).toEqual([toInstant('2026-10-23', '17:00')]);
});
