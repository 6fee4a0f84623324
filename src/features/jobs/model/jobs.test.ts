import { expect, test } from 'vitest';
import { createCourse, createSchedule, createSlot } from '../../../../test/support/schedule';
import { fitsFreePeriods, getJobFit } from './jobs';

/** Mondays of odd weeks from 10:10 to 12:00. */
const schedule = createSchedule([createCourse('Lab', [createSlot(1, 3, 4, { weeks: 'odd' })])]);

function createJob(weekday, startHour, endHour) {
  return { shifts: [{ weekday, startMinute: startHour * 60, endMinute: endHour * 60 }] };
}

test.each([
  ['starts as the class ends', createJob(1, 12, 17), 'fits'],
  ['is on another day', createJob(2, 9, 12), 'fits'],
  ['overlaps a fortnightly class', createJob(1, 9, 11), 'clashes'],
  ['runs from Sunday night into the class', createJob(7, 23, 35), 'clashes'],
  ['is not stated', { shifts: [] }, null],
])('a shift that %s', (_description, job, expectedFit) => {
  expect(getJobFit(schedule, job)).toBe(expectedFit);
});

test('the fit is unknown without a timetable', () => {
  expect(getJobFit({ ...schedule, hasTimetable: false }, createJob(2, 9, 12))).toBeNull();
});

test('a full-time job with flexible hours does not fit free periods', () => {
  expect(fitsFreePeriods(schedule, { kind: 'fullTime', shifts: [], hasFlexibleHours: true })).toBe(
    false,
  );
});
