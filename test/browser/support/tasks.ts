import { expect } from '@playwright/test';

const TITLE_LABEL = /^(Title|名稱)$/;

export const getTitleField = page => page.getByRole('textbox', { name: TITLE_LABEL });

export const getTaskRow = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) });

/** Adds a task from a screen that has the "Add task" button. */
export async function addTask(
  { app, page },
  { title, course, dueChoice, date, time, reminders = [] },
) {
  await app.pressButton(/^(Add task|新增待辦)$/);
  await getTitleField(page).fill(title);
  if (course) {
    await app.pressButton(/^(Course|課程)/);
    await page.getByRole('dialog').getByRole('radio', { name: course }).first().click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  if (dueChoice) await page.getByRole('radio', { name: dueChoice }).click();
  if (date) await page.locator('input[type=date]').fill(date);
  if (time) await page.locator('input[type=time]').fill(time);
  for (const name of reminders) await page.getByRole('checkbox', { name }).click();
  await app.pressButton(/^(Save|儲存)$/);
  await expect(getTitleField(page)).toHaveCount(0);
}

/** The nearest heading above `locator`. A virtualized list's document order is not its visual order. */
export async function getHeadingAbove(locator) {
  const { y } = await locator.boundingBox();
  const headings = await locator
    .page()
    .getByRole('heading')
    .evaluateAll(nodes => nodes.map(node => [node.getBoundingClientRect().y, node.textContent]));
  return headings
    .filter(([headingY]) => headingY < y)
    .sort(([firstY], [secondY]) => secondY - firstY)[0][1];
}

/** Drags `locator` by `distance` points, to the left if it is negative. */
export async function swipeRow(locator, distance, beforeRelease) {
  const page = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, { steps: 15 });
  await beforeRelease?.();
  await page.mouse.up();
}
