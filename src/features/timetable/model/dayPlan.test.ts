import { expect, test } from 'vitest';
import { getBellTimes } from '@/shared/schedule/meetings';
import {
  createCourse,
  createEvent,
  createSchedule,
  createSlot,
} from '../../../../test/support/schedule';
import { parseTaipeiTime } from '../../../../test/support/time';
import { buildDayPlan, buildTrialSchedule } from './dayPlan';
import { getPeriodPosition } from './periodPosition';

const TUESDAY = '2026-10-20';
const COURSE_A = createCourse('A', [createSlot(2, 3, 4)]);
const COURSE_B = createCourse('B', [createSlot(2, 4, 5)]);
const COURSE_C = createCourse('C', [createSlot(2, 6, 6)]);

function listItems(schedule, trialCourses = [], date = TUESDAY) {
  return buildDayPlan(schedule, buildTrialSchedule(schedule, trialCourses), date).items;
}

test('overlapping classes clash and an adjacent one does not', () => {
  const items = listItems(createSchedule([COURSE_A, COURSE_B, COURSE_C]));

  expect(items.map(item => item.isClashing)).toEqual([true, true, false]);
});

test('a trial course marks both sides of its clash', () => {
  expect(listItems(createSchedule([COURSE_A]), [COURSE_B])).toMatchObject([
    { isTrial: false, isClashing: true },
    { isTrial: true, isClashing: true },
  ]);
});

test('a trial course that is enrolled, or of another term, is not drawn', () => {
  const trialCourses = [COURSE_A, { ...COURSE_B, termId: '115-2' }];

  expect(listItems(createSchedule([COURSE_A]), trialCourses)).toMatchObject([{ isTrial: false }]);
});

test('a cancelled class clashes with nothing', () => {
  const changes = { cancelledIds: [`${COURSE_A.id}@${TUESDAY}/3`] };

  const items = listItems(createSchedule([COURSE_A, COURSE_B], { changes }));

  expect(items.map(item => item.isClashing)).toEqual([false, false]);
});

test('a make-up Saturday has the classes of the weekday that it follows', () => {
  const events = [createEvent('makeupDay', '2026-10-17', { followsWeekday: 2 })];

  const plan = buildDayPlan(createSchedule([COURSE_A], { events }), null, '2026-10-17');

  expect(plan).toMatchObject({
    followedWeekday: 2,
    items: [{ meeting: { course: { name: 'A' } } }],
  });
});

test.each([
  ['08:00', null],
  ['08:10', 0],
  ['09:40', 1.5],
  ['22:00', null],
])('the line for %s is at row %s', (time, expectedPosition) => {
  const bellTimes = getBellTimes(createSchedule([]), 'A');

  expect(getPeriodPosition(bellTimes, parseTaipeiTime(`${TUESDAY} ${time}`))).toBe(
    expectedPosition,
  );
});
