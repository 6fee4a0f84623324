import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { searchCatalog } from './support/planning';
import { dragOnto, getSidebarButton, LANDSCAPE_VIEWPORT, SPLIT_VIEWPORT } from './support/tablet';
import { addTask, getTaskRow, getTitleField } from './support/tasks';

const EXAM_NOTICE_TITLE = '115-1 期中考試注意事項';

const pressClass = (page, name) => page.getByRole('button', { name }).first().click();

test.use({ viewport: LANDSCAPE_VIEWPORT });

test('Today has two accessible columns', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.signIn();

  const examsFrame = await app.getSection('Exams').boundingBox();
  const statusFrame = await app.statusCard.boundingBox();
  const { violations } = await new AxeBuilder({ page }).analyze();

  expect(examsFrame.x).toBeGreaterThan(statusFrame.x + statusFrame.width);
  expect(violations.filter(({ impact }) => ['serious', 'critical'].includes(impact))).toEqual([]);
});

test('a feature dragged onto the sidebar is pinned and not opened', async ({ app, page }) => {
  await app.signIn({ path: 'campus' });

  await dragOnto(page.getByRole('button', { name: /^News$/ }), page.getByRole('navigation'));

  await expect(getSidebarButton(page, 'News')).toBeVisible();
  await expect(page).toHaveURL(/\/campus/);
});

test('a pin chosen in the editor reaches another device', async ({ app, page, secondDevice }) => {
  await secondDevice.app.signIn();
  await app.signIn();

  await app.pressButton('Edit pins');
  await page.getByRole('checkbox', { name: 'Weather' }).click();

  await expect(getSidebarButton(secondDevice.page, 'Weather')).toBeVisible();
});

test('a second course replaces the first beside the timetable', async ({ app, page }) => {
  await app.signIn({ path: 'timetable' });

  await pressClass(page, /^Data Structures/);
  await pressClass(page, /^Linear Algebra/);
  await expect(page.getByRole('heading', { name: 'Linear Algebra' }).first()).toBeVisible();
  await app.pressButton(/^Back$/);

  await expect(page).toHaveURL(/\/timetable/);
});

test('Back in the news list also closes its article', async ({ app, page }) => {
  await app.signIn({ path: 'news' });
  await page.getByText(EXAM_NOTICE_TITLE).click();
  await expect(app.getSection('Attachments')).toBeVisible();

  await page
    .getByRole('button', { name: /^Back$/ })
    .first()
    .click();

  await expect(app.statusCard).toBeVisible();
});

test('a resize keeps the text typed in the detail pane', async ({ app, page }) => {
  await app.signIn({ path: 'timetable' });
  await pressClass(page, /^Data Structures/);
  await page.getByRole('radio', { name: 'Tasks' }).click();
  await app.pressButton(/^Add task$/);
  await getTitleField(page).fill('Essay');

  await page.setViewportSize(SPLIT_VIEWPORT);
  await expect(page.getByRole('navigation')).toHaveCount(0);
  await expect(getTitleField(page)).toHaveValue('Essay');
  await page.setViewportSize(LANDSCAPE_VIEWPORT);

  await expect(page.getByRole('heading', { name: 'Timetable' })).toBeVisible();
  await expect(getTitleField(page)).toHaveValue('Essay');
});

test('a task dragged onto a day is due that day', async ({ app, page }) => {
  await app.signIn({ path: 'tasks' });
  await addTask({ app, page }, { title: 'Essay' });

  await dragOnto(getTaskRow(page, 'Essay'), page.getByRole('group', { name: 'Fri 23 Oct' }));

  await expect(getTaskRow(page, 'Essay')).toContainText('Fri 23 Oct');
});

test('a task moves to a day without dragging', async ({ app, page }) => {
  await app.signIn({ path: 'tasks' });
  await addTask({ app, page }, { title: 'Essay' });

  await app.pressButton('Move “Essay” to another day');
  await app.getSheet('Move to another day').getByRole('button', { name: 'Fri 23 Oct' }).click();

  await expect(getTaskRow(page, 'Essay')).toContainText('Fri 23 Oct');
});

test('a course dragged onto the trial timetable is added', async ({ app, page }) => {
  await app.signIn({ path: 'offerings' });
  await searchCatalog(page, '0901');

  await dragOnto(page.getByText(/^0901 · /), app.getSection('Trial schedule'));

  await expect(
    app.getSection('Trial schedule').getByRole('button', { name: /^Web Design/ }),
  ).toBeVisible();
});

test('keyboard shortcuts open a tab and a pin, and go back', async ({ app, page }) => {
  await app.signIn();
  await expect(getSidebarButton(page, 'Grades')).toBeVisible();

  for (const [shortcut, expectedUrl] of [
    ['Alt+3', /\/tasks/],
    ['Alt+6', /\/grades/],
    ['Alt+7', /\/library/],
    ['Alt+[', /\/tasks/],
  ]) {
    await page.keyboard.press(shortcut);
    await expect(page).toHaveURL(expectedUrl);
  }
});

test('the sidebar asks before it discards typed text', async ({ app, page }) => {
  await app.signIn({ path: 'tasks/edit' });
  await getTitleField(page).fill('Essay');

  await getSidebarButton(page, 'Grades').click();
  await app.pressButton(/^Discard/);

  await expect(page).toHaveURL(/\/grades/);
});

test('the open article’s row is tinted', async ({ app, page }) => {
  await app.signIn({ path: 'news' });
  const rowButton = page.getByRole('button', { name: EXAM_NOTICE_TITLE }).first();

  await rowButton.click();

  await expect(rowButton.locator('../..')).toHaveCSS('background-color', 'rgb(227, 248, 238)');
});

test('a row of All features can be dragged onto the sidebar', async ({ app, page }) => {
  await app.signIn({ path: 'features' });

  await dragOnto(page.getByRole('button', { name: /^Textbooks$/ }), page.getByRole('navigation'));

  await expect(getSidebarButton(page, 'Textbooks')).toBeVisible();
});
