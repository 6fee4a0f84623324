import { expect, test } from './support/fixtures';
import { getHeadingAbove, getTitleField } from './support/tasks';

test.describe('My exams', () => {
  test.beforeEach(async ({ app }) => {
    await app.signIn();
    await expect(app.getSection('Exams')).toContainText('Data Structures');
    await app.getSection('Exams').getByRole('button', { name: 'See all' }).click();
  });

  test('an added exam leads Today’s countdown', async ({ app, page }) => {
    await app.pressButton('Add exam');
    await getTitleField(page).fill('Quiz 2');
    await page.getByLabel('Date', { exact: true }).fill('2026-10-22');
    await app.pressButton('Save');
    await expect(app.getSection('Upcoming')).toContainText('Quiz 2');

    await app.launch();

    await expect(app.getSection('Exams')).toContainText('2 daysQuiz 2Thu 22 Oct, 10:00');
  });

  test('an edit replaces the expected exam', async ({ app, page }) => {
    await app.pressButton('Data Structures midterm');
    await page.getByLabel('Starts').fill('18:30');
    await page.getByLabel('Room').fill('A101');
    await app.pressButton('Save');

    await expect(page.getByRole('button', { name: 'Data Structures midterm' })).toContainText(
      '18:30 A101',
    );
  });

  test('a removed exam stays removed after a relaunch', async ({ app, page }) => {
    await app.pressButton('Data Structures midterm');
    await app.pressButton('Remove exam');
    await expect(page.getByText('Exam removed')).toBeVisible();

    await app.launch({ path: 'exams' });

    await expect(app.getSection('Removed')).toContainText('Data Structures midterm');
  });
});

test('a pinned exam scope shows on the countdown', async ({ app, page }) => {
  await app.signIn({ now: '2026-10-20 10:30', path: 'notes/edit?pinned=true' });
  await page.getByRole('textbox').first().fill('Chapters 1-5');

  await app.pressButton(/^Back$/);

  await expect(app.getSection('Exams')).toContainText('Scope: Chapters 1-5');
});

test.describe('Deadlines', () => {
  test.beforeEach(async ({ app }) => {
    await app.signIn();
    await app.getSection('Highlights').getByRole('button', { name: 'Deadlines' }).click();
  });

  test('a filter leaves one type on the timeline', async ({ page }) => {
    const noticeRow = page.getByRole('link', { name: 'Water cut' });
    expect(await getHeadingAbove(noticeRow)).toBe('This week');

    await page.getByRole('radio', { name: 'Exams' }).click();

    await expect(noticeRow).toHaveCount(0);
    await expect(page.getByRole('button', { name: 'Data Structures midterm' })).toBeVisible();
  });

  test('the term overview marks the midterm week as heavy', async ({ page }) => {
    await page.getByRole('radio', { name: 'Term by week' }).click();

    await expect(page.getByRole('button', { name: 'Week 8' })).toContainText('Heavy');
  });
});
