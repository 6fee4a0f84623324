import { expect } from '@playwright/test';

export const PASSCODE = '2580';

export async function enterPasscode(page, passcode) {
  for (const digit of passcode)
    await page.getByRole('button', { name: digit, exact: true }).click();
}

export async function choosePasscode({ app, page }, passcode) {
  await enterPasscode(page, passcode);
  await app.pressButton(/^(Next|下一步)$/);
  await enterPasscode(page, passcode);
}

/** Starts on the App lock screen. */
export async function enableLock({ app, page }) {
  await app.pressButton(/Set a passcode|設定解鎖碼/);
  await choosePasscode({ app, page }, PASSCODE);
  await expect(page.getByText(/App lock is on|App 鎖定已開啟/)).toBeVisible();
}

/** react-native-web derives `AppState` from the document's visibility. */
export function leaveAndReturn(page) {
  return page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });
}
