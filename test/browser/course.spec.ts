import { expect, test } from './support/fixtures';

test('Today’s meeting sheet leads to the course and its syllabus', async ({ app, page }) => {
  await app.signIn();
  await app.statusCard.getByRole('button', { name: 'Data Structures' }).click();
  await app.pressButton('Open course');
  await expect(app.getSection('Grading')).toContainText('Homework 30%Midterm 30%Final 40%');

  await page.getByRole('radio', { name: 'Syllabus' }).click();

  await expect(app.getSection('Weekly plan')).toContainText('期中考複習This week · Tue 20 Oct');
});

test('a notice that names the course is listed on it', async ({ app, school }) => {
  await school.sendCommand('publish', {
    boardId: 'registrar',
    articles: [{ title: '資料結構教室異動' }],
  });

  await app.signIn({ path: 'course?id=115-1:0101' });

  await expect(app.getSection('Related notices')).toContainText('資料結構教室異動');
});

test('the term’s textbooks are listed once each and shared as text', async ({ app, page }) => {
  await app.signIn({ path: 'textbooks' });
  await expect(page.getByText('115-1 · 9 of 9 syllabuses read')).toBeVisible();
  await expect(page.getByText('6 books')).toBeVisible();

  await app.pressButton('Share');

  await expect(page.locator('.system-toast')).toContainText(
    'ISBN 9789860000016 (Data Structures, Data Structures Lab)',
  );
});
