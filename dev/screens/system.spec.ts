import { expect, test } from '../../test/browser/support/fixtures';
import { captureScreen } from './capture';

const SCENES = { 'in-class': '2026-10-20 10:40', holiday: '2026-10-26 10:00' };

test('widgets', async ({ app, page }, testInfo) => {
  await app.signIn();
  for (const [name, now] of Object.entries(SCENES)) {
    await app.launch({ path: 'settings/widgets', now });
    await expect(page.getByRole('switch').first()).toBeVisible();
    await captureScreen(page, testInfo, `widgets-${name}`);
  }
});

test('preview frame', async ({ app, page }, testInfo) => {
  await app.signIn({ now: SCENES['in-class'] });
  await page.setViewportSize({ width: 1300, height: 900 });
  await page.goto('/preview.html');
  await expect(page.getByRole('heading', { name: 'Lock screen' })).toBeVisible();
  await captureScreen(page, testInfo, 'preview-frame');
});
