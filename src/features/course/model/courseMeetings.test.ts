import { expect, test } from 'vitest';
import { createCourse, createSchedule, createSlot } from '../../../../test/support/schedule';
import { parseTaipeiTime } from '../../../../test/support/time';
import { findNextCourseMeeting } from './courseMeetings';

const course = createCourse('course', [createSlot(2, 3, 4)]);
const schedule = createSchedule([course, createCourse('other', [createSlot(3, 3, 4)])]);

test.each([
  ['2026-10-20 09:00', '2026-10-20'],
  ['2026-10-20 10:10', '2026-10-20'],
  ['2026-10-20 11:59', '2026-10-20'],
  ['2026-10-20 12:00', '2026-10-27'],
  ['2026-10-21 10:30', '2026-10-27'],
])('at %s, the next meeting of a Tuesday course is on %s', (time, date) => {
  expect(findNextCourseMeeting(schedule, course.id, parseTaipeiTime(time)).date).toBe(date);
});
