import { MINUTE_MS } from '@nextbell/contract';
import { expect, test } from 'vitest';
import {
  createCourse,
  createOwnEntry,
  createSchedule,
  createSlot,
} from '../../../../test/support/schedule';
import { parseTaipeiTime } from '../../../../test/support/time';
import { buildReview } from './buildReview';

const COURSES = [
  createCourse('Art', [createSlot(1, 3, 4)]),
  createCourse('Law', [createSlot(3, 1, 4)]),
];
const END_OF_WEEK_2 = '2026-09-20 12:00';

function buildCards(sources = {}, now = END_OF_WEEK_2) {
  const defaults = {
    schedule: createSchedule(COURSES),
    sessions: [],
    tasks: [],
    loans: [],
    grades: null,
  };
  return buildReview({ ...defaults, ...sources }, parseTaipeiTime(now));
}

const findCard = (kind, sources, now) => buildCards(sources, now).find(card => card.kind === kind);

function createSession(date) {
  const start = parseTaipeiTime(`${date} 20:00`);
  return { start, intervals: [{ start, end: start + 25 * MINUTE_MS }] };
}

test('a statistic without data has no card', () => {
  expect(buildCards().map(card => card.kind)).toEqual([
    'cover',
    'classHours',
    'busiestDay',
    'topCourse',
    'summary',
  ]);
});

test('the story is empty until the first class has ended', () => {
  expect(buildCards({}, '2026-09-07 11:00')).toEqual([]);
});

test('class hours count 50-minute periods without their breaks', () => {
  expect(findCard('classHours')).toMatchObject({ hours: 10, classCount: 4 });
});

test('class hours exclude a cleared week', () => {
  const schedule = createSchedule(COURSES, { changes: { clearedWeeks: [2] } });

  expect(findCard('classHours', { schedule }).hours).toBe(5);
});

test('class hours exclude own entries', () => {
  const schedule = createSchedule(COURSES, { customizations: { ownEntries: [createOwnEntry()] } });

  expect(findCard('classHours', { schedule }).hours).toBe(10);
});

test('the busiest day is the weekday with the most class time', () => {
  expect(findCard('busiestDay')).toMatchObject({ weekday: 3, minutes: 400 });
});

test('a streak excludes the days before the term', () => {
  const sessions = ['2026-09-06', '2026-09-07', '2026-09-08', '2026-09-10'].map(createSession);

  expect(findCard('streak', { sessions })).toMatchObject({ dayCount: 2, minutes: 75 });
});

test('tasks count in the term in which they are due', () => {
  const tasks = [
    { state: 'done', due: parseTaipeiTime('2026-06-01 12:00') },
    { state: 'done', due: parseTaipeiTime('2026-10-01 12:00') },
    { state: 'open', due: parseTaipeiTime('2026-09-15 12:00') },
  ];

  expect(findCard('tasks', { tasks })).toMatchObject({ doneCount: 1, totalCount: 2 });
});

test('a book borrowed twice counts once', () => {
  const loans = ['2026-09-08', '2026-09-15'].map(loanDate => ({ title: 'Dune', loanDate }));

  expect(findCard('books', { loans }).titles).toEqual(['Dune']);
});

test('a term with only pending marks has no grades card', () => {
  const grades = { average: null, attempts: [{ name: 'Art', final: { score: null } }] };

  expect(findCard('grades', { grades })).toBeUndefined();
});
