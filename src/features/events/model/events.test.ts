import { expect, test } from 'vitest';
import { applyLanguage } from '@/app/locales';
import {
  createEvent as createCalendarEvent,
  createCourse,
  createSchedule,
  createSlot,
} from '../../../../test/support/schedule';
import { parseTaipeiTime } from '../../../../test/support/time';
import { planEventReminders } from './eventReminders';
import { getSignUpStatus, listEventClashes, listEventVenues } from './events';

await applyLanguage('en');

const NOW = parseTaipeiTime('2026-10-19 09:00');
/** Tuesdays from 10:10 to 12:00. */
const COURSES = [createCourse('Algebra', [createSlot(2, 3, 4)])];

function createEvent(ranges, fields = {}) {
  const sessions = ranges.map(([start, end]) => ({
    start: parseTaipeiTime(`2026-${start}`),
    end: parseTaipeiTime(`2026-${end}`),
  }));
  return { id: '1', title: 'Talk', sessions, signUpDeadline: null, ...fields };
}

test.each([
  ['overlaps the class', ['10-20 11:30', '10-20 13:00'], 1],
  ['starts as the class ends', ['10-20 12:00', '10-20 13:00'], 0],
  ['lasts all day', ['10-20 00:00', '10-21 00:00'], 0],
  ['starts early and states no end', ['10-20 07:00', '10-21 00:00'], 0],
])('clashes of an event that %s', (_description, range, expectedCount) => {
  expect(listEventClashes(createSchedule(COURSES), createEvent([range]), NOW)).toHaveLength(
    expectedCount,
  );
});

test('an event on a holiday has no clash', () => {
  const schedule = createSchedule(COURSES, {
    events: [createCalendarEvent('holiday', '2026-10-20')],
  });

  expect(listEventClashes(schedule, createEvent([['10-20 10:00', '10-20 12:00']]), NOW)).toEqual(
    [],
  );
});

test.each([
  ['is ahead', [['10-20 10:00', '10-20 12:00']], 'open'],
  ['states no date', [], 'open'],
  ['has ended', [['10-18 10:00', '10-18 12:00']], 'closed'],
])('sign-up without a deadline for an event that %s', (_description, ranges, expectedStatus) => {
  const event = createEvent(ranges, { signUpUrl: 'https://forms.example/1' });

  expect(getSignUpStatus(event, NOW)).toBe(expectedStatus);
});

test('reminds before sign-up closes, on the previous evening and an hour ahead', () => {
  const event = createEvent([['10-23 13:30', '10-23 16:30']], {
    signUpDeadline: parseTaipeiTime('2026-10-22 12:00'),
  });

  expect(planEventReminders(event).map(reminder => reminder.fireAt)).toEqual(
    ['2026-10-21 20:00', '2026-10-22 20:00', '2026-10-23 12:30'].map(parseTaipeiTime),
  );
});

test('an event on consecutive days reminds only of its first day', () => {
  const firstDay = ['10-20 09:00', '10-20 17:00'];

  expect(planEventReminders(createEvent([firstDay, ['10-21 09:00', '10-21 17:00']]))).toEqual(
    planEventReminders(createEvent([firstDay])),
  );
});

test('a day’s venues are those of its located events', () => {
  const location = { campusId: 'A', room: { buildingCode: 'G' } };
  const events = [
    createEvent([['10-19 00:00', '10-24 00:00']], { id: 'running', ...location }),
    createEvent([['10-21 09:00', '10-21 10:00']], { id: 'tomorrow', ...location }),
    createEvent([['10-20 09:00', '10-20 10:00']], { id: 'online' }),
  ];

  expect(listEventVenues(events, '2026-10-20')).toMatchObject([{ id: 'running' }]);
});
