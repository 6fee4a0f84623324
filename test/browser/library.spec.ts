import { readFileSync } from 'node:fs';
import { prepareZXingModule, readBarcodes, writeBarcode } from 'zxing-wasm/full';
import { WEB_URL } from '../../dev/environment';
import { freshmanLogin, thirdYearLogin } from '../support/logins';
import { expect, test } from './support/fixtures';
import { connectLibrary, submitLibraryPassword } from './support/library';
import { disconnectNetwork } from './support/network';

// Without `wasmBinary` the library downloads its binary from a CDN.
prepareZXingModule({
  overrides: { wasmBinary: readFileSync('node_modules/zxing-wasm/dist/full/zxing_full.wasm') },
});

const LOAN_TITLE = '作業系統的第一堂課';

test('acceptance 9: renewing a loan due in 3 days extends it and counts the renewal', async ({
  app,
  page,
}) => {
  await connectLibrary({ app, page });
  const loan = page.getByRole('group', { name: LOAN_TITLE });
  await expect(loan).toContainText('3 days left');

  await loan.getByRole('button', { name: 'Renew' }).click();
  await app.pressButton('Done');

  await expect(loan).toContainText('Due Fri 20 Nov');
  await expect(loan).toContainText('1 renewal');
});

test('acceptance 12: the scanner links to Settings when the camera is denied', async ({
  app,
  page,
}) => {
  await app.signIn({ path: 'library/scan', permission: 'denied' });

  await app.pressButton('Open Settings');

  await expect(page.getByText('System settings')).toBeVisible();
});

test('Renew all reports each result, and fails once offline', async ({ app, page, context }) => {
  await connectLibrary({ app, page });

  await app.pressButton('Renew all');
  await expect(app.getSheet('1 of 3 renewed')).toContainText(
    /Now due Fri 20 Nov.*此書已有他人預約.*已達續借次數上限/,
  );
  await app.pressButton('Done');

  await disconnectNetwork(context);
  await expect(page.getByText(/^Offline/).last()).toBeVisible();
  await app.pressButton('Renew all');
  await expect(app.getSheet('Renew')).toContainText('You’re offline');
});

test('a wrong library password is reported, and the student stays signed in', async ({
  app,
  page,
}) => {
  await app.signIn({ path: 'library' });
  await app.pressButton('Enter library password');

  await submitLibraryPassword({ app, page }, freshmanLogin.libraryPassword);
  await expect(page.getByRole('alert')).toContainText('The library didn’t accept that password');

  await submitLibraryPassword({ app, page }, thirdYearLogin.libraryPassword);
  await expect(app.getSection('Due soon')).toContainText(LOAN_TITLE);
});

test('each campus has its own status on a day with an announced closure', async ({ app, page }) => {
  await app.signIn({ path: 'library?campus=A', now: '2026-10-24 11:00' });
  await expect(page.getByText('Library opens Tue 27 Oct at 08:30')).toBeVisible();

  await page.getByRole('radio', { name: 'Tianmu campus' }).click();

  await expect(page.getByText('Library is open until 15:00')).toBeVisible();
});

test('search results are paged', async ({ app, page }) => {
  await app.signIn({ path: 'library/search' });
  await page.getByLabel('Title, author or ISBN').fill('程式');
  await page.keyboard.press('Enter');
  await expect(page.getByText('24 results')).toBeVisible();

  await app.pressButton('Show more');

  await expect(page.getByText('程式設計練習 第 11 冊')).toBeVisible();
});

test('a scanned barcode opens the record with its call number', async ({ app, page }) => {
  await app.signIn({ path: 'library/scan' });
  const { image } = await writeBarcode('9789860000016', { format: 'EAN13', scale: 3 });
  const buffer = Buffer.from(await image.arrayBuffer());

  await page
    .getByLabel('Choose a picture')
    .setInputFiles({ name: 'isbn.png', mimeType: 'image/png', buffer });

  await expect(app.getSection('Copies')).toContainText('312.11 8400');
});

test('a typed ISBN is looked up once its check digit is corrected', async ({ app, page }) => {
  await app.signIn({ path: 'library/scan' });
  await page.getByLabel('ISBN').fill('986-00000-4-3');
  await app.pressButton('Look up');
  await expect(page.getByRole('alert')).toContainText('check digit');

  await page.getByLabel('ISBN').fill('986 00000-4-2');
  await app.pressButton('Look up');

  await expect(page.getByRole('heading', { name: '數位邏輯設計' })).toBeVisible();
});

test('a translated record keeps the original title', async ({ app, page }) => {
  await app.signIn({ path: 'settings' });
  await page.getByRole('switch', { name: 'Translate school content' }).click();
  await expect(page.getByText('Ready, even offline')).toBeVisible();

  await app.launch({ path: 'library/book?id=1010' });

  await expect(page.getByRole('heading', { name: /library/i })).toBeVisible();
  await expect(page.getByText('雨季的圖書館', { exact: true })).toBeVisible();
});

test('the term’s textbooks show their holdings', async ({ app, page }) => {
  await app.signIn({ path: 'textbooks' });

  await expect(page.getByText('2 of 3 on the shelf').first()).toBeVisible();
});

test('a double tap places one hold, which can be cancelled', async ({ app, page, school }) => {
  await connectLibrary({ app, page });
  await app.launch({ path: 'library/book?id=1002' });
  await app.pressButton('Place a hold');

  await page.getByRole('button', { name: 'Confirm hold' }).dblclick();
  await app.pressButton('See holds');
  expect(await school.countRequests('reserveAdd')).toBe(1);

  await app.pressButton('Cancel the hold on 圖解演算法');
  await app.pressButton('Cancel hold');
  await expect(page.getByText('Hold cancelled')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Cancel the hold/ })).toHaveCount(2);
});

test('a confirmed password change updates the keychain', async ({ app, page }) => {
  await app.signIn({ path: 'library/password' });
  await page.getByLabel('Current password').fill(thirdYearLogin.libraryPassword);
  await page.getByLabel(/^New password/).fill(freshmanLogin.libraryPassword);
  await app.pressButton('Change password');
  await expect(page.getByRole('alert')).toHaveText('The two passwords don’t match');

  await page.getByLabel('Repeat new password').fill(freshmanLogin.libraryPassword);
  await app.pressButton('Change password');

  await expect(page.getByText('Library password changed')).toBeVisible();
  expect(await app.readKeychain()).toContain(freshmanLogin.libraryPassword);
});

test('both codes of the card decode offline, in dark mode, at 320 points', async ({
  app,
  page,
  context,
}) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 320, height: 640 });
  await app.signIn();
  // Only the app's own files load, as they do from the bundle on an offline phone.
  await context.route(
    url => url.origin !== WEB_URL,
    route => route.abort(),
  );
  await app.launch({ path: 'library/card' });
  await expect(page.getByRole('img', { name: /^QR code/ }).locator('svg')).toHaveCount(2);

  const codes = await readBarcodes(await page.screenshot());

  expect(Object.fromEntries(codes.map(({ format, text }) => [format, text]))).toEqual({
    Code128: thirdYearLogin.studentId,
    QRCode: thirdYearLogin.studentId,
  });
});

test('Today warns of a loan that is due on a closed day', async ({ app, page }) => {
  await connectLibrary({ app, page }, { now: '2026-10-24 08:00' });

  await app.launch({ path: 'today' });

  await expect(app.getSection('Highlights')).toContainText('1 loan is due that day');
});

test('without location the arrival reminder is behind an Enable location link', async ({
  app,
  page,
}) => {
  await app.signIn({ path: 'library', permission: 'denied' });

  await page.getByRole('link', { name: 'Enable location' }).click();

  await expect(page.getByText('System settings')).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(0);
});

test('arriving at the library lists what to return, until sign-out', async ({
  app,
  page,
  context,
}) => {
  const readAlerts = () => page.evaluate(() => localStorage.getItem('dev.arrivalAlerts'));
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 25.05, longitude: 121.52 });
  await connectLibrary({ app, page });
  await app.launch({ path: 'library' });
  await page.getByRole('switch', { name: 'Remind me at the library' }).click();
  await expect.poll(readAlerts).not.toBeNull();

  await context.setGeolocation({ latitude: 25.0357, longitude: 121.5128 });
  await expect(page.getByText(`Return: ${LOAN_TITLE}`)).toBeVisible();

  await context.setGeolocation({ latitude: 25.05, longitude: 121.52 });
  await app.signOut();
  await expect.poll(readAlerts).toBeNull();
});
