import { expect, test } from 'vitest';
import {
  createCourse,
  createEvent,
  createSchedule,
  createSlot,
} from '../../../../test/support/schedule';
import { parseTaipeiTime } from '../../../../test/support/time';
import { findCourseAt, listImportGroups, suggestCourse } from './filing';

// On Tuesdays, Algebra is 08:10–10:00 and Logic is 10:10–12:00.
const COURSES = [
  createCourse('Algebra', [createSlot(2, 1, 2)]),
  createCourse('Logic', [createSlot(2, 3, 4)]),
];
const SCHEDULE = createSchedule(COURSES);
const parseTime = time => parseTaipeiTime(`2026-10-20 ${time}`);
const LIBRARY = ['10:30', '08:30', '19:00', '09:05'].map(time => ({
  id: time,
  takenAt: parseTime(time),
}));

function summarizeImport(options) {
  return listImportGroups(SCHEDULE, LIBRARY, { storedPhotos: [], ...options }).map(
    ({ meeting, photos }) => [meeting.course.name, ...photos.map(photo => photo.id)],
  );
}

test.each([
  ['07:59', undefined],
  ['08:00', 'Algebra'],
  ['09:05', 'Algebra'],
  ['10:03', 'Algebra'],
  ['10:08', 'Logic'],
  ['12:09', 'Logic'],
  ['12:10', undefined],
])('a photo at %s is filed under %s', (time, expectedName) => {
  expect(findCourseAt(SCHEDULE, parseTime(time))?.name).toBe(expectedName);
});

test('a photo on a holiday is not filed', () => {
  const schedule = createSchedule(COURSES, { events: [createEvent('holiday', '2026-10-20')] });

  expect(findCourseAt(schedule, parseTime('08:30'))).toBeNull();
});

test('a photo during a clash is not filed', () => {
  const schedule = createSchedule([...COURSES, createCourse('Art', [createSlot(2, 4, 5)])]);

  expect(findCourseAt(schedule, parseTime('11:30'))).toBeNull();
});

test('a note in the evening defaults to the latest class of the day', () => {
  expect(suggestCourse(SCHEDULE, parseTime('19:00')).name).toBe('Logic');
});

test('an import groups class photos by meeting', () => {
  expect(summarizeImport()).toEqual([
    ['Logic', '10:30'],
    ['Algebra', '08:30', '09:05'],
  ]);
});

test('an import omits photos that were imported before', () => {
  const storedPhotos = [{ libraryId: '10:30' }, { libraryId: '08:30' }];

  expect(summarizeImport({ storedPhotos })).toEqual([['Algebra', '09:05']]);
});

test('an import can be limited to one course', () => {
  expect(summarizeImport({ courseId: '115-1:Logic' })).toEqual([['Logic', '10:30']]);
});
