import { thirdYearLogin } from '../support/logins';
import { parseTaipeiTime } from '../support/time';
import { expect, test } from './support/fixtures';
import { connectLibrary, dragTimeline } from './support/library';

test('a dragged time is booked and gets its reminders', async ({ app, page }) => {
  await connectLibrary({ app, page }, { path: 'rooms' });

  await dragTimeline(page, 17.2, 18.8);
  await app.pressButton('Book 討論室 A');
  await app.pressButton('Confirm booking');

  await expect(app.getSection('Your bookings')).toContainText('17:00–19:00');
  const listReminderTimes = async () =>
    (await app.listNotifications())
      .filter(({ id }) => id.startsWith('booking'))
      .map(({ fireAt }) => fireAt);
  await expect
    .poll(listReminderTimes)
    .toEqual(['2026-10-20 16:45', '2026-10-20 18:50'].map(parseTaipeiTime));
});

test('a time that breaks a rule cannot be sent', async ({ app, page }) => {
  await connectLibrary({ app, page }, { path: 'rooms' });

  await dragTimeline(page, 15.2, 12.2);

  await expect(page.getByRole('alert')).toContainText('Someone else has the room');
  await expect(page.getByRole('button', { name: /^Book / })).toHaveCount(0);
});

test('a linked free period arrives selected, in a room that is free', async ({ app, page }) => {
  await connectLibrary({ app, page }, { path: 'rooms?date=2026-10-22&start=13:10&end=16:00' });

  await expect(page.getByText('13:30–16:00')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Book 討論室 C' })).toBeVisible();
});

test('the chosen room and group size survive a change of date', async ({ app, page }) => {
  await connectLibrary({ app, page }, { path: 'rooms' });
  const room = page.getByRole('radio', { name: '討論室 B' });
  await room.click();
  await app.pressButton('Group size');
  await page.getByRole('radio', { name: '6 people' }).click();

  await page.getByRole('radio', { name: 'Wed 21 Oct' }).click();

  await expect(app.getSection('Wed 21 Oct')).toContainText('Group size6 people');
  await expect(room).toBeChecked();
});

test('a booking is extended and then cancelled', async ({ app, page, school }) => {
  await school.sendCommand('library-booking', {
    studentId: thirdYearLogin.studentId,
    roomId: 11,
    start: parseTaipeiTime('2026-10-20 12:00'),
    end: parseTaipeiTime('2026-10-20 13:00'),
  });
  await connectLibrary({ app, page }, { path: 'rooms' });

  await app.pressButton('Extend');
  await app.getSheet('Extend').getByRole('radio').last().click();
  await app.pressButton('Extend until 14:00');
  await expect(app.getSection('Your bookings')).toContainText('12:00–14:00');

  await app.pressButton('Cancel booking');
  await app.getSheet('Cancel this').getByRole('button', { name: 'Cancel booking' }).click();
  await expect(page.getByText('Booking cancelled')).toBeVisible();
  await expect(app.getSection('Your bookings')).toBeHidden();
});
