import { thirdYearLogin } from '../support/logins';
import { expect, test } from './support/fixtures';
import {
  choosePasscode,
  enableLock,
  enterPasscode,
  leaveAndReturn,
  PASSCODE,
} from './support/lock';
import { disconnectNetwork } from './support/network';

const getLockHeading = page => page.getByRole('heading', { name: 'Enter your passcode' });

test.beforeEach(async ({ app, page }) => {
  await app.signIn({ path: 'settings/lock' });
  await enableLock({ app, page });
});

test('acceptance 11: five wrong codes give a 30 s wait that survives a relaunch', async ({
  app,
  page,
}) => {
  await app.launch({ now: '2026-10-20 10:00' });
  for (const remainingCount of [4, 3, 2, 1]) {
    await enterPasscode(page, '1111');
    await expect(page.getByRole('alert')).toHaveText(
      `Wrong passcode. Tries left: ${remainingCount}`,
    );
  }
  await enterPasscode(page, '1111');
  await expect(page.getByRole('alert')).toHaveText(/Try again in (30|2\d) s/);

  await app.launch();
  await expect(page.getByRole('button', { name: '2', exact: true })).toBeDisabled();

  await app.launch({ now: '2026-10-20 10:05' });
  await enterPasscode(page, PASSCODE);
  await expect(app.statusCard).toBeVisible();
});

test('a link shows its screen only after unlocking', async ({ app, page }) => {
  await app.launch({ path: 'settings/privacy' });
  await expect(page.getByText('Your data stays yours')).toBeAttached();
  await expect(page.getByRole('heading')).toHaveText(['Enter your passcode']);

  await enterPasscode(page, PASSCODE);

  await expect(page.getByRole('heading', { name: 'Privacy' })).toBeVisible();
});

test('an open sheet is hidden by the lock, and returns after it', async ({ app, page }) => {
  await app.pressButton('Lock after leaving');
  await page.getByRole('radio', { name: 'Immediately' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await app.pressButton('Lock after leaving');
  await expect(page.getByRole('radiogroup')).toBeVisible();

  await leaveAndReturn(page);
  await expect(page.getByRole('heading')).toHaveText(['Enter your passcode']);
  await enterPasscode(page, PASSCODE);

  await expect(page.getByRole('radiogroup')).toBeVisible();
});

test('the SIS password resets a forgotten passcode without contacting the school', async ({
  app,
  context,
  page,
}) => {
  await page.reload();
  await expect(page.getByText('App lock is on')).toBeAttached();
  await app.pressButton('Forgot passcode?');
  await disconnectNetwork(context);
  await page.getByLabel('School password').fill('wrong');
  await app.pressButton(/^Next$/);
  await expect(page.getByRole('alert')).toHaveText('Wrong password. Tries left: 4');

  await page.getByLabel('School password').fill(thirdYearLogin.password);
  await app.pressButton(/^Next$/);
  await choosePasscode({ app, page }, '135790');

  await expect(page.getByRole('heading', { name: 'App lock' })).toBeVisible();
});

test('biometrics unlock the app after a failed first prompt', async ({ app, page }) => {
  const results = [true, false, true];
  page.on('dialog', dialog => (results.shift() ? dialog.accept() : dialog.dismiss()));
  await page.getByRole('switch', { name: 'Face ID' }).click();
  await expect(page.getByRole('switch', { name: 'Face ID' })).toBeChecked();

  await app.launch();
  await expect(getLockHeading(page)).toBeVisible();
  await app.pressButton('Unlock with Face ID');

  await expect(app.statusCard).toBeVisible();
});

test('a reinstall shows Sign-in and erases the passcode', async ({ app, context, page }) => {
  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  const session = await context.newCDPSession(page);
  await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'indexeddb' });

  await app.launch();

  await expect(page.getByRole('textbox', { name: 'Student ID' })).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('dev.keychain.passcode')))
    .toBeNull();
});

test.describe('reminders', () => {
  const findClassReminder = async app =>
    (await app.listNotifications()).find(({ channel }) => channel.id === 'class');

  test.beforeEach(async ({ app }) => {
    await app.openLink('today');
    await app.pressButton('Turn on reminders');
    await app.openLink('settings/lock');
  });

  test('hide their details', async ({ app }) => {
    await expect
      .poll(() => findClassReminder(app))
      .toMatchObject({ title: 'Before class', body: 'Unlock Nextbell to see it' });
  });

  test('show their details by choice', async ({ app, page }) => {
    await page.getByRole('switch', { name: 'Show details in reminders' }).click();

    await expect.poll(async () => JSON.stringify(await findClassReminder(app))).toContain('G312');
  });
});
