import { addDays } from '@nextbell/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  createCourse,
  createEvent,
  createSchedule,
  createSlot,
} from '../../../../test/support/schedule';
import { findCoursesAt, getAbsenceLimit, groupRoll, listCourseAttendance } from './absences';

const FIRST_TUESDAY = '2026-09-08';
const tuesdayCourse = createCourse('A', [createSlot(2, 3, 4)], { credits: 3 });

function createEntry(date, period, kind = 'absent') {
  return { date, period, periodLabel: String(period), kind, kindLabel: kind };
}

function createWeeklyEntries(length, kind) {
  return Array.from({ length }, (_, index) =>
    createEntry(addDays(FIRST_TUESDAY, 7 * Math.floor(index / 2)), 3 + (index % 2), kind),
  );
}

const findNames = (schedule, date, period) =>
  findCoursesAt(schedule, date, period).map(course => course.name);

test.each([
  [15, 3, false],
  [16, 2, true],
  [19, -1, true],
])(
  'acceptance 4: %d absences of 18 leave %d, warning %s',
  (absentCount, leftCount, isNearLimit) => {
    const [attendance] = listCourseAttendance(
      createSchedule([tuesdayCourse]),
      createWeeklyEntries(absentCount),
    );

    expect(attendance).toMatchObject({ limit: 18, absentCount, leftCount, isNearLimit });
  },
);

test.each(['late', 'leave', 'other'])('kind %s does not count as an absence', kind => {
  expect(
    listCourseAttendance(createSchedule([tuesdayCourse]), createWeeklyEntries(4, kind))[0]
      .absentCount,
  ).toBe(0);
});

test.each([
  ['a half-credit course', 0.5, [createSlot(2, 3, 4)], 3],
  ['a 0-credit course', 0, [createSlot(2, 3, 4)], 12],
  ['a 0-credit course in odd weeks', 0, [createSlot(2, 3, 4, { weeks: 'odd' })], 6],
  ['a course without meetings', 2, [], null],
])('the limit of %s', (_, credits, slots, expected) => {
  const schedule = createSchedule([createCourse('A', slots, { credits })]);

  expect(getAbsenceLimit(schedule, schedule.courses[0])).toBe(expected);
});

test('an absence on a make-up day belongs to the weekday that it follows', () => {
  const events = [createEvent('makeupDay', '2026-10-17', { followsWeekday: 2 })];

  expect(findNames(createSchedule([tuesdayCourse], { events }), '2026-10-17', 3)).toEqual(['A']);
});

test('week parity decides between alternating courses', () => {
  const courses = ['odd', 'even'].map(weeks =>
    createCourse(weeks, [createSlot(2, 3, 4, { weeks })]),
  );

  expect(findNames(createSchedule(courses), '2026-09-15', 3)).toEqual(['even']);
});

test('an absence in a clashing period counts against both courses', () => {
  const schedule = createSchedule([tuesdayCourse, createCourse('B', [createSlot(2, 4, 5)])]);
  const expected = { absentCount: 1, ambiguousCount: 1 };

  expect(listCourseAttendance(schedule, [createEntry(FIRST_TUESDAY, 4)])).toMatchObject([
    expected,
    expected,
  ]);
});

test('groupRoll keeps the number of entries', () => {
  const schedule = createSchedule([tuesdayCourse]);
  const entryArbitrary = fc
    .tuple(
      fc.nat(130),
      fc.option(fc.integer({ min: 1, max: 14 })),
      fc.constantFrom('absent', 'late'),
    )
    .map(([dayOffset, period, kind]) =>
      createEntry(addDays(FIRST_TUESDAY, dayOffset), period, kind),
    );

  fc.assert(
    fc.property(
      fc.array(entryArbitrary),
      entries =>
        groupRoll(schedule, entries).flatMap(group => group.entries).length === entries.length,
    ),
  );
});
