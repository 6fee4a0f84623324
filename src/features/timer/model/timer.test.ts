import { MINUTE_MS } from '@nextbell/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatClockDigits } from '@/shared/i18n/format';
import { parseTaipeiTime } from '../../../../test/support/time';
import {
  getElapsedMs,
  getEndTime,
  getTimerStatus,
  pauseTimer,
  planBreak,
  resumeTimer,
} from './timer';

const parseTime = time => parseTaipeiTime(`2026-10-20 ${time}`);
const TIMER = {
  id: 'timer',
  mode: 'pomodoro',
  subject: { course: null, task: null },
  round: 1,
  targetMs: 25 * MINUTE_MS,
  closedIntervals: [],
  resumedAt: parseTime('14:00'),
};

test('a pause delays the end by its length', () => {
  const timer = resumeTimer(pauseTimer(TIMER, parseTime('14:10')), parseTime('14:40'));

  expect(getEndTime(timer)).toBe(parseTime('14:55'));
});

test('a finished timer cannot be paused', () => {
  const now = parseTime('14:25');

  expect(getTimerStatus(pauseTimer(TIMER, now), now)).toBe('finished');
});

test('a clock that was set back gives no negative elapsed time', () => {
  expect(getElapsedMs(TIMER, parseTime('13:00'))).toBe(0);
});

test('every fourth break is long', () => {
  const breakMinutes = [1, 2, 3, 4, 5].map(
    round => planBreak({ ...TIMER, round }).targetMs / MINUTE_MS,
  );

  expect(breakMinutes).toEqual([5, 5, 5, 15, 5]);
});

test('the elapsed time is the sum of the running times, up to the target', () => {
  const durationMs = fc.nat(10 * MINUTE_MS);
  fc.assert(
    fc.property(fc.array(fc.record({ runMs: durationMs, pauseMs: durationMs })), steps => {
      let timer = TIMER;
      let now = TIMER.resumedAt;
      for (const { runMs, pauseMs } of steps) {
        timer = resumeTimer(pauseTimer(timer, now + runMs), now + runMs + pauseMs);
        now += runMs + pauseMs;
      }

      const totalRunMs = steps.reduce((total, { runMs }) => total + runMs, 0);
      expect(getElapsedMs(timer, now)).toBe(Math.min(totalRunMs, TIMER.targetMs));
    }),
  );
});

test.each([
  [0, '00:00'],
  [1499, '24:59'],
  [3600, '1:00:00'],
])('%i seconds are shown as %s', (seconds, expected) => {
  expect(formatClockDigits(seconds)).toBe(expected);
});
