import { expect } from '@playwright/test';
import { thirdYearLogin } from '../../support/logins';
import { dumpIndexedDb, trackPendingWrites, waitForPendingWrites } from './indexedDb';

export function createAppDriver(page) {
  let writeTracking;
  const app = {
    statusCard: page.getByRole('region', { name: /Now and next|現在與下一堂/ }),
    getSection: name => page.getByRole('region', { name }),
    getSheet: name => page.getByRole('dialog', { name }),
    pressButton: name => page.getByRole('button', { name }).last().click(),

    /** Launches the app at `path`. `now` is `YYYY-MM-DD HH:mm` in school time. */
    async launch({ path = '', now, ...scene } = {}) {
      const query = new URLSearchParams({
        ...scene,
        ...(now && { now: `${now.replace(' ', 'T')}+08:00` }),
      });
      await (writeTracking ??= page.addInitScript(trackPendingWrites));
      // A reload aborts an open transaction, and no student relaunches within milliseconds of a tap.
      await page.evaluate(waitForPendingWrites);
      await page.goto(`/${path}${path.includes('?') ? '&' : '?'}${query}`);
    },

    /** Ends the app, so that only its next launch sees a change made to the school or the storage. */
    async quit() {
      await page.evaluate(waitForPendingWrites);
      await page.goto('/icon.svg');
    },

    async submitLogin({ studentId, password }) {
      await page.getByLabel(/^(Student ID|學號)$/).fill(studentId);
      await page.getByLabel(/^(Password|密碼)$/).fill(password);
      await app.pressButton(/^(Sign in|登入)$/);
    },

    /** Launches the app and signs in, which leads on to `launchOptions.path` or to Today. */
    async signIn({ login = thirdYearLogin, ...launchOptions } = {}) {
      await app.launch(launchOptions);
      await app.submitLogin(login);
      await expect(page).not.toHaveURL(/sign-in/);
    },

    /** Follows a link in the running app. */
    openLink: path =>
      page.evaluate(url => {
        history.pushState(null, '', url);
        dispatchEvent(new PopStateEvent('popstate'));
      }, `/${path}`),

    async signOut() {
      await app.launch({ path: 'settings' });
      await app.pressButton('Sign out');
      await app.pressButton('Sign out and erase');
      await expect(page.getByLabel('Student ID')).toBeVisible();
    },

    dumpIndexedDb: () => page.evaluate(dumpIndexedDb),
    listStoredRecords: async () =>
      (await app.dumpIndexedDb()).filter(({ database }) => database === 'nextbell'),
    readKeychain: () => page.evaluate(() => localStorage.getItem('dev.keychain.credentials')),
    /** Soonest first, whatever the order in which they were scheduled. */
    async listNotifications() {
      const text = await page.evaluate(() => localStorage.getItem('dev.notifications') ?? '[]');
      return JSON.parse(text).sort((first, second) => first.fireAt - second.fireAt);
    },
  };
  return app;
}
