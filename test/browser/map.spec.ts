import { expect, test } from './support/fixtures';

test('finds a room on the other campus and routes to its floor', async ({ app, page }) => {
  await app.signIn({ path: 'map' });

  await page.getByLabel('Search buildings and rooms').fill('ｂｂ２０４');
  await app.pressButton(/Bb204/);

  await expect(app.getSection('Route')).toContainText(
    /Bb204Hong-Tan Building · Walk .*\d+ minDistance\d+ mFloorB2/,
  );
  await expect(
    page.getByRole('group', { name: 'Map of Tianmu campus' }).getByTestId('route'),
  ).toBeVisible();
});

test('picks a room on a building’s schematic floor plan', async ({ app, page }) => {
  await app.signIn({ path: 'map' });
  await page
    .getByRole('group', { name: /^Map of/ })
    .getByRole('button', { name: 'Science Building' })
    .click();
  await app.pressButton('Floor plan');
  await expect(app.getSheet('Science Building')).toContainText('Schematic');

  await page.getByRole('radio', { name: '4F' }).click();
  await page.getByRole('radio', { name: 'S408' }).click();

  await expect(app.getSection('Route')).toContainText(/S408.*Floor4F/);
});

test('routes from Today’s next class', async ({ app }) => {
  await app.signIn();

  await app.statusCard.getByRole('button').first().click();
  await app.pressButton('Take me there');

  await expect(app.getSection('Route')).toContainText(/G312.*Floor3F/);
});

for (const layer of ['Free rooms', 'Events today', 'Offices']) {
  test(`routes to an item of the layer ${layer}`, async ({ app, page }) => {
    await app.signIn({ path: 'map' });

    await page.getByRole('radio', { name: layer }).click();
    await app.getSection(layer).getByRole('button').first().click();

    await expect(app.getSection('Route')).toContainText(/\d+ min/);
  });
}

test('a stop on the transit layer opens its departures', async ({ app, page }) => {
  await app.signIn({ path: 'map' });
  await page.getByRole('radio', { name: 'Transit' }).click();

  await app
    .getSection('Transit')
    .getByRole('button', { name: /YouBike/ })
    .first()
    .click();

  await expect(page.getByRole('radio', { name: 'YouBike' })).toBeChecked();
});
