import { MINUTE_MS } from '@nextbell/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { saveSyncedItem, taskCollection, taskSchema } from '@/shared/sync';
import { launchWithOwner } from '../../../../test/support/localRuntime';
import { planRemindersOfType } from '../../../../test/support/reminderPlan';
import { createTestPhone } from '../../../../test/support/runtime';
import {
  createCourse,
  createEvent,
  createSchedule,
  createSlot,
} from '../../../../test/support/schedule';
import { createTask } from '../../../../test/support/syncedItems';
import { parseTaipeiTime } from '../../../../test/support/time';
import { taskContribution } from '../data/contribution';
import { buildAgenda } from './agenda';
import { createSyllabusTask } from './syllabusTask';
import { listDueChoices, taskFormSchema, toTaskFields, toTaskFormValues } from './taskForm';

const NOW = parseTaipeiTime('2026-10-20 15:00');
const minuteArbitrary = fc
  .integer({ min: -20_000, max: 20_000 })
  .map(minutes => NOW + minutes * MINUTE_MS);

describe('the agenda', () => {
  test.each([
    ['2026-10-20 15:00', '2026-10-20 14:59', 'overdue'],
    ['2026-10-20 15:00', '2026-10-20 23:59', 'today'],
    ['2026-10-20 15:00', '2026-10-21 00:00', 'tomorrow'],
    ['2026-10-20 15:00', '2026-10-25 23:59', 'thisWeek'],
    ['2026-10-20 15:00', '2026-10-26 00:00', 'later'],
    ['2026-10-25 15:00', '2026-10-26 09:00', 'tomorrow'],
  ])('at %s, a task due at %s is in %s', (now, due, expected) => {
    const task = createTask('essay', { due: parseTaipeiTime(due) });

    expect(buildAgenda([task], [], 'all', parseTaipeiTime(now))).toMatchObject([{ id: expected }]);
  });

  test('an exam in progress is not overdue', () => {
    const exam = {
      id: 'quiz',
      kind: null,
      week: null,
      start: NOW - MINUTE_MS,
      end: NOW + MINUTE_MS,
    };

    expect(buildAgenda([], [exam], 'all', NOW)).toMatchObject([{ id: 'today' }]);
  });

  test('lists every open task once, in due order', () => {
    fc.assert(
      fc.property(fc.array(minuteArbitrary), dueTimes => {
        const tasks = dueTimes.map((due, index) => createTask(`task${index}`, { due }));

        const entries = buildAgenda(tasks, [], 'all', NOW).flatMap(group => group.entries);

        expect(entries.map(({ due }) => due)).toEqual(dueTimes.toSorted());
      }),
    );
  });
});

describe('the task form', () => {
  test('leaves an unedited task unchanged', () => {
    const leadArbitrary = fc.oneof(fc.constantFrom(0, 60, 1440), fc.nat(5000));
    fc.assert(
      fc.property(
        minuteArbitrary,
        fc.uniqueArray(leadArbitrary, { maxLength: 5 }),
        (due, leads) => {
          const reminders = leads.map(minutes => due - minutes * MINUTE_MS).toSorted();
          const fields = { title: 'Essay', due, reminders };

          expect(toTaskFields(toTaskFormValues(fields))).toEqual(fields);
        },
      ),
    );
  });

  test('moves a lead-time reminder with the due date, but not a fixed one', () => {
    const reminders = ['2026-10-20 08:17', '2026-10-20 14:00'].map(parseTaipeiTime);
    const values = toTaskFormValues(createTask('essay', { due: NOW, reminders }));

    expect(toTaskFields({ ...values, date: '2026-10-22' }).reminders).toEqual(
      ['2026-10-20 08:17', '2026-10-22 14:00'].map(parseTaipeiTime),
    );
  });

  test.each([
    ['required', ' \u3000'],
    ['tooLong', '微'.repeat(201)],
  ])('reports a title as %s', (message, title) => {
    const values = toTaskFormValues(createTask('essay', { title }));

    expect(taskFormSchema.safeParse(values).error.issues).toMatchObject([{ message }]);
  });

  test('skips a holiday when it finds the next class', () => {
    const schedule = createSchedule([createCourse('course', [createSlot(3, 3, 4)])], {
      events: [createEvent('holiday', '2026-10-21')],
    });

    expect(listDueChoices(schedule, '115-1:course', NOW)).toContainEqual({
      id: 'nextClass',
      due: parseTaipeiTime('2026-10-28 10:10'),
    });
  });
});

test('any syllabus topic makes a valid task', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 400, size: 'max' }), topic => {
      const task = taskSchema.parse(createSyllabusTask('115-1:course', `x${topic}`, NOW));

      expect(`${task.id} ${task.title}`.isWellFormed()).toBe(true);
    }),
  );
});

test('at 15:00, a reminder at 14:00 is skipped and one at 18:00 is planned', async () => {
  const runtime = await launchWithOwner(createTestPhone());
  const reminders = ['2026-10-20 14:00', '2026-10-20 18:00'].map(parseTaipeiTime);
  await saveSyncedItem(runtime, taskCollection, createTask('essay', { reminders }));
  const schedule = createSchedule([]);
  const featureReminders = taskContribution.reminders.source.listItems(
    runtime.records,
    schedule,
    '2026-10-20',
  );

  expect(planRemindersOfType('task', { schedule, featureReminders }, NOW)).toMatchObject([
    { fireAt: reminders[1] },
  ]);
});
