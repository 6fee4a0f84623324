import { expect, test } from 'vitest';
import { createCourse, createSchedule, createSlot } from '../../../../test/support/schedule';
import { parseTaipeiTime } from '../../../../test/support/time';
import { getCountdown, listExpectedExams } from './expectedExams';

const listExams = (slots, fields) =>
  listExpectedExams(createSchedule([createCourse('course', slots, fields)]));

test('expects the midterm in the exam week and the final in week 16', () => {
  expect(listExams([createSlot(1, 3, 4)]).map(exam => exam.meeting.date)).toEqual([
    '2026-11-02',
    '2026-12-21',
  ]);
});

test('skips a 0-credit course', () => {
  expect(listExams([createSlot(1, 3, 4)], { credits: 0 })).toEqual([]);
});

test('gives no day to a course that does not meet in the exam week', () => {
  expect(listExams([createSlot(5, 3, 4)])[1]).toMatchObject({ kind: 'final', meeting: null });
});

test.each([
  ['2026-10-25 23:00', { kind: 'days', dayCount: 2 }],
  ['2026-10-26 10:10', { kind: 'days', dayCount: 1 }],
  ['2026-10-26 10:11', { kind: 'minutes', minuteCount: 1439 }],
  ['2026-10-27 10:10', { kind: 'started' }],
])('at %s the countdown is %j', (time, expected) => {
  expect(getCountdown(listExams([createSlot(2, 3, 4)])[0], parseTaipeiTime(time))).toEqual(
    expected,
  );
});
