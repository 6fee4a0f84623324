import { toDayInterval, toSchoolDate } from '@nextbell/contract';
import { expect, test } from 'vitest';
import { planRemindersOfType } from '../../../../test/support/reminderPlan';
import {
  createCourse,
  createEvent,
  createSchedule,
  createSlot,
} from '../../../../test/support/schedule';
import { parseTaipeiTime } from '../../../../test/support/time';

const schedule = createSchedule([
  createCourse('Logic', [createSlot(2, 3, 4), createSlot(3, 3, 4)]),
]);

test.each([
  [null, '09:20'],
  [49, '09:20'],
  [50, '09:05'],
])(
  'with rain chance %s, 40 minutes of travel to a 10:10 class means leaving at %s',
  (rainPercent, expectedTime) => {
    const commute = { home: null, overrideMinutes: { A: 40 } };
    const forecasts = { A: { blocks: [{ ...toDayInterval('2026-10-20'), rainPercent }] } };

    const [reminder] = planRemindersOfType(
      'leaveHome',
      { schedule, commute, forecasts },
      parseTaipeiTime('2026-10-20 06:00'),
    );

    expect(reminder.fireAt).toBe(parseTaipeiTime(`2026-10-20 ${expectedTime}`));
  },
);

test.each([
  ['morningDigest', '2026-10-21 07:00', 'Today: 1 class'],
  ['tomorrowPreview', '2026-10-20 20:00', 'Tomorrow: 1 class'],
  ['sundayPreview', '2026-10-25 20:00', 'The week ahead: 2 classes'],
])('%s switched on at 15:00 first fires at %s', (typeId, time, title) => {
  const [reminder] = planRemindersOfType(typeId, { schedule }, parseTaipeiTime('2026-10-20 15:00'));

  expect(reminder).toMatchObject({ fireAt: parseTaipeiTime(time), title });
});

test('class reminders skip a holiday and apply on its make-up day', () => {
  const events = [
    createEvent('holiday', '2026-10-09'),
    createEvent('makeupDay', '2026-10-17', { followsWeekday: 5 }),
  ];
  const fridaySchedule = createSchedule([createCourse('Logic', [createSlot(5, 3, 4)])], { events });

  const reminders = planRemindersOfType(
    'class',
    { schedule: fridaySchedule },
    parseTaipeiTime('2026-10-08 00:00'),
  );

  expect(reminders.slice(0, 2).map(({ fireAt }) => toSchoolDate(fireAt))).toEqual([
    '2026-10-16',
    '2026-10-17',
  ]);
});

test.each(['cut', 'library'])('a %s notice fires on the evening before', kind => {
  const datedItems = [
    { id: 'item', kind, title: 'Notice', source: 'Office', interval: toDayInterval('2026-10-24') },
  ];

  expect(
    planRemindersOfType(kind, { schedule, datedItems }, parseTaipeiTime('2026-10-20 15:00')),
  ).toMatchObject([{ fireAt: parseTaipeiTime('2026-10-23 20:00'), body: 'Tomorrow · Office' }]);
});
