import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  timeout: 600_000,
  projects: ['en-GB', 'zh-TW'].flatMap(locale =>
    ['light', 'dark'].map(colorScheme => ({
      name: `${locale}-${colorScheme}`,
      use: { locale, colorScheme },
    })),
  ),
});
