import { expect, test } from '../../test/browser/support/fixtures';
import { dragTimeline, submitLibraryPassword } from '../../test/browser/support/library';
import { thirdYearLogin } from '../../test/support/logins';
import { captureScreen } from './capture';

const PATH_BY_NAME = {
  'library-home': 'library',
  'library-holds': 'library/loans?tab=holds',
  'library-history': 'library/loans?tab=history',
  'library-results': 'library/search?query=程式',
  'library-book': 'library/book?id=1001',
  'library-scan': 'library/scan',
  'library-card': 'library/card',
  'library-password': 'library/password',
};

test('library', async ({ app, page }, testInfo) => {
  async function captureSheet(name, buttonName) {
    await page.getByRole('dialog').getByRole('button', { name: buttonName }).click({ trial: true });
    await page.screenshot({ path: `screenshots/${testInfo.project.name}/${name}.png` });
    await app.pressButton(buttonName);
    await expect(page.getByRole('dialog')).toBeHidden();
  }

  // These screens use no synced data, and an open listener keeps the network from going idle.
  await page.route(/google\.firestore/, route => route.abort());
  await app.signIn({ path: 'library/loans' });
  await expect(page.getByRole('textbox')).toBeVisible();
  await captureScreen(page, testInfo, 'library-connect');
  await submitLibraryPassword({ app, page }, thirdYearLogin.libraryPassword);
  await expect(page.getByRole('group').first()).toBeVisible();
  await captureScreen(page, testInfo, 'library-loans');

  for (const [name, path] of Object.entries(PATH_BY_NAME)) {
    await app.launch({ path });
    await expect(page.getByRole('heading').first()).toBeVisible();
    await captureScreen(page, testInfo, name);
  }

  await app.launch({ path: 'library/loans' });
  await app.pressButton(/Renew all|全部續借/);
  await captureSheet('library-renewed', /^(Done|完成)$/);

  await app.launch({ path: 'rooms' });
  await dragTimeline(page, 17.2, 18.8);
  await captureScreen(page, testInfo, 'rooms-selected');
  await app.pressButton(/討論室 A$/);
  await captureSheet('rooms-confirm', /Confirm booking|確認預約/);
  await captureScreen(page, testInfo, 'rooms-booked');
  await app.pressButton(/^(Extend|延長)$/);
  await captureSheet('rooms-extend', /Extend until|延長至/);
});
