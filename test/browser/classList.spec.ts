import { parseTaipeiTime } from '../support/time';
import { expect, test } from './support/fixtures';

const CLASS_START = parseTaipeiTime('2026-10-20 10:10');

function openMeeting(app, name) {
  return app.getSection('Today’s classes').getByRole('button', { name }).click();
}

test('lists the day with its gaps and untimed courses', async ({ app }) => {
  await app.signIn({ now: '2026-10-20 13:30' });

  await expect(app.getSection('Today’s classes')).toContainText(
    /Data Structures.*1 h 10 min free.*Linear Algebra.*Now.*Art and Society.*Next.*No fixed time: Computing Project I/,
  );
});

test('cancelling a meeting advances the large card', async ({ app }) => {
  await app.signIn();
  await openMeeting(app, 'Data Structures');

  await app.pressButton('Mark as cancelled');

  await expect(app.statusCard).toContainText('Linear Algebra');
});

test('Undo restores a cancelled meeting', async ({ app, page }) => {
  await app.signIn();
  await openMeeting(app, 'Data Structures');
  await app.pressButton('Mark as cancelled');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await app.pressButton('Undo');

  await expect(app.statusCard).toContainText('Data Structures');
});

test('a moved meeting appears on its new date after a relaunch', async ({ app, page }) => {
  await app.signIn();
  await openMeeting(app, 'Data Structures');
  await app.pressButton('Move this class');
  await page.getByLabel('Date').fill('2026-10-23');
  await app.pressButton('Starts');
  await page.getByRole('radio', { name: '13:10' }).click();
  await expect(app.getSheet('Starts')).toHaveCount(0);
  await page.getByLabel('Room, if different').fill('ｃ 402');
  await app.pressButton('Save');
  await expect(page.getByText('Class moved to Fri 23 Oct')).toBeVisible();

  await app.launch({ now: '2026-10-23 13:00' });

  await expect(app.statusCard).toContainText(/13:10–15:00Data Structures.*C402Floor4F/);
});

test('an added meeting appears beside the original', async ({ app, page }) => {
  await app.signIn();
  await openMeeting(app, 'Data Structures');
  await app.pressButton('Add an extra class');
  await app.pressButton('Starts');
  await page.getByRole('radio', { name: '18:10' }).click();

  await app.pressButton('Save');

  await expect(app.getSection('Today’s classes')).toContainText(
    /10:10.*Data Structures.*18:10.*Data StructuresExtra class/,
  );
});

test('muting a course cancels its reminders', async ({ app, page }) => {
  const hasReminder = async () =>
    (await app.listNotifications()).some(({ fireAt }) => fireAt === CLASS_START - 600_000);
  await app.signIn();
  await app.pressButton('Turn on reminders');
  await expect.poll(hasReminder).toBe(true);
  await openMeeting(app, 'Data Structures');

  await page.getByRole('switch', { name: 'Mute this course’s reminders' }).click();

  await expect.poll(hasReminder).toBe(false);
});

test('one tap clears a flexible week', async ({ app }) => {
  await app.signIn({ now: '2026-12-29 09:00' });

  await app.pressButton('Clear this week');

  await expect(app.statusCard).toContainText(/No classes today.*Monday/);
});

test('courses can be picked when the personal timetable is unreadable', async ({
  app,
  page,
  school,
}) => {
  await school.configure({ hiddenMenuIds: ['AG222'] });
  await app.signIn();
  await app.pressButton('Pick your courses');

  await page.getByRole('checkbox', { name: 'Linear Algebra' }).click();
  await page.getByRole('radio', { name: '通識' }).click();
  await page.getByRole('checkbox', { name: 'Art and Society' }).click();
  await expect(app.getSection('Your courses')).toContainText(/Linear Algebra.*Art and Society/);
  await app.pressButton('Done');

  await expect(app.getSection('Today’s classes')).toContainText(/Linear Algebra.*Art and Society/);
});
