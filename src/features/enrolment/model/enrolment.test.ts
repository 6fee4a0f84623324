import { expect, test } from 'vitest';
import { createEvent } from '../../../../test/support/schedule';
import { parseTaipeiTime } from '../../../../test/support/time';
import { checkCredits, DEFAULT_CREDIT_LIMITS } from './creditLimits';
import { listPhaseReminders } from './phaseReminders';
import { listPhases, validatePhase } from './phases';

const phase = {
  kind: 'first',
  start: parseTaipeiTime('2026-12-14 12:30'),
  end: parseTaipeiTime('2026-12-18 17:00'),
};
const calendar = {
  terms: [],
  events: [createEvent('deadline', '2026-12-14', { title: { zh: '第一階段選課' } })],
};

test.each([
  [8.5, 'under', 0.5],
  [9, 'within', 0],
  [25, 'within', 0],
  [27, 'over', 2],
])('%d credits are %s the default limits', (credits, status, difference) => {
  expect(checkCredits(credits, DEFAULT_CREDIT_LIMITS)).toEqual({ status, difference });
});

test.each([
  ['calendar', [], []],
  ['notice', [], [phase]],
  ['own', [{ itemId: 'a', snapshot: phase }], [phase]],
])('one phase is listed once, from source %s', (source, ownPhases, announcedPhases) => {
  expect(listPhases(ownPhases, announcedPhases, calendar)).toMatchObject([
    { kind: 'first', source },
  ]);
});

test('a phase reminds the evening before, before it opens and before it closes', () => {
  expect(listPhaseReminders(phase).map(({ fireAt }) => fireAt)).toEqual(
    ['2026-12-13 20:00', '2026-12-14 12:20', '2026-12-18 14:00'].map(parseTaipeiTime),
  );
});

test('a phase without times reminds the evening before and on its last morning', () => {
  const [calendarPhase] = listPhases([], [], calendar);

  expect(listPhaseReminders(calendarPhase).map(({ fireAt }) => fireAt)).toEqual(
    ['2026-12-13 20:00', '2026-12-14 08:00'].map(parseTaipeiTime),
  );
});

test('a phase that closes before it opens is invalid', () => {
  expect(validatePhase({ ...phase, end: phase.start }, phase.start - 1)).toBe('endBeforeStart');
});
