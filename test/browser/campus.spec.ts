import { freshmanLogin, thirdYearLogin } from '../support/logins';
import { expect, test } from './support/fixtures';
import { disconnectNetwork } from './support/network';

test('the campus switch carries over to the screens that the tab opens', async ({ app, page }) => {
  await app.signIn({ path: 'campus' });
  await expect(page.getByRole('button', { name: /^Library is open/ })).toBeVisible();

  await app.pressButton(/^Bo’ai campus$/);
  await page.getByRole('radio', { name: 'Tianmu campus' }).click();
  await app.pressButton(/^Map$/);

  await expect(page.getByRole('group', { name: 'Map of Tianmu campus' })).toBeVisible();
});

for (const [login, expectedCount] of [
  [freshmanLogin, 1],
  [thirdYearLogin, 0],
]) {
  test(`${login.studentId} has ${expectedCount} freshman tiles during intake`, async ({ app }) => {
    await app.signIn({ login, path: 'campus', now: '2026-09-08 09:00' });

    await expect(app.getSection('Campus life')).toContainText('Clubs');
    await expect(app.getSection('Campus life').getByRole('button', { name: /Fresh/ })).toHaveCount(
      expectedCount,
    );
  });
}

test('dials an office with its extension while offline', async ({ app, context, page }) => {
  await app.signIn({ path: 'directory' });
  await page.getByLabel('Search offices and extensions').fill('就學貸款');
  await disconnectNetwork(context);

  await page.getByRole('button', { name: /^Call / }).click();

  await expect(page.getByText('tel:0200001000,,1214')).toBeVisible();
});

test('dials an emergency number with one tap', async ({ app, page }) => {
  await app.signIn({ path: 'emergency', campusData: 'shipped' });

  await app.pressButton(/^119/);

  await expect(page.getByText('tel:119')).toBeVisible();
});

test('sets up Wi-Fi with one tap, naming the trusted server', async ({ app, page }) => {
  await app.signIn({ path: 'wifi' });

  await app.pressButton('Set up Wi-Fi');

  await expect(
    page.getByText(`as ${thirdYearLogin.studentId}, trusting only radius.example.edu`),
  ).toBeVisible();
  await expect(page.getByText('Network saved')).toBeVisible();
});

test('reports a declined Wi-Fi setup that needed its own password', async ({ app, page }) => {
  await app.signIn({ path: 'wifi', permission: 'denied' });
  await page.getByRole('radio', { name: 'Example-Dormitory' }).click();
  await app.pressButton('Set up Wi-Fi');

  await page.getByLabel('Wi-Fi password').fill(thirdYearLogin.libraryPassword);
  await page.keyboard.press('Enter');

  await expect(page.getByText('Nothing was saved')).toBeVisible();
});

test('the eduroam guide warns against skipping the certificate check', async ({ app }) => {
  await app.signIn({ path: 'wifi', campusData: 'shipped' });

  await app.pressButton('eduroam');

  await expect(app.getSheet('eduroam')).toContainText('Never skip the certificate check');
});

test('adds up tuition from a preset and typed amounts', async ({ app, page }) => {
  await app.signIn({ path: 'services' });
  await app.pressButton(/Tuition calculator/);

  await app.pressButton('Example science');
  await expect(page.getByLabel('General fees')).toHaveValue('11000');
  await page.getByLabel('Waivers, grants').fill('NT$ ３,０００');
  await page.getByLabel('Credits charged').fill('2');

  await expect(app.getSection('Total this term')).toContainText(
    /NT\$27,200.*NT\$25,000.*NT\$2,200/,
  );
  // On a phone, a `defaultValue` that follows the stored text would overwrite newer input.
  await expect(page.getByLabel('Credits charged')).toHaveJSProperty('defaultValue', '');
});

test('places fitness results in the national bands', async ({ app, page }) => {
  await app.signIn({ path: 'services/fitness' });

  await page.getByRole('radio', { name: 'Men', exact: true }).click();
  await page.getByRole('textbox', { name: 'Sit-ups' }).fill('45');
  await page.getByRole('textbox', { name: '1600 m run' }).fill('8:28');

  await expect(page.getByRole('status')).toHaveText(['Gold', 'Bronze']);
  await expect(app.getSection('Fitness score')).toContainText('Bronze');
});
