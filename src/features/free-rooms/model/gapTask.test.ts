import { expect, test } from 'vitest';
import { parseTaipeiTime } from '../../../../test/support/time';
import { findTaskForGap } from './gapTask';

const lunchBreak = {
  start: parseTaipeiTime('2026-10-20 12:00'),
  end: parseTaipeiTime('2026-10-20 13:00'),
};
const [overdue, tonight, nextWeek] = [
  '2026-10-19 18:00',
  '2026-10-20 23:59',
  '2026-10-27 12:00',
].map(time => ({ due: parseTaipeiTime(time) }));

test('selects the most urgent task that is not overdue', () => {
  expect(findTaskForGap([overdue, tonight, nextWeek], lunchBreak)).toBe(tonight);
});

test('selects an overdue task if there is no other', () => {
  expect(findTaskForGap([overdue], lunchBreak)).toBe(overdue);
});

test('selects no task for 20 minutes', () => {
  expect(
    findTaskForGap([tonight], { ...lunchBreak, end: parseTaipeiTime('2026-10-20 12:20') }),
  ).toBeNull();
});
