import { toClockTime } from '@nextbell/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { listActiveMeetingsOn, listMeetingsOn } from '@/shared/schedule/meetings';
import {
  createCourse,
  createEvent,
  createOwnEntry,
  createSchedule,
  createSlot,
} from '../../../../test/support/schedule';
import { ownEntryFormSchema } from './ownEntryForm';

const TUESDAY = '2026-10-20';
const COURSE = createCourse('A', [createSlot(2, 3, 4), createSlot(4, 3, 4)]);

function createScheduleWithOverride(override) {
  return createSchedule([COURSE], {
    customizations: { overrideByCourseId: { [COURSE.id]: override } },
  });
}

function createScheduleWithEntry(fields, options = {}) {
  return createSchedule([], {
    ...options,
    customizations: { ownEntries: [createOwnEntry(fields)] },
  });
}

test('a hidden course keeps its credits and has no meetings', () => {
  const schedule = createScheduleWithOverride({ isHidden: true });

  expect(schedule.courses).toMatchObject([{ credits: 2 }]);
  expect(listMeetingsOn(schedule, TUESDAY)).toEqual([]);
});

test('a corrected room applies to its own slot only', () => {
  const room = { label: 'B606', campusId: 'B', buildingCode: 'B', floor: 6 };
  const schedule = createScheduleWithOverride({ roomBySlotKey: { '2/3/every': room } });

  expect(listMeetingsOn(schedule, TUESDAY)).toMatchObject([{ campusId: 'B', rooms: [room] }]);
  expect(listMeetingsOn(schedule, '2026-10-22')).toMatchObject([{ rooms: [{ label: 'G312' }] }]);
});

test('an own entry is not one of the courses', () => {
  const { courses, ownEntries } = createScheduleWithEntry({});

  expect(courses).toEqual([]);
  expect(ownEntries).toMatchObject([{ isOwnEntry: true, credits: 0 }]);
});

test('an own entry meets at its exact times, on valid grid rows', () => {
  const toTime = minute => new Date(minute * 60_000).toISOString().slice(11, 16);
  fc.assert(
    fc.property(fc.uniqueArray(fc.nat(1439), { minLength: 2, maxLength: 2 }), minutes => {
      const [startTime, endTime] = minutes.map(toTime).sort();
      const [meeting] = listMeetingsOn(createScheduleWithEntry({ startTime, endTime }), TUESDAY);
      expect([meeting.start, meeting.end].map(toClockTime)).toEqual([startTime, endTime]);
      const bounds = [1, meeting.periodStart, meeting.periodEnd, 14];
      expect(bounds).toEqual(bounds.toSorted((first, second) => first - second));
    }),
  );
});

test.each([
  ['holiday', true, 0],
  ['holiday', false, 1],
  ['cancelled', true, 0],
  ['cancelled', false, 1],
])(
  'on a %s day, followsSchoolCalendar=%s gives %i meetings',
  (kind, followsSchoolCalendar, expectedCount) => {
    const schedule = createScheduleWithEntry(
      { followsSchoolCalendar },
      { events: [createEvent(kind, TUESDAY)] },
    );

    expect(listActiveMeetingsOn(schedule, TUESDAY)).toHaveLength(expectedCount);
  },
);

test('clearing a week leaves own entries', () => {
  const schedule = createScheduleWithEntry({}, { changes: { clearedWeeks: [7] } });

  expect(listActiveMeetingsOn(schedule, TUESDAY)).toHaveLength(1);
});

test.each([
  ['ｇ３１２', { label: 'G312', floor: 3 }],
  ['7-11 on Main St', { label: '7-11 on Main St', floor: null }],
])('the place %j becomes %j', (place, expectedRoom) => {
  expect(listMeetingsOn(createScheduleWithEntry({ place }), TUESDAY)[0].rooms).toMatchObject([
    expectedRoom,
  ]);
});

test.each([
  [{ name: ' \u3000' }, 'name'],
  [{ place: 'x'.repeat(201) }, 'place'],
  [{ weekdays: [] }, 'weekdays'],
  [{ endTime: '02:00' }, 'endTime'],
])('the form rejects %j at %s', (fields, expectedField) => {
  const { error } = ownEntryFormSchema.safeParse(createOwnEntry(fields));

  expect(error.issues.map(issue => issue.path[0])).toEqual([expectedField]);
});
