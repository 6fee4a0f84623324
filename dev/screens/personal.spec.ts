import { expect, test } from '../../test/browser/support/fixtures';
import { enableLock, enterPasscode } from '../../test/browser/support/lock';
import { captureScreen } from './capture';

const PATH_BY_NAME = {
  'search-results': 'search?query=資',
  'reminders-scheduled': 'settings/reminders',
};

test('search and reminders', async ({ app, page }, testInfo) => {
  test.slow();
  await app.signIn();
  await app.pressButton(/Turn on reminders|開啟提醒/);
  await page.waitForLoadState('networkidle');
  for (const [name, path] of Object.entries(PATH_BY_NAME)) {
    await app.launch({ path });
    await captureScreen(page, testInfo, name);
  }
});

test('theme and lock', async ({ app, page }, testInfo) => {
  test.slow();
  await app.signIn({ path: 'settings/theme' });
  await page.getByRole('radio', { name: /Purple|紫色/ }).click();
  await captureScreen(page, testInfo, 'theme-purple');

  await app.launch({ path: 'settings/lock' });
  await enableLock({ app, page });
  await captureScreen(page, testInfo, 'lock-settings');

  await page.reload();
  await enterPasscode(page, '1111');
  await expect(page.getByRole('alert')).toBeVisible();
  await enterPasscode(page, '25');
  await captureScreen(page, testInfo, 'lock');

  await app.pressButton(/Forgot passcode|忘記解鎖碼/);
  await captureScreen(page, testInfo, 'lock-reset');
});
