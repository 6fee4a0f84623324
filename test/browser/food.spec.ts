import { readFileSync } from 'node:fs';
import { expect, test } from './support/fixtures';

const getPlaceRows = page => page.getByRole('button', { name: /hygiene|Unrated/ });

test('lists a place that closes after midnight as closing soon', async ({ app, page }) => {
  await app.signIn({ path: 'food', now: '2026-10-21 01:20' });

  await page.getByRole('checkbox', { name: 'Closing soon' }).click();

  await expect(getPlaceRows(page)).toHaveText([
    /Example Night Noodles.*UnratedClosing soon · 02:00/,
  ]);
});

test('sorts by distance only with the location permission', async ({ app, context, page }) => {
  await app.signIn({ path: 'food' });
  await expect(page.getByRole('button', { name: 'Enable location' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Nearest first' })).toBeHidden();
  await context.setGeolocation({ latitude: 25.0329, longitude: 121.5159 });
  await context.grantPermissions(['geolocation']);

  await app.pressButton('Enable location');

  await expect(getPlaceRows(page).first()).toContainText('Example Hot Pot10 m');
});

test('shows only favourites on the map', async ({ app, page }) => {
  await app.signIn({ path: 'food' });
  await app.pressButton('Add Example Coffee to favourites');

  await page.getByRole('checkbox', { name: 'Favourites' }).click();
  await app.pressButton('Show map');

  await expect(
    page.getByRole('group', { name: /^Map of/ }).getByRole('button'),
  ).toHaveAccessibleName('Example Coffee');
});

test('keeps the student’s own place and hours after a relaunch', async ({ app, page }) => {
  await app.signIn({ path: 'food', campusData: 'shipped' });
  await app.pressButton('Add a place');
  await page.getByLabel('Name', { exact: true }).fill(' 巷口滷味 ');
  await app.pressButton('Add hours');
  await page.getByLabel('Opens').fill('09:00');
  await page.getByLabel('Closes').fill('01:30');
  await app.pressButton('Save');
  await expect(page.getByRole('heading', { name: 'Food' })).toBeVisible();

  await app.launch({ path: 'food' });
  await page.getByRole('checkbox', { name: 'Open now' }).click();

  await expect(getPlaceRows(page)).toHaveText([/巷口滷味UnratedOpen until 01:30/]);
});

test('asks before discarding a typed place', async ({ app, page }) => {
  await app.signIn({ path: 'food/place' });
  await page.getByLabel('Name', { exact: true }).fill('巷口滷味');

  await app.pressButton(/^Back$/);

  await expect(app.getSheet('Discard your changes?')).toBeVisible();
});

test('the wheel stops with the announced option under its pointer', async ({ app, page }) => {
  const options = ['Pho', 'Curry', 'Sushi'];
  await app.signIn({ path: `food/wheel?options=${options.join('%0A')}` });

  await app.pressButton('Spin');
  await expect(page.getByRole('button', { name: 'Spin again' })).toBeVisible();

  const rotation = Number(
    /rotate\(([\d.]+)deg/.exec(await page.getByTestId('wheel').getAttribute('style'))[1],
  );
  const expectedWinner = options[Math.floor((360 - (rotation % 360)) / 120)];
  await expect(page.getByRole('status').filter({ hasText: expectedWinner })).toBeVisible();
});

test('a shared link opens the same wheel', async ({ app, page }) => {
  await app.signIn({ path: 'food/wheel?options=Pho' });
  await page.getByLabel('Your own option').fill('滷肉飯 & 50% + #1');
  await app.pressButton(/^Add$/);
  await app.pressButton('Share link');

  const sharedText = await page.getByText('nextbell://').textContent();
  await app.launch({ path: sharedText.split('nextbell://')[1] });

  await expect(page.getByRole('img', { name: '滷肉飯 & 50% + #1, Pho' })).toBeVisible();
});

test('shares the wheel as a picture', async ({ app, page }) => {
  await app.signIn({ path: 'food/wheel' });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('Share picture'),
  ]);

  expect(readFileSync(await download.path()).toString('latin1', 1, 4)).toBe('PNG');
});
