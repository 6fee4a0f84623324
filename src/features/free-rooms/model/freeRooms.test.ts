import { parseRoom } from '@nextbell/contract/campus/room';
import { expect, test } from 'vitest';
import { createEvent, createSchedule, createSlot } from '../../../../test/support/schedule';
import { parseTaipeiTime } from '../../../../test/support/time';
import { listFreeRooms, listRoomsForGap } from './freeRooms';

/** 2026-10-20 is the Tuesday of week 7. */
const parseTuesdayTime = time => parseTaipeiTime(`2026-10-20 ${time}`);
const schedule = createSchedule([]);

function createUsage(name, slots) {
  return { id: name, name, room: parseRoom(name, 'A'), capacity: null, slots };
}

function createBooking(name, startTime, endTime) {
  return {
    room: parseRoom(name, null),
    start: parseTuesdayTime(startTime),
    end: parseTuesdayTime(endTime),
  };
}

function findRooms(time, usages, sources = {}) {
  return listFreeRooms(
    { schedule, campusId: 'A', usages, bookings: [], favouriteIds: [], ...sources },
    parseTuesdayTime(time),
  );
}

const listLabels = rooms => rooms.map(({ room }) => room.label);

test('a room is free until its next class', () => {
  expect(findRooms('09:00', [createUsage('G312', [createSlot(2, 3, 4)])])).toMatchObject([
    { freeUntil: parseTuesdayTime('10:10') },
  ]);
});

test.each([
  ['during a class', '10:30', [createUsage('G312', [createSlot(2, 3, 4)])]],
  ['in the break before a class', '10:02', [createUsage('G312', [createSlot(2, 3, 4)])]],
  ['if its timetable did not load', '10:30', [createUsage('G312', null)]],
  [
    'if it is busy under a second id',
    '10:30',
    [createUsage('G312', []), createUsage('G312教室', [createSlot(2, 3, 4)])],
  ],
])('a room is not free %s', (_description, time, usages) => {
  expect(findRooms(time, usages)).toEqual([]);
});

test('an even-week class leaves the room free in week 7', () => {
  expect(
    findRooms('10:30', [createUsage('G312', [createSlot(2, 3, 4, { weeks: 'even' })])]),
  ).toHaveLength(1);
});

test('a make-up day uses the weekday that it follows', () => {
  const makeupSchedule = createSchedule([], {
    events: [createEvent('makeupDay', '2026-10-20', { followsWeekday: 5 })],
  });

  expect(
    findRooms('10:30', [createUsage('G312', [createSlot(5, 3, 4)])], { schedule: makeupSchedule }),
  ).toEqual([]);
});

test('a booking blocks only the room on its own campus', () => {
  const bookings = [
    createBooking('博愛C401', '09:00', '12:00'),
    createBooking('天母C402', '09:00', '12:00'),
  ];

  expect(
    listLabels(
      findRooms('10:30', [createUsage('C401', []), createUsage('C402', [])], { bookings }),
    ),
  ).toEqual(['C402']);
});

test('favourites come first, then the rooms that stay free longest', () => {
  const usages = [
    createUsage('G311', [createSlot(2, 6, 7)]),
    createUsage('G312', [createSlot(2, 3, 4)]),
    createUsage('G313', []),
  ];

  expect(listLabels(findRooms('09:00', usages, { favouriteIds: ['A/G312'] }))).toEqual([
    'G312',
    'G313',
    'G311',
  ]);
});

test('a gap gets the nearest rooms that are free throughout', () => {
  const rooms = findRooms('12:00', [
    createUsage('G312', []),
    createUsage('C507', [createSlot(2, 6, 7)]),
    createUsage('C401', []),
  ]);
  const nextVenue = { campusId: 'A', rooms: [parseRoom('C508', 'A')] };

  expect(
    listLabels(listRoomsForGap(schedule, rooms, parseTuesdayTime('14:10'), nextVenue)),
  ).toEqual(['C401', 'G312']);
});
