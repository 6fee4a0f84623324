import { campusData } from '@nextbell/contract/campus/data';
import { describe, expect, test } from 'vitest';
import { createCourse, createSchedule, createSlot } from '../../../../test/support/schedule';
import { parseTaipeiTime } from '../../../../test/support/time';
import { findDepartureMeeting } from './departure';
import { listTransitOptions } from './options';

const parseTime = time => parseTaipeiTime(`2026-10-20 ${time}`);

describe('with the bell at 17:00', () => {
  const now = parseTime('16:50');
  const start = { venue: { campusId: 'A', rooms: [] }, now, leaveAt: parseTime('17:00') };
  const getFirstOption = transit => listTransitOptions(campusData, transit, start)[0];
  const createBuses = (minutes, updatedAt = now) => ({
    updatedAt,
    arrivalsByPole: { 1878: [{ id: 1, eta: minutes * 60 }] },
  });

  test.each([
    [9, 'beforeBell'],
    [11, 'tooSoon'],
    [12, 'catchable'],
  ])('a bus in %i minutes, 2 minutes’ walk away, is %s', (minutes, kind) => {
    expect(getFirstOption({ buses: createBuses(minutes) })).toMatchObject({
      walkMinutes: 2,
      departure: { kind },
    });
  });

  test('a four-minute-old estimate has no departure time', () => {
    const updatedAt = parseTime('16:46');

    expect(getFirstOption({ buses: createBuses(30, updatedAt) }).departure).toEqual({
      kind: 'stale',
      updatedAt,
    });
  });

  test('the train is the first one after the bell and the walk', () => {
    const metroSchedule = {
      from: now,
      services: [{ stationId: 'G11', to: { zh: '松山' }, minutes: [2, 14, 20] }],
    };

    expect(getFirstOption({ metroSchedule })).toMatchObject({
      walkMinutes: 5,
      departure: { at: parseTime('17:10') },
    });
  });
});

test.each([
  ['09:50', undefined],
  ['11:44', undefined],
  ['11:45', 'beforeChange'],
  ['12:30', undefined],
  ['14:45', 'last'],
])('at %s the departure class is %s', (time, expected) => {
  const schedule = createSchedule([
    createCourse('first', [createSlot(2, 1, 2)]),
    createCourse('beforeChange', [createSlot(2, 3, 4)]),
    createCourse('last', [createSlot(2, 6, 7, { campusId: 'B' })]),
  ]);

  expect(findDepartureMeeting(schedule, parseTime(time))?.course.name).toBe(expected);
});
