import { DAY_MS, HOUR_MS, MINUTE_MS, toDayInterval } from '@nextbell/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { applyLanguage } from '@/app/locales';
import { findEntry, formatCountdownClock, WIDGET_KINDS } from '@/device/timeline';
import {
  createCourse,
  createEvent,
  createSchedule,
  createSlot,
} from '../../../../test/support/schedule';
import { parseTaipeiTime } from '../../../../test/support/time';
import { buildCurrentEntry, buildTimeline } from './buildTimeline';

await applyLanguage('en');

const COURSES = [
  createCourse('Calculus', [createSlot(1, 3, 4)]),
  createCourse('Physics', [createSlot(2, 1, 2)]),
  createCourse('History', [createSlot(2, 3, 4)]),
];
const SUNDAY_NIGHT = '2026-09-13 23:00';

function createItem(kind, title, startTime, durationMs) {
  const start = parseTaipeiTime(startTime);
  const interval = { start, end: start + durationMs };
  const link = { id: `${kind}Form`, params: { id: title } };
  return { id: `${kind}/${title}`, kind, title, source: 'G312', interval, link };
}

function createTimer(fields = {}) {
  return {
    id: 'timer-1',
    mode: 'pomodoro',
    subject: { course: null, task: { id: 'task-1', title: 'Essay' } },
    round: 1,
    targetMs: 25 * MINUTE_MS,
    closedIntervals: [],
    resumedAt: parseTaipeiTime(SUNDAY_NIGHT),
    ...fields,
  };
}

function createInputs(fields = {}) {
  return {
    schedule: createSchedule(COURSES),
    datedItems: [
      createItem('exam', 'Quiz', '2026-09-16 14:00', HOUR_MS),
      createItem('task', 'Essay', '2026-09-14 18:00', MINUTE_MS),
    ],
    timer: null,
    countdownSettings: { class: true, exam: true, timer: true },
    isLockEnabled: false,
    ...fields,
  };
}

function createTimeline(fields = {}, publishedAt = SUNDAY_NIGHT) {
  return buildTimeline(createInputs(fields), parseTaipeiTime(publishedAt));
}

function getEntryAt(entries, time) {
  return findEntry(entries, parseTaipeiTime(time));
}

function listClocksAt({ countdowns }, time) {
  const now = parseTaipeiTime(time);
  return countdowns
    .filter(({ start, end }) => start <= now && now < end)
    .map(countdown => `${countdown.title} ${formatCountdownClock(countdown, now)}`);
}

describe('classes', () => {
  test('acceptance: a timeline published on Sunday night shows Monday’s classes on Monday', () => {
    expect(getEntryAt(createTimeline().today, '2026-09-14 07:00').rows).toMatchObject([
      {
        title: 'Calculus',
        detail: 'G312 · 3F',
        value: '10:10–12:00',
        url: 'nextbell://course?id=115-1%3ACalculus',
      },
    ]);
  });

  test.each([
    ['2026-09-13 23:59', { heading: 'Tomorrow', value: '10:10', title: 'Calculus' }],
    ['2026-09-14 00:00', { heading: 'Next class', value: '10:10', title: 'Calculus' }],
    ['2026-09-14 10:10', { heading: 'Class ends', value: '12:00', title: 'Calculus' }],
    ['2026-09-14 12:00', { heading: 'Tomorrow', value: '08:10', title: 'Physics' }],
  ])('the next class at %s', (time, expected) => {
    expect(getEntryAt(createTimeline().nextClass, time)).toMatchObject(expected);
  });

  test('the spoken answer during a class also names the next one', () => {
    expect(getEntryAt(createTimeline().nextClass, '2026-09-15 09:00').summary).toMatch(
      /^Physics ends at 10:00\. Next class: History, Today.* 10:10, G312 · 3F\.$/,
    );
  });

  test('a holiday has no classes', () => {
    const schedule = createSchedule(COURSES, { events: [createEvent('holiday', '2026-09-14')] });
    const entry = getEntryAt(createTimeline({ schedule }).today, '2026-09-14 07:00');
    expect(entry).toMatchObject({ title: 'No classes today', rows: [] });
  });

  test('a closure suspends the day’s classes', () => {
    const decisions = [{ ...toDayInterval('2026-09-14'), isClosed: true }];
    const alerts = [{ announcedAt: 1, campusIds: ['A', 'B'], decisions }];
    const timeline = createTimeline({ schedule: createSchedule(COURSES, { alerts }) });
    expect(getEntryAt(timeline.today, '2026-09-14 07:00').title).toBe('Classes are suspended');
    expect(listClocksAt(timeline, '2026-09-14 10:30')).toEqual([]);
  });

  test('no class follows the end of term', () => {
    const { nextClass } = createTimeline({}, '2027-01-03 12:00');
    expect(getEntryAt(nextClass, '2027-01-11 07:00').title).toBe('No classes coming up');
  });

  test('an unknown timetable is not shown as a free day', () => {
    const schedule = { ...createSchedule([]), hasTimetable: false };
    expect(createTimeline({ schedule }).today[0].title).toBe('Open Nextbell to update');
  });
});

describe('exams and tasks', () => {
  test.each([
    ['2026-09-13 23:59', '3 days'],
    ['2026-09-15 00:00', '1 day'],
    ['2026-09-16 08:00', '14:00'],
    ['2026-09-16 14:30', 'Now'],
    ['2026-09-16 15:00', ''],
  ])('the exam countdown at %s is "%s"', (time, expected) => {
    expect(getEntryAt(createTimeline().exams, time).value).toBe(expected);
  });

  test('a task becomes overdue after its due minute', () => {
    expect(getEntryAt(createTimeline().tasks, '2026-09-14 18:01').rows[0].value).toBe('Overdue');
  });

  test('app lock withholds task titles everywhere', () => {
    const timeline = createTimeline({ isLockEnabled: true, timer: createTimer() });
    expect(timeline.tasks[0].rows).toHaveLength(1);
    expect(JSON.stringify(timeline)).not.toContain('Essay');
  });

  test('2,000 tasks keep the timeline under 150 kB', () => {
    const datedItems = Array.from({ length: 2000 }, (_, index) =>
      createItem('task', `Task ${index}`, '2026-09-14 18:00', (index + 1) * MINUTE_MS),
    );
    expect(JSON.stringify(createTimeline({ datedItems })).length).toBeLessThan(150_000);
  });
});

describe('countdowns', () => {
  test.each([
    ['2026-09-15 07:39', []],
    ['2026-09-15 07:40', ['Physics 30:00']],
    ['2026-09-15 08:10', ['Physics 1:50:00']],
    ['2026-09-15 09:55', ['Physics 05:00']],
    ['2026-09-15 10:00', ['History 10:00']],
    ['2026-09-15 12:00', []],
    ['2026-09-16 12:00', ['Quiz 2:00:00']],
    ['2026-09-16 14:00', []],
  ])('at %s the lock screen shows %j', (time, expected) => {
    expect(listClocksAt(createTimeline(), time)).toEqual(expected);
  });

  test('an exam of which only the week is known has none', () => {
    const datedItems = [createItem('exam', 'Final', '2026-09-21 00:00', 5 * DAY_MS)];
    expect(listClocksAt(createTimeline({ datedItems }), '2026-09-20 23:00')).toEqual([]);
  });

  test('a resumed stopwatch counts up from its elapsed time', () => {
    const closedIntervals = [{ start: 0, end: 10 * MINUTE_MS }];
    const timer = createTimer({ mode: 'stopwatch', targetMs: 12 * HOUR_MS, closedIntervals });
    expect(listClocksAt(createTimeline({ timer }), '2026-09-13 23:05')).toEqual(['Essay 15:00']);
  });

  test('a paused timer has none', () => {
    const timer = createTimer({ resumedAt: null });
    expect(listClocksAt(createTimeline({ timer }), SUNDAY_NIGHT)).toEqual([]);
  });

  test.each(['class', 'exam', 'timer'])('the %s switch enables only its own kind', kind => {
    const countdownSettings = { class: false, exam: false, timer: false, [kind]: true };
    const { countdowns } = createTimeline({ countdownSettings, timer: createTimer() });
    expect(new Set(countdowns.map(({ id }) => id.slice(0, kind.length)))).toEqual(new Set([kind]));
  });
});

test.each(WIDGET_KINDS)('an expired %s widget asks for an update', kind => {
  expect(getEntryAt(createTimeline()[kind], '2026-09-28 00:00')).toMatchObject({
    title: 'Open Nextbell to update',
    rows: [],
  });
});

test.each(WIDGET_KINDS)('the current %s entry is the first of the timeline', kind => {
  const inputs = createInputs({ isLockEnabled: true });
  const now = parseTaipeiTime('2026-09-14 10:30');

  expect(buildCurrentEntry(kind, inputs, now)).toEqual(buildTimeline(inputs, now)[kind][0]);
});

test('for 14 days, a published timeline shows the same as a fresh one', () => {
  const inputs = createInputs();
  const publishedAt = parseTaipeiTime(SUNDAY_NIGHT);
  const published = buildTimeline(inputs, publishedAt);
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 14 * 24 * 60 }), elapsedMinutes => {
      const now = publishedAt + elapsedMinutes * MINUTE_MS;
      const fresh = buildTimeline(inputs, now);
      for (const kind of WIDGET_KINDS) {
        expect({ ...findEntry(published[kind], now), start: now }).toEqual(fresh[kind][0]);
      }
    }),
  );
});
