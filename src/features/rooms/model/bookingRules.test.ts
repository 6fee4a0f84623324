import { HOUR_MS, toClockTime } from '@nextbell/contract';
import { campusData } from '@nextbell/contract/campus/data';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseTaipeiTime } from '../../../../test/support/time';
import {
  buildRoomDay,
  findFirstBookableDate,
  findViolation,
  listAvailableIntervals,
  listExtensionEnds,
} from './bookingRules';
import { parseLinkedSelection, selectByDrag } from './selection';

const DATE = '2026-10-21';
const now = parseTaipeiTime('2026-10-20 09:45');
const calendar = { campusData, closures: [], notices: [] };

function parseInterval(times, date = DATE) {
  const [start, end] = times.split('-').map(time => parseTaipeiTime(`${date} ${time}`));
  return { start, end };
}

function createRoomDay(date = DATE, busyIntervals = [parseInterval('14:00-16:00')]) {
  const room = { id: 1, hours: null, busyIntervals };
  return buildRoomDay(calendar, date, { room, ownBookings: [parseInterval('18:00-19:00')], now });
}

test.each([
  [DATE, '10:00-14:00', 3, null],
  [DATE, '19:30-20:30', 3, null],
  ['2026-11-03', '10:00-11:00', 3, null],
  [DATE, '10:00-11:00', 2, 'groupTooSmall'],
  [DATE, '10:00-10:30', 3, 'tooShort'],
  [DATE, '09:00-13:30', 3, 'tooLong'],
  ['2026-10-20', '09:30-11:00', 3, 'inThePast'],
  ['2026-11-04', '10:00-11:00', 3, 'tooFarAhead'],
  [DATE, '20:00-21:00', 3, 'outsideHours'],
  ['2026-10-31', '15:30-16:30', 3, 'outsideHours'],
  ['2026-10-26', '10:00-11:00', 3, 'outsideHours'],
  [DATE, '13:00-14:30', 3, 'taken'],
  [DATE, '17:00-18:30', 3, 'ownBooking'],
])('%s %s for %i people has violation %s', (date, times, groupSize, expected) => {
  expect(findViolation(createRoomDay(date), parseInterval(times, date), groupSize)).toBe(expected);
});

test.each([
  ['12:00-13:00', ['13:30', '14:00']],
  ['08:30-12:00', ['12:30']],
  ['19:30-20:30', []],
])('a booking of %s can be extended to %j', (times, expected) => {
  expect(listExtensionEnds(createRoomDay(), parseInterval(times)).map(toClockTime)).toEqual(
    expected,
  );
});

test('late in the evening the first bookable date skips the holidays', () => {
  expect(findFirstBookableDate(calendar, parseTaipeiTime('2026-10-24 20:00'))).toBe('2026-10-27');
});

test.each([
  ['13:10', '15:00', '13:30-15:00'],
  ['10:10', '11:00', '10:00-11:00'],
  ['08:10', '17:00', '08:30-12:30'],
  ['18:10', '22:00', '18:30-20:30'],
  ['15:00', '13:00', null],
  ['noon', '13:00', null],
])('a linked period from %s to %s selects %s', (start, end, expected) => {
  const { rules, bookableHours } = createRoomDay();

  expect(parseLinkedSelection({ date: DATE, start, end }, rules, bookableHours[0])).toEqual(
    expected && parseInterval(expected),
  );
});

const range = parseInterval('08:30-20:30');
const fractionArbitrary = fc.double({ min: -1, max: 2, noNaN: true });
const dragArbitrary = fc
  .tuple(fractionArbitrary, fractionArbitrary)
  .map(([from, to]) => selectByDrag(range, from, to));

test('a drag selects a non-empty interval inside the range', () => {
  fc.assert(
    fc.property(
      dragArbitrary,
      ({ start, end }) => range.start <= start && start < end && end <= range.end,
    ),
  );
});

test('available intervals exclude taken times and the student’s own bookings', () => {
  expect(listAvailableIntervals(createRoomDay())).toEqual(
    ['08:30-14:00', '16:00-18:00', '19:00-20:30'].map(times => parseInterval(times)),
  );
});

test('the first hour of every available interval can be booked', () => {
  fc.assert(
    fc.property(fc.array(dragArbitrary, { maxLength: 3 }), busyIntervals => {
      const day = createRoomDay(DATE, busyIntervals);
      return listAvailableIntervals(day).every(
        ({ start }) => findViolation(day, { start, end: start + HOUR_MS }, 3) === null,
      );
    }),
  );
});
