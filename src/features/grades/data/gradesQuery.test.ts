import { expect } from 'vitest';
import { loadSchedule } from '@/features/schedule';
import { refreshQuery } from '@/shared/api/queryClient';
import { test } from '../../../../test/support/signedInTest';
import { getEarliestEntryYear } from '../model/entryYear';
import { gradesContribution } from './contribution';
import { gradesQuery } from './gradesQuery';

const refreshGrades = runtime => refreshQuery(runtime, { ...gradesQuery, staleTimeMs: 0 });
const getCurrentTerm = runtime => runtime.records.get(gradesQuery.record).terms.at(-1);
const listReminders = async runtime =>
  gradesContribution.reminders.source.listItems(
    runtime.records,
    await loadSchedule(runtime),
    '2026-10-20',
  );

test('a later refresh fetches only the open term', async ({ backend, runtime }) => {
  await refreshGrades(runtime);
  const initialCount = await backend.school.countRequests('ag008.jsp');

  await refreshGrades(runtime);

  expect(await backend.school.countRequests('ag008.jsp')).toBe(initialCount + 1);
});

test('a term that the survey withholds keeps its known courses', async ({ backend, runtime }) => {
  await refreshGrades(runtime);
  const { courses } = getCurrentTerm(runtime);
  await backend.school.sendCommand('records', { gradeStage: 'survey' });

  await refreshGrades(runtime);

  expect(getCurrentTerm(runtime)).toMatchObject({ isWithheld: true, courses });
});

test('unchanged marks raise no alert', async ({ runtime }) => {
  await refreshGrades(runtime);
  await refreshGrades(runtime);

  expect(await listReminders(runtime)).toEqual([]);
});

test('new marks raise one alert that shows no mark', async ({ backend, runtime }) => {
  await refreshGrades(runtime);
  await backend.school.sendCommand('records', { gradeStage: 'final' });

  await refreshGrades(runtime);

  expect(await listReminders(runtime)).toMatchObject([
    { title: 'A new grade is in', body: 'Open Nextbell to see it.', path: 'grades?term=115-1' },
  ]);
});

test.for([
  ['資科系一', 113],
  ['教育系三甲', 111],
  ['資科系四', 108],
  ['', 108],
])('class "%s" in year 115 entered no earlier than %d', ([className, expected]) => {
  expect(getEarliestEntryYear(className, 115)).toBe(expected);
});
