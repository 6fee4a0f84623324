import { expect, test } from '../../test/browser/support/fixtures';
import { captureScreen } from './capture';

const SHEET_ANIMATION_MS = 600;

test('Today’s sheets', async ({ app, page }, testInfo) => {
  async function captureSheet(name) {
    await page.waitForTimeout(SHEET_ANIMATION_MS);
    await page.screenshot({ path: `screenshots/${testInfo.project.name}/${name}.png` });
  }

  await app.signIn();
  await app.statusCard.getByRole('button').first().click();
  await captureSheet('meeting-sheet');
  await app.pressButton(/Move this class|調整這堂課/);
  await captureSheet('meeting-move');
  await app.launch();
  await app.pressButton(/Water cut|停水/);
  await captureSheet('highlight-sheet');
});

test('Today offline', async ({ app, context, page }, testInfo) => {
  await app.signIn();
  await expect(page.getByText(/AQI/)).toBeVisible();
  await context.setOffline(true);
  await captureScreen(page, testInfo, 'today-offline');
});

// A browser has no system text size; a narrow window triggers the same stacked layouts.
test('Today with large text', async ({ app, page }, testInfo) => {
  await page.setViewportSize({ width: 210, height: 844 });
  await app.signIn({ path: 'today' });
  await captureScreen(page, testInfo, 'today-large-text');
});

test('preview frame', async ({ page }, testInfo) => {
  await page.setViewportSize({ width: 940, height: 920 });
  await page.goto('/preview.html');
  await expect(page.frameLocator('iframe').getByRole('heading')).toHaveText('Nextbell');
  await captureScreen(page, testInfo, 'preview');
});
