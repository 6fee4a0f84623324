import { expect, test } from './support/fixtures';

test('staff meetings stay folded until they are opened', async ({ app, page }) => {
  await app.signIn({ path: 'calendar' });
  await expect(page.getByText('Week 7 of 18')).toBeVisible();
  await expect(page.getByText('Refund cut-off: one third of term')).toBeVisible();
  await expect(page.getByText('University council')).toHaveCount(0);

  await app.pressButton('2 staff dates');

  await expect(page.getByText('University council')).toBeVisible();
});

test('until the calendar is fetched, the bundled dates can be searched', async ({ app, page }) => {
  await app.signIn();
  await page.route('**/shared', route => route.abort());
  await app.launch({ path: 'calendar' });
  await expect(page.getByText('Showing the main dates that came with Nextbell.')).toBeVisible();

  await app.pressButton('Search');
  await page.getByLabel('Search the calendar').fill('端午');

  await expect(app.getSection('June 2027')).toHaveText(/Wed9Dragon Boat FestivalHoliday$/);
});
