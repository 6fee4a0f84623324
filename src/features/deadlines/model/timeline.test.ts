import { toDayInterval } from '@nextbell/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { applyLanguage } from '@/app/locales';
import { createSchedule } from '../../../../test/support/schedule';
import { parseTaipeiTime } from '../../../../test/support/time';
import { planDeadlineReminders } from '../data/contribution';
import { listDeadlines, listOverdue, listTermWeeks, listUpcomingWeeks } from './timeline';

await applyLanguage('en');

const NOW = parseTaipeiTime('2026-10-20 09:45');
const { term } = createSchedule([]);

function createItem(kind, startDate, endDate) {
  return { id: `${kind}/${startDate}`, kind, interval: toDayInterval(startDate, endDate) };
}

test('a period is listed in the week of its last day', () => {
  const deadlines = listDeadlines([createItem('deadline', '2026-10-19', '2026-10-30')]);

  expect(listUpcomingWeeks(deadlines, NOW)).toMatchObject([{ startDate: '2026-10-26' }]);
});

test('a notice in progress is listed in the current week', () => {
  const deadlines = listDeadlines([createItem('cut', '2026-10-12', '2026-10-30')]);

  expect(listUpcomingWeeks(deadlines, NOW)).toMatchObject([{ startDate: '2026-10-19' }]);
});

test('a limit keeps the first weeks whole', () => {
  const dates = ['2026-10-12', '2026-10-21', '2026-10-22', '2026-10-28'];
  const deadlines = listDeadlines(dates.map(date => createItem('task', date)));

  expect(listUpcomingWeeks(deadlines, NOW, 1)).toEqual([listUpcomingWeeks(deadlines, NOW)[0]]);
});

test('only tasks and loans become overdue', () => {
  const items = ['task', 'exam', 'loan', 'event'].map(kind => createItem(kind, '2026-10-19'));

  expect(listOverdue(listDeadlines(items), NOW).map(({ kind }) => kind)).toEqual(['task', 'loan']);
});

test.each([
  ['exam', [8]],
  ['task', []],
  ['cut', []],
])('three items of kind %s in week 8 make the heavy weeks %j', (kind, expected) => {
  const items = ['2026-10-26', '2026-10-28', '2026-11-01'].map(date => createItem(kind, date));

  const heavyWeeks = listTermWeeks(term, listDeadlines(items)).filter(({ isHeavy }) => isHeavy);

  expect(heavyWeeks.map(({ week }) => week)).toEqual(expected);
});

test('every task of the term is in exactly one week', () => {
  const { start, end } = toDayInterval(term.startDate, term.endDate);
  fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: start, max: end - 1 })), dueTimes => {
      const deadlines = listDeadlines(
        dueTimes.map(due => ({
          id: String(due),
          kind: 'task',
          interval: { start: due, end: due },
        })),
      );

      expect(listTermWeeks(term, deadlines).flatMap(week => week.deadlines)).toEqual(deadlines);
    }),
  );
});

test('a school deadline reminds on the evening before its last day', () => {
  expect(planDeadlineReminders(createItem('deadline', '2026-10-19', '2026-10-30'))).toMatchObject([
    { fireAt: parseTaipeiTime('2026-10-29 20:00') },
  ]);
});
