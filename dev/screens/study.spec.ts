import { test } from '../../test/browser/support/fixtures';
import { addTask, getTaskRow } from '../../test/browser/support/tasks';
import { captureScreen } from './capture';

const TASKS = [
  { title: 'Lab report 3', course: /Digital Logic|數位邏輯/, date: '2026-10-19', time: '18:00' },
  {
    title: 'Homework 4: binary trees',
    course: /Data Structures|資料結構/,
    reminders: [/^1 (h|小時)/, /^3 (h|小時)/],
  },
  { title: 'Read chapter 5', course: /Linear Algebra|線性代數/, time: '13:10' },
  { title: 'Museum visit essay', date: '2026-10-21', time: '12:00' },
  { title: 'Project proposal', date: '2026-10-23' },
];

test('study screens', async ({ app, page }, testInfo) => {
  const captureAs = name => captureScreen(page, testInfo, `study-${name}`);
  const listingsResponse = page.waitForResponse(response =>
    response.request().postData()?.includes('getCourseListings'),
  );
  await app.signIn();
  await listingsResponse;
  await page.getByRole('tab', { name: /Tasks|待辦/ }).click();
  await page.getByText(/Nothing to hand in|沒有要交的作業/).waitFor();
  await captureAs('tasks-empty');

  for (const task of TASKS) await addTask({ app, page }, task);
  await captureAs('tasks');
  await getTaskRow(page, 'Homework 4').click();
  await captureAs('task-form');

  await app.launch({ path: 'exams' });
  await captureAs('exams');
  await app.pressButton(/Data Structures midterm|資料結構期中考/);
  await captureAs('exam-form');

  await app.launch({ path: 'deadlines' });
  await captureAs('deadlines');
  await page.getByRole('radio', { name: /Term by week|學期總覽/ }).click();
  await app.pressButton(/^(Week 7|第 7 週)/);
  await captureAs('term');

  await app.launch({ path: 'today' });
  await captureAs('today');

  await app.launch({ path: 'settings' });
  await captureAs('settings');
  await app.pressButton(/^(Sign out|登出)$/);
  await page.getByRole('button', { name: /Export a copy|匯出備份/ }).hover();
  await captureAs('sign-out');
});
