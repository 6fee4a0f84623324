import { expect, test } from './support/fixtures';

test('a link with a teacher’s name opens that timetable', async ({ app, page }) => {
  await app.signIn({ path: 'lookups?teacher=林示範' });

  await expect(
    page.getByRole('group', { name: '計算機概論 · G313 · Mon · Periods 2–4' }),
  ).toBeVisible();
});

test('another class’s timetable is found through its department', async ({ app, page }) => {
  await app.signIn({ path: 'lookups' });
  await page.getByLabel('Search departments').fill('運健');
  await app.pressButton('運動健康科學系');

  await page.getByRole('radio', { name: '運健系二' }).click();

  await expect(page.getByRole('group', { name: /^運動生理學 · B606 · Tue/ })).toBeVisible();
});

test('a favourite room moves to the top of the free rooms', async ({ app, page }) => {
  await app.signIn({ path: 'free-rooms' });
  const favouriteButtons = page.getByRole('button', { name: /(to|from) favourites$/ });

  await favouriteButtons.nth(2).click();

  await expect(favouriteButtons.first()).toHaveAccessibleName(/from favourites$/);
});

test('a room’s timetable is found by its number', async ({ app, page }) => {
  await app.signIn({ path: 'lookups?kind=room' });
  await page.getByLabel('Search rooms').fill('g313');

  await app.pressButton('G313');

  await expect(page.getByRole('group', { name: /^計算機概論 .* Mon · Periods 2–4/ })).toBeVisible();
});

test('free rooms follow the selected date', async ({ app, page }) => {
  await app.signIn({ path: 'free-rooms' });

  await page.getByLabel('Date').fill('2026-10-26');

  await expect(page.getByText('Regular classes aren’t running')).toBeVisible();
});

test('free rooms warn when bookings are not in the menu', async ({ app, page, school }) => {
  await school.configure({ hiddenMenuIds: ['AG310'] });

  await app.signIn({ path: 'free-rooms' });

  await expect(page.getByText('Bookings couldn’t be checked')).toBeVisible();
});

test('a gap on Today loads nearby rooms only when it is tapped', async ({ app, page, school }) => {
  await app.signIn();
  await expect(page.getByText('Study in the library')).toBeVisible();
  expect(await school.countRequests('ag310')).toBe(0);

  await app.pressButton('1 h 10 min free');

  await expect(app.getSheet('Free until 13:10')).toContainText(/Open until 21:30.*Qinpu Building/);
});
