import { MINUTE_MS, toDayInterval } from '@nextbell/contract';
import { expect, test } from 'vitest';
import { getWeekRange } from '@/shared/schedule/calendar';
import { parseTaipeiTime } from '../../../../test/support/time';
import { getStreak, listCourseTotals, sumMinutes } from './statistics';

function createSession(startTime, minutes, course = null) {
  const start = parseTaipeiTime(startTime);
  return { subject: { course }, intervals: [{ start, end: start + minutes * MINUTE_MS }] };
}

test('a session across midnight is split between the two days', () => {
  const sessions = [createSession('2026-10-19 23:40', 50)];

  expect(sumMinutes(sessions, toDayInterval('2026-10-19'))).toBe(20);
  expect(sumMinutes(sessions, toDayInterval('2026-10-20'))).toBe(30);
});

test('totals are per course, largest first', () => {
  const course = { id: 'algebra' };
  const sessions = [
    createSession('2026-10-20 08:00', 30),
    createSession('2026-10-20 09:00', 25, course),
    createSession('2026-10-20 10:00', 25, course),
    createSession('2026-10-19 10:00', 25, { id: 'logic' }),
  ];

  expect(listCourseTotals(sessions, toDayInterval('2026-10-20'))).toEqual([
    { course, minutes: 50 },
    { course: null, minutes: 30 },
  ]);
});

test.each([
  ['includes today', '2026-10-20', 2],
  ['holds during the following day', '2026-10-21', 2],
  ['ends after a day without a session', '2026-10-22', 0],
])('the streak %s', (_, today, currentDays) => {
  const sessions = [10, 11, 12, 19, 20, 20].map(day => createSession(`2026-10-${day} 07:00`, 25));

  expect(getStreak(sessions, today)).toEqual({ currentDays, longestDays: 3 });
});

test('a session that ends at midnight does not count for the next day', () => {
  expect(getStreak([createSession('2026-10-19 23:35', 25)], '2026-10-20').currentDays).toBe(1);
});

test('Sunday is the last day of its week', () => {
  expect(getWeekRange('2026-10-25')).toEqual({ startDate: '2026-10-19', endDate: '2026-10-25' });
});
