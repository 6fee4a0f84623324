import {
  addDays,
  DAY_MS,
  getWeekday,
  MINUTE_MS,
  toInstant,
  toSchoolDate,
} from '@nextbell/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseTaipeiTime } from '../../../../test/support/time';
import { getStatusReader, isOpen } from './openingHours';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

function getStatus(hours, time) {
  return getStatusReader(parseTaipeiTime(time))(hours);
}

// 2026-10-25 is a Sunday, so the period also crosses the end of the week.
test.each([
  ['2026-10-25 01:00', 'closed', '2026-10-25 18:00'],
  ['2026-10-25 18:00', 'open', '2026-10-26 02:00'],
  ['2026-10-25 23:30', 'open', '2026-10-26 02:00'],
  ['2026-10-26 01:00', 'closingSoon', '2026-10-26 02:00'],
  ['2026-10-26 02:00', 'closed', '2026-11-01 18:00'],
])(
  'a place open on Sunday from 18:00 to 02:00 is, at %s, %s until %s',
  (time, kind, changeTime) => {
    const hours = [{ weekdays: [7], opensAt: '18:00', closesAt: '02:00' }];

    expect(getStatus(hours, time)).toEqual({ kind, changesAt: parseTaipeiTime(changeTime) });
  },
);

test('adjacent periods do not close in between', () => {
  const hours = [
    { weekdays: [2], opensAt: '18:00', closesAt: '00:00' },
    { weekdays: [3], opensAt: '00:00', closesAt: '03:00' },
  ];

  expect(getStatus(hours, '2026-10-20 23:45')).toEqual({
    kind: 'open',
    changesAt: parseTaipeiTime('2026-10-21 03:00'),
  });
});

test('a 24-hour place is never closing soon', () => {
  const hours = [{ weekdays: EVERY_DAY, opensAt: '00:00', closesAt: '00:00' }];

  expect(getStatus(hours, '2026-10-20 23:45')).toEqual({ kind: 'alwaysOpen' });
});

test('missing hours are unknown, not closed', () => {
  expect(getStatus([], '2026-10-20 12:00')).toEqual({ kind: 'unknown' });
});

test('agrees with a check of yesterday’s and today’s intervals', () => {
  const time = fc.constantFrom('00:00', '02:00', '06:30', '11:00', '14:00', '18:00', '23:59');
  const period = fc.record({
    weekdays: fc.subarray(EVERY_DAY, { minLength: 1 }),
    opensAt: time,
    closesAt: time,
  });
  fc.assert(
    fc.property(fc.array(period, { maxLength: 4 }), fc.nat(7 * 48), (hours, halfHourCount) => {
      const now = parseTaipeiTime('2026-10-19 00:00') + halfHourCount * 30 * MINUTE_MS;
      const isExpectedOpen = [addDays(toSchoolDate(now), -1), toSchoolDate(now)].some(date =>
        hours.some(({ weekdays, opensAt, closesAt }) => {
          const end = toInstant(date, closesAt) + (closesAt <= opensAt ? DAY_MS : 0);
          return (
            weekdays.includes(getWeekday(date)) && toInstant(date, opensAt) <= now && now < end
          );
        }),
      );

      expect(isOpen(getStatusReader(now)(hours))).toBe(isExpectedOpen);
    }),
  );
});
