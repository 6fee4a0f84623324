import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.signIn({ path: 'settings' }));

test('shows the profile from the school', async ({ page }) => {
  await expect(page.getByText('資訊科學系 · 資科系三 · 學士班')).toBeVisible();
});

test('the chosen language persists across a relaunch', async ({ app, page }) => {
  await app.pressButton('Language');
  await page.getByRole('radio', { name: '繁體中文' }).click();
  await expect(page.getByRole('heading', { name: '設定' })).toBeVisible();

  await app.launch();

  await expect(app.statusCard).toContainText('距離上課');
});

test('dark appearance overrides the system', async ({ app, page }) => {
  await app.pressButton('Appearance');
  await page.getByRole('radio', { name: 'Dark' }).click();

  await expect(page.getByRole('heading', { name: 'Settings' })).toHaveCSS(
    'color',
    'rgb(243, 244, 246)',
  );
});

test('Back from a linked screen opens Today', async ({ app }) => {
  await app.pressButton(/^Back$/);

  await expect(app.statusCard).toBeVisible();
});
