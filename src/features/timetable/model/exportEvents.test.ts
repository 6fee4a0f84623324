import fc from 'fast-check';
import ICAL from 'ical.js';
import { beforeAll, expect, test } from 'vitest';
import { applyLanguage } from '@/app/locales';
import { isActiveMeeting, listMeetings } from '@/shared/schedule/meetings';
import { createMemoryCalendar } from '../../../../test/support/memoryCalendar';
import {
  createCourse,
  createEvent,
  createSchedule,
  createSlot,
} from '../../../../test/support/schedule';
import { syncDeviceCalendar } from '../data/syncDeviceCalendar';
import { buildIcsText, listMeetingEvents } from './exportEvents';

const NOW = Date.UTC(2026, 9, 20);
const FRIDAY_COURSE = createCourse('A', [createSlot(5, 3, 4)]);
const SPRING_COURSE = { ...FRIDAY_COURSE, id: '115-2:A', termId: '115-2' };
const MEETING_ID = '115-1:A@2026-10-23/3';
const MOVED_MEETING = {
  ...createSlot(6, 6, 7),
  id: `${MEETING_ID}>moved`,
  courseId: FRIDAY_COURSE.id,
  date: '2026-10-24',
  movedFromId: MEETING_ID,
};

beforeAll(() => applyLanguage('en'));

function exportAndParse(schedule, now = NOW) {
  const text = buildIcsText(listMeetingEvents(schedule), now);
  // Through UTF-8, so that a line folded inside a character is detected.
  const calendar = new ICAL.Component(ICAL.parse(Buffer.from(text).toString()));
  return calendar.getAllSubcomponents('vevent').map(component => new ICAL.Event(component));
}

function exportToDevice(store, schedule) {
  return syncDeviceCalendar(
    createMemoryCalendar(store),
    schedule.term,
    listMeetingEvents(schedule),
  );
}

test('a Friday class has 17 meetings at 02:10 UTC when one Friday is a holiday', () => {
  const schedule = createSchedule([FRIDAY_COURSE], {
    events: [createEvent('holiday', '2026-10-09')],
  });

  const starts = exportAndParse(schedule).map(event => event.startDate.toString());

  expect(starts).toEqual(Array(17).fill(expect.stringMatching(/T02:10:00Z$/)));
  expect(starts).not.toContain('2026-10-09T02:10:00Z');
});

test('a later export has the same UIDs and a higher sequence', () => {
  const first = exportAndParse(createSchedule([FRIDAY_COURSE]));
  const second = exportAndParse(
    createSchedule([FRIDAY_COURSE], { changes: { extraMeetings: [MOVED_MEETING] } }),
    NOW + 60_000,
  );

  expect(second.map(event => event.uid)).toEqual(first.map(event => event.uid));
  expect(second[0].sequence).toBeGreaterThan(first[0].sequence);
});

test('two terms share no UID', () => {
  const events = [
    ...exportAndParse(createSchedule([FRIDAY_COURSE])),
    ...exportAndParse(createSchedule([SPRING_COURSE], { termId: '115-2' })),
  ];

  expect(new Set(events.map(event => event.uid)).size).toBe(36);
});

test('the file holds exactly the meetings that take place, whatever the names hold', () => {
  const units = [',', ';', ':', '\n', '\\', '\\n', '"', ' ', '課', '😀', 'a', 'END:VEVENT'];
  const textArbitrary = fc.string({
    unit: fc.constantFrom(...units),
    minLength: 1,
    size: 'medium',
  });
  const weeksArbitrary = fc.constantFrom('every', 'odd', 'even');
  fc.assert(
    fc.property(textArbitrary, textArbitrary, weeksArbitrary, (name, label, weeks) => {
      const rooms = [{ label, campusId: 'A', buildingCode: null, floor: null }];
      const course = createCourse(name, [createSlot(4, 3, 4, { weeks, rooms })], {
        teachers: [name],
      });
      const schedule = createSchedule([course], {
        events: [createEvent('cancelled', '2026-09-24')],
      });

      const parsedEvents = exportAndParse(schedule).map(event => [
        event.summary,
        event.location,
        event.description,
        event.startDate.toUnixTime() * 1000,
        event.endDate.toUnixTime() * 1000,
      ]);

      const meetings = listMeetings(schedule, schedule.term).filter(isActiveMeeting);
      expect(parsedEvents).toEqual(
        meetings.map(({ start, end }) => [name, label, name, start, end]),
      );
    }),
    { numRuns: 40 },
  );
});

test('a second export to the device updates its events in place', async () => {
  const store = { events: [] };
  await exportToDevice(store, createSchedule([FRIDAY_COURSE]));
  const firstIds = store.events.map(event => event.eventId);

  await exportToDevice(store, createSchedule([{ ...FRIDAY_COURSE, name: 'Renamed' }]));

  expect(store.events).toMatchObject(firstIds.map(eventId => ({ eventId, title: 'Renamed' })));
});

test('a second export to the device deletes a class that was cancelled since', async () => {
  const store = { events: [] };
  await exportToDevice(store, createSchedule([FRIDAY_COURSE]));

  await exportToDevice(
    store,
    createSchedule([FRIDAY_COURSE], { changes: { cancelledIds: [MEETING_ID] } }),
  );

  expect(store.events).toHaveLength(17);
});

test('an export to the device keeps other terms and the student’s own events', async () => {
  const store = { events: [{ eventId: 'dentist', url: '', start: NOW, end: NOW }] };
  await exportToDevice(store, createSchedule([FRIDAY_COURSE]));

  await exportToDevice(store, createSchedule([SPRING_COURSE], { termId: '115-2' }));

  expect(store.events).toHaveLength(1 + 18 + 18);
});
