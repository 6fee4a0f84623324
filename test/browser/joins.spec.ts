import { expect, test } from './support/fixtures';
import { connectLibrary, dragTimeline } from './support/library';
import { addTrialCourse } from './support/planning';

async function expectOnTodayAndDeadlines({ app, page }, text) {
  await app.openLink('today');
  await expect(app.getSection('Highlights')).toContainText(text);
  await app.pressButton(/^Deadlines$/);
  await expect(page.getByRole('heading', { name: 'Deadlines' })).toBeVisible();
  await expect(page.getByRole('button', { name: text }).first()).toBeVisible();
}

test('a booking reaches Today and Deadlines', async ({ app, page }) => {
  await connectLibrary({ app, page }, { path: 'rooms' });
  await dragTimeline(page, 17.2, 18.8);
  await app.pressButton('Book 討論室 A');
  await app.pressButton('Confirm booking');
  await expect(app.getSection('Your bookings')).toBeVisible();

  await expectOnTodayAndDeadlines({ app, page }, '討論室 A');
});

test('a followed event reaches Today and Deadlines', async ({ app, page }) => {
  await app.signIn({ path: 'events' });

  await app.pressButton('Follow 秋夜音樂會');

  await expectOnTodayAndDeadlines({ app, page }, '秋夜音樂會');
});

test('the audit counts a trial course', async ({ app, page }) => {
  await app.signIn({ path: 'offerings' });
  await addTrialCourse(page, '0902');

  await app.openLink('graduation');

  await expect(page.getByText('+2 in trial').first()).toBeVisible();
});

test('a course shows its absences and its textbook’s holdings', async ({ app, page }) => {
  await app.signIn({ path: 'course?id=115-1:0101' });

  await expect(page.getByText('Missed 2 of 18 allowed')).toBeVisible();
  await expect(app.getSection('Textbooks')).toContainText('2 of 3 on the shelf');
});
