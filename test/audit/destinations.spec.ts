import { expect, test } from '@playwright/test';
import { LANGUAGES } from '../../src/shared/i18n/languages';
import { createAppDriver } from '../browser/support/appDriver';
import { auditDestinations } from '../browser/support/audit';
import { thirdYearLogin } from '../support/logins';

const configurations = [
  { locale: 'en', width: 320, colorScheme: 'light', checksAccessibility: true },
  { locale: 'zh-Hant', width: 320, colorScheme: 'dark', checksAccessibility: true },
  ...[768, 1180].map(width => ({ locale: 'en', width })),
  ...LANGUAGES.filter(locale => !['en', 'zh-Hant'].includes(locale)).map(locale => ({
    locale,
    width: 320,
  })),
];

for (const { locale, width, colorScheme = 'light', checksAccessibility } of configurations) {
  test.describe(`${locale} at ${width} points, ${colorScheme}`, () => {
    test.use({ locale, colorScheme, viewport: { width, height: 820 } });

    test('no destination has a defect', async ({ page }) => {
      const app = createAppDriver(page);
      await app.launch();
      await page.locator('input').first().fill(thirdYearLogin.studentId);
      await page.locator('input[type="password"]').fill(thirdYearLogin.password);
      await page.keyboard.press('Enter');
      await page.waitForURL(/today/);

      expect(await auditDestinations(app, page, { checksAccessibility })).toEqual([]);
    });
  });
}
