import { parseTaipeiTime } from '../support/time';
import { composeWithZhuyin } from './support/composition';
import { expect, test } from './support/fixtures';
import { failEveryWrite } from './support/indexedDb';
import { addTask, getHeadingAbove, getTaskRow, getTitleField, swipeRow } from './support/tasks';

const listReminderTimes = async (app, title) =>
  (await app.listNotifications())
    .filter(notification => notification.title === title)
    .map(({ fireAt }) => fireAt)
    .sort();

test.beforeEach(async ({ app, page }) => {
  await app.signIn();
  await expect(app.statusCard).toContainText('Data Structures');
  await page.getByRole('tab', { name: 'Tasks' }).click();
});

test('acceptance 6: a task due tomorrow with two reminders is listed, and a swipe completes it', async ({
  app,
  page,
}) => {
  await expect(page.getByText('Nothing to hand in')).toBeVisible();

  await addTask(
    { app, page },
    { title: 'Essay', dueChoice: 'Tomorrow', reminders: ['1 day before', '1 h before'] },
  );

  expect(await getHeadingAbove(getTaskRow(page, 'Essay'))).toBe('Tomorrow');
  await expect
    .poll(() => listReminderTimes(app, 'Essay'))
    .toEqual(['2026-10-20 23:59', '2026-10-21 22:59'].map(parseTaipeiTime));

  await swipeRow(getTaskRow(page, 'Essay'), 140);

  await page.getByRole('radio', { name: 'Done' }).click();
  await expect(page.getByRole('checkbox', { name: 'Essay' })).toBeChecked();
  await expect.poll(() => listReminderTimes(app, 'Essay')).toEqual([]);
});

test('Undo restores a task that a swipe deleted', async ({ app, page }) => {
  await addTask({ app, page }, { title: 'Essay' });
  await swipeRow(getTaskRow(page, 'Essay'), -140);
  await expect(getTaskRow(page, 'Essay')).toHaveCount(0);

  await app.pressButton('Undo');

  await expect(getTaskRow(page, 'Essay')).toBeVisible();
});

test('"Before the next class" uses the chosen course', async ({ app, page }) => {
  await addTask(
    { app, page },
    { title: 'Read', course: 'Linear Algebra', dueChoice: 'Before the next class' },
  );

  await expect(getTaskRow(page, 'Read')).toContainText('Linear Algebra · 13:10');
});

test('a task that is due soon opens from Today’s highlights', async ({ app, page }) => {
  await addTask({ app, page }, { title: 'Essay' });
  await page.getByRole('tab', { name: 'Today' }).click();

  await app.getSection('Highlights').getByRole('button', { name: 'Essay' }).click();

  await expect(getTitleField(page)).toHaveValue('Essay');
});

test.describe('the task form', () => {
  test.beforeEach(({ app }) => app.pressButton('Add task'));

  test('refuses a sixth reminder', async ({ app }) => {
    const section = app.getSection('Reminders');

    for (let index = 0; index < 6; index++) await section.getByRole('checkbox').nth(index).click();

    await expect(section).toContainText('A task can have up to 5 reminders');
    await expect(section.getByRole('checkbox', { checked: true })).toHaveCount(5);
  });

  test('asks before discarding typed text', async ({ app, page }) => {
    await getTitleField(page).fill('Essay');

    await app.pressButton(/^Back$/);
    await app.getSheet('Discard your changes?').getByRole('button', { name: 'Discard' }).click();

    await expect(page.getByText('Nothing to hand in')).toBeVisible();
  });

  test('keeps its content and shows the error when the disk is full', async ({ app, page }) => {
    await getTitleField(page).fill('Essay');
    await page.evaluate(failEveryWrite);

    await app.pressButton('Save');

    await expect(page.getByRole('alert').first()).toContainText('Free up some space');
    await expect(getTitleField(page)).toHaveValue('Essay');
  });

  test('does not interrupt a Zhuyin composition', async ({ page }) => {
    await getTitleField(page).focus();

    await composeWithZhuyin(page);

    await expect(getTitleField(page)).toHaveValue('微積分');
  });
});
