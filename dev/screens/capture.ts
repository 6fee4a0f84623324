import { expect } from '@playwright/test';

const MAX_HEIGHT = 2600;
/** The network never becomes idle, because the Firestore listener stays open. */
const SETTLE_DELAY_MS = 1200;

/** Saves the whole scrollable screen as screenshots/<locale>-<scheme>/<name>.png. */
export async function captureScreen(page, testInfo, name) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await expect(page.getByRole('progressbar', { name: /Loading|載入中/ })).toHaveCount(0);
  const viewport = page.viewportSize();
  const overflow = await page.evaluate(() =>
    Math.max(
      ...[...document.querySelectorAll('div')].map(
        element => element.scrollHeight - element.clientHeight,
      ),
    ),
  );
  await page.setViewportSize({
    ...viewport,
    height: Math.min(viewport.height + overflow, MAX_HEIGHT),
  });
  await page.screenshot({ path: `screenshots/${testInfo.project.name}/${name}.png` });
  await page.setViewportSize(viewport);
}
