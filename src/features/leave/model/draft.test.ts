import { expect, test } from 'vitest';
import {
  createCourse,
  createEvent,
  createSchedule,
  createSlot,
} from '../../../../test/support/schedule';
import { parseTaipeiTime } from '../../../../test/support/time';
import { fillDays } from './classPeriods';
import { createDraft, validateDraft } from './draft';
import { changeRange, createLinkedDraft, createSickDraft } from './initialDraft';

const MONDAY = '2026-10-19';
const TUESDAY = '2026-10-20';
const WEDNESDAY = '2026-10-21';
const COURSES = [
  createCourse('A', [createSlot(2, 3, 4)]),
  createCourse('B', [createSlot(2, 6, 7), createSlot(3, 1, 2)]),
];
const schedule = createSchedule(COURSES);
const validDraft = createDraft({
  startDate: TUESDAY,
  endDate: TUESDAY,
  days: [{ date: TUESDAY, periods: [3] }],
  reason: '看診',
});

test.each([
  ['09:45', [3, 4, 6, 7]],
  ['11:30', [4, 6, 7]],
  ['15:00', []],
])('sick leave at %s covers periods %j', (time, expected) => {
  const { days } = createSickDraft(schedule, parseTaipeiTime(`${TUESDAY} ${time}`), '');

  expect(days.flatMap(day => day.periods)).toEqual(expected);
});

test('fillDays skips a holiday', () => {
  const holidaySchedule = createSchedule(COURSES, { events: [createEvent('holiday', TUESDAY)] });

  expect(fillDays(holidaySchedule, { startDate: TUESDAY, endDate: WEDNESDAY })).toEqual([
    { date: WEDNESDAY, periods: [1, 2] },
  ]);
});

test('fillDays skips the student’s own entries', () => {
  const ownEntries = [{ ...schedule.courses[0], isOwnEntry: true }];

  expect(fillDays({ ...schedule, courses: [], ownEntries }, validDraft)).toEqual([]);
});

test('extending the range keeps the chosen periods and fills the new day', () => {
  expect(
    changeRange(schedule, validDraft, { startDate: TUESDAY, endDate: WEDNESDAY }).days,
  ).toEqual([
    { date: TUESDAY, periods: [3] },
    { date: WEDNESDAY, periods: [1, 2] },
  ]);
});

test('extending the range keeps an absence on a day without listed classes', () => {
  const absence = { date: MONDAY, periods: [5] };
  const draft = createDraft({ startDate: MONDAY, endDate: MONDAY, days: [absence] });

  expect(changeRange(schedule, draft, { startDate: MONDAY, endDate: TUESDAY }).days).toContainEqual(
    absence,
  );
});

test('invalid link parameters open the next day with classes', () => {
  const draft = createLinkedDraft(schedule, parseTaipeiTime(`${TUESDAY} 09:45`), {
    date: '2026-02-30',
    periods: '0,x',
  });

  expect(draft.days).toEqual([{ date: WEDNESDAY, periods: [1, 2] }]);
});

test.each([
  ['a complete draft', {}, []],
  ['no periods', { days: [] }, ['noPeriods']],
  ['a blank reason', { reason: ' \u3000' }, ['noReason']],
  ['a long reason', { reason: '字'.repeat(501) }, ['reasonTooLong']],
  ['a link', { reason: 'see https://example.test' }, ['reasonHasLink']],
  ['no kind', { type: 'other' }, ['noKind']],
  ['bare official leave', { type: 'official' }, ['noGround', 'noAttachment']],
])('validateDraft with %s', (_, fields, expected) => {
  expect(validateDraft({ ...validDraft, ...fields })).toEqual(expected);
});
