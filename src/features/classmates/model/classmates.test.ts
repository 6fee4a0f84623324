import { campuses } from '@nextbell/contract/campus/campuses';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listOccupiedCells, slotArbitrary } from '../../../../test/support/offerings';
import {
  createCourse,
  createOwnEntry,
  createSchedule,
  createSlot,
} from '../../../../test/support/schedule';
import { parseTaipeiTime } from '../../../../test/support/time';
import { getNextOccurrence, listBusyRuns, listSharedFreeSlots } from './overlap';
import { listBusySlots } from './ownTimetable';
import { decodeTimetable, encodeTimetable } from './timetableCode';

function createTimetable(slots, nickname = 'Mei') {
  return {
    id: 'a1',
    nickname,
    termId: '115-1',
    slots: listBusySlots(createSchedule([createCourse('Secret', slots)]), false),
  };
}

const timetableArbitrary = fc
  .tuple(fc.array(slotArbitrary, { maxLength: 5 }), fc.string({ unit: 'binary', maxLength: 10 }))
  .map(([slots, nickname]) => createTimetable(slots, nickname));
const validCode = encodeTimetable(createTimetable([createSlot(1, 3, 4)]));

test('a timetable survives encoding and decoding', () => {
  fc.assert(
    fc.property(timetableArbitrary, timetable => {
      expect(decodeTimetable(encodeTimetable(timetable))).toEqual({ timetable });
    }),
  );
});

test('a code has no course name or room by default', () => {
  expect(validCode).not.toMatch(/Secret|G312/);
});

test('an own entry is busy and unnamed even if course names are shared', () => {
  const ownEntries = [createOwnEntry({ startTime: '13:10', endTime: '15:00' })];

  expect(listBusySlots(createSchedule([], { customizations: { ownEntries } }), true)).toEqual([
    { weekday: 2, periodStart: 6, periodEnd: 7, weeks: 'every', courseName: '' },
  ]);
});

test('an own entry before the first period occupies no period', () => {
  const ownEntries = [createOwnEntry({ startTime: '06:00', endTime: '07:00' })];

  expect(listBusySlots(createSchedule([], { customizations: { ownEntries } }), false)).toEqual([]);
});

test.each([
  ['another app’s code', 'WIFI:S:Cafe;;', 'foreign'],
  ['a truncated code', validCode.slice(0, -3), 'damaged'],
  ['an altered period', validCode.replace('1,3,4', '1,3,5'), 'damaged'],
  ['an impossible period', encodeTimetable(createTimetable([createSlot(1, 3, 99)])), 'damaged'],
  [
    'an oversize code',
    encodeTimetable(createTimetable(Array(100).fill(createSlot(1, 3, 4)))),
    'oversize',
  ],
  ['a later format', validCode.replace(':1:', ':2:'), 'newerVersion'],
])('decodeTimetable rejects %s', (_description, code, error) => {
  expect(decodeTimetable(code)).toEqual({ error });
});

test('every daytime period is in exactly one busy run or shared free slot', () => {
  const wholeWeek = [1, 2, 3, 4, 5].map(weekday => createSlot(weekday, 1, 9));
  fc.assert(
    fc.property(fc.array(timetableArbitrary, { maxLength: 4 }), people => {
      const cells = listOccupiedCells([...listBusyRuns(people), ...listSharedFreeSlots(people)]);

      expect(cells.sort()).toEqual(listOccupiedCells(wholeWeek).sort());
    }),
  );
});

test.each([
  ['2026-10-20 09:45', '2026-10-20 10:10'],
  ['2026-10-20 10:30', '2026-10-20 11:10'],
  ['2026-10-20 11:30', '2026-10-27 10:10'],
])('at %s, Tuesday periods 3-4 next start at %s', (now, expectedStart) => {
  expect(
    getNextOccurrence(createSlot(2, 3, 4), campuses.A.bellTimes, parseTaipeiTime(now)).start,
  ).toBe(parseTaipeiTime(expectedStart));
});
