import { toClockTime, toDayInterval } from '@nextbell/contract';
import { describe, expect, test } from 'vitest';
import {
  createCourse,
  createEvent,
  createSchedule,
  createSlot,
} from '../../../test/support/schedule';
import { parseTaipeiTime } from '../../../test/support/time';
import { getCurrentTermId, getWeekNumber } from './calendar';
import { listActiveMeetingsOn } from './meetings';

const createSingleSlotSchedule = (slot, options) =>
  createSchedule([createCourse('course', [slot])], options);
const listTimes = (schedule, date) =>
  listActiveMeetingsOn(schedule, date).map(
    ({ start, end }) => `${toClockTime(start)}-${toClockTime(end)}`,
  );

describe('weeks', () => {
  test.each([
    ['2026-09-04', null],
    ['2026-09-07', 1],
    ['2026-09-13', 1],
    ['2026-09-14', 2],
    ['2027-01-10', 18],
    ['2027-01-11', null],
  ])('%s is in week %s', (date, expected) => {
    expect(getWeekNumber(createSchedule([]).term, date)).toBe(expected);
  });

  test.each([
    ['2027-01-10', '115-1'],
    ['2027-01-11', '115-2'],
    ['2027-09-20', '116-1'],
  ])('the current term on %s is %s', (date, expected) => {
    expect(getCurrentTermId(createSchedule([]).campusData, date)).toBe(expected);
  });

  test('no class is listed before the term starts', () => {
    expect(listTimes(createSingleSlotSchedule(createSlot(5, 3, 4)), '2026-09-04')).toEqual([]);
  });

  test.each([
    ['2026-09-07', 1],
    ['2026-09-14', 0],
  ])('an odd-week class on %s meets %i times', (date, expected) => {
    expect(
      listTimes(createSingleSlotSchedule(createSlot(1, 3, 4, { weeks: 'odd' })), date),
    ).toHaveLength(expected);
  });
});

describe('a Friday holiday with a Saturday make-up day', () => {
  const events = [
    createEvent('holiday', '2026-10-09'),
    createEvent('makeupDay', '2026-10-17', { followsWeekday: 5 }),
  ];
  const schedule = createSingleSlotSchedule(createSlot(5, 3, 4), { events });

  test('has no class on the holiday', () => expect(listTimes(schedule, '2026-10-09')).toEqual([]));
  test('has Friday’s class on the Saturday', () =>
    expect(listTimes(schedule, '2026-10-17')).toEqual(['10:10-12:00']));
});

test.each([
  ['A', false, '18:10-21:00'],
  ['A', true, '18:30-20:55'],
  ['B', false, '18:30-21:05'],
])(
  'periods 11-13 at campus %s (evening program: %s) are %s',
  (campusId, isEveningProgram, expected) => {
    const schedule = createSingleSlotSchedule(createSlot(3, 11, 13, { campusId }), {
      profile: { isEveningProgram },
    });

    expect(listTimes(schedule, '2026-10-21')).toEqual([expected]);
  },
);

describe('closure alerts', () => {
  const day = toDayInterval('2026-10-20');
  const createAlert = (announcedAt, decision, campusIds = ['A', 'B']) => ({
    announcedAt,
    campusIds,
    decisions: [{ ...day, ...decision }],
  });
  const listTimesWithAlerts = (...alerts) =>
    listTimes(createSingleSlotSchedule(createSlot(2, 6, 7), { alerts }), '2026-10-20');

  test('end a class in progress when the closure starts', () => {
    expect(
      listTimesWithAlerts(
        createAlert(1, { isClosed: true, start: parseTaipeiTime('2026-10-20 13:30') }),
      ),
    ).toEqual(['13:10-13:30']);
  });

  test('are lifted by a later alert', () => {
    expect(
      listTimesWithAlerts(createAlert(2, { isClosed: false }), createAlert(1, { isClosed: true })),
    ).toEqual(['13:10-15:00']);
  });

  test('do not affect the other campus', () => {
    expect(listTimesWithAlerts(createAlert(1, { isClosed: true }, ['B']))).toEqual(['13:10-15:00']);
  });
});
