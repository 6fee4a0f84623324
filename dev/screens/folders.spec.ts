import { expect, test } from '../../test/browser/support/fixtures';
import { addNote, FOLDER_PATH, searchLibrary, takePhoto } from '../../test/browser/support/folders';
import { captureScreen } from './capture';

const LIBRARY_TIMES = [
  '10-06 10:30',
  '10-06 11:20',
  '10-13 10:20',
  '10-13 10:45',
  '10-13 11:30',
  '10-19 09:00',
];
/** The start time and course code of each pomodoro. */
const POMODOROS = [
  ['10-19 17:00', '0101'],
  ['10-19 20:00', '0102'],
  ['10-20 19:00', '0101'],
  ['10-21 17:00', '0104'],
  ['10-21 20:00', '0101'],
];

/** English names arrive after sign-in, so the tests wait for this one. */
function getCourseName({ project }) {
  return project.use.locale === 'en-GB' ? 'Data Structures' : '資料結構';
}

test('course folders', async ({ app, page }, testInfo) => {
  const capture = name => captureScreen(page, testInfo, `folders-${name}`);
  await app.signIn({ now: '2026-10-20 10:30' });
  await expect(app.statusCard).toContainText(getCourseName(testInfo));
  await app.launch({ path: 'notes/import' });
  await capture('import');
  await searchLibrary(
    page,
    LIBRARY_TIMES.map(time => `2026-${time}`),
  );
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await capture('review');
  await app.pressButton(/Import 6|匯入 6/);
  await expect(page.getByRole('tablist')).toBeVisible();

  await app.launch({ path: FOLDER_PATH });
  await addNote(page, 'Midterm: chapters 1–5\nClosed book. One A4 sheet is allowed.', {
    buttonName: /Add the exam scope|新增考試範圍/,
    items: ['Stacks and queues', 'Binary tree traversals, recursive and iterative', '堆積排序'],
  });
  await addNote(page, 'AVL trees\nRotate when the balance factor reaches ±2.');
  await addNote(page, '二元樹走訪\nIn-order traversal of a search tree gives sorted keys.');
  await capture('folder');
  await app.pressButton(/Midterm: chapters/);
  await page.getByRole('checkbox').first().click();
  await capture('editor');
  await app.pressButton(/^(Back|返回)$/);
  await app.pressButton(/10:45/);
  await expect(page.locator('img:visible')).toHaveCount(3);
  await capture('viewer');

  await app.launch({ path: 'notes' });
  await capture('overview');
  await page.getByRole('textbox').fill('tree');
  await capture('search');
  await app.launch({ now: '2026-10-20 20:00', path: 'notes' });
  await takePhoto(page);
  await page.getByRole('dialog').getByRole('button').first().hover();
  await capture('course-choice');
});

test('study timer', async ({ app, page }, testInfo) => {
  await app.signIn();
  await expect(app.statusCard).toContainText(getCourseName(testInfo));
  await app.launch({ path: 'timer' });
  await captureScreen(page, testInfo, 'timer-ready');

  for (const [time, code] of POMODOROS) {
    await app.launch({ now: `2026-${time}`, path: `timer?courseId=115-1:${code}` });
    await app.pressButton(/^(Start|開始)$/);
    await expect(page.getByRole('button', { name: /Pause|暫停/ })).toBeVisible();
  }
  await app.launch({ now: '2026-10-21 20:08', path: 'timer' });
  await captureScreen(page, testInfo, 'timer-running');
  await app.launch({ now: '2026-10-21 20:30', path: 'timer' });
  await captureScreen(page, testInfo, 'timer-finished');
});
