import { test as baseTest, expect } from '@playwright/test';
import { SCHOOL_URL } from '../../../dev/environment';
import { createSchoolControl } from '../../../dev/school/control';
import { createAppDriver } from './appDriver';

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
    const pageErrors = [];
    page.on('pageerror', error => pageErrors.push(error.stack));
    await provide(createAppDriver(page));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
