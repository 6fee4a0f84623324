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

test('the theme color persists across a relaunch', async ({ app, page }) => {
  await app.pressButton('Colour and icon');
  await page.getByRole('radio', { name: 'Purple' }).click();
  await expect(page.getByRole('radio', { name: 'Purple' })).toBeChecked();

  await app.launch({ path: 'settings/feedback' });

  await expect(page.getByRole('button', { name: 'Share feedback' })).toHaveCSS(
    'background-color',
    'rgb(126, 34, 206)',
  );
});

test('a blocked permission links to the system settings', async ({ app, page }) => {
  await app.launch({ path: 'settings/permissions', permission: 'denied' });

  await app.pressButton(/^Camera.*Blocked/);

  await expect(page.getByText('System settings')).toBeVisible();
});

test('deleting cloud data removes a synced favourite', async ({ app, page }) => {
  await app.pressButton('All features');
  await app.pressButton('Add Weather to favourites');
  await app.pressButton(/^Back$/);
  await expect(app.getSection('Sync')).toContainText(/Last synced.*Nothing is waiting/);

  await app.pressButton(/^Privacy$/);
  await app.pressButton('Delete my cloud data');
  await app.pressButton('Delete for good');
  await expect(page.getByText('Your cloud data was deleted')).toBeVisible();

  await app.launch();
  await expect(page.getByRole('button', { name: 'Library card' })).toBeVisible();
});

test('unsent feedback is kept and previewed', async ({ app, page }) => {
  await app.pressButton(/^Feedback$/);
  await page.getByRole('textbox').fill('The map is slow');
  await app.pressButton(/^Back$/);

  await app.pressButton(/^Feedback$/);

  await expect(app.getSection('Exactly what is sent')).toContainText(
    /The map is slow\s+Nextbell [\d.]+ · Web browser/,
  );
});

test('shared feedback stays a draft until it is cleared', async ({ app, page }) => {
  await app.pressButton(/^Feedback$/);
  await page.getByRole('textbox').fill('The map is slow');
  await app.pressButton('Share feedback');
  await app.launch({ path: 'settings/feedback' });
  await expect(page.getByRole('textbox')).toHaveValue('The map is slow');

  await app.pressButton('Clear');

  await expect(page.getByRole('textbox')).toHaveValue('');
});
