import { test as baseTest, expect } from '@playwright/test';
import { SCHOOL_URL } from '../../../dev/environment';
import { createSchoolControl } from '../../../dev/school/control';
import { createAppDriver } from './appDriver';
import { clearFirestore } from './firestore';

export const test = baseTest.extend({
  school: [
    async ({}, provide) => {
      const school = createSchoolControl(SCHOOL_URL);
      await school.reset();
      await provide(school);
    },
    { auto: true },
  ],

  app: async ({ page }, provide) => {
    await clearFirestore();
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack || error.message));
    // React logs the errors that an error boundary catches.
    page.on(
      'console',
      message => /^\w*Error\b/.test(message.text()) && pageErrors.push(message.text()),
    );
    await provide(createAppDriver(page));
    expect(pageErrors).toEqual([]);
  },

  /** Another browser with its own storage. It is not signed in. */
  secondDevice: async ({ browser }, provide) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    await provide({ context, page, app: createAppDriver(page) });
    await context.close();
  },
});

export { expect };
