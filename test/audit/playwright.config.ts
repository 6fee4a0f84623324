import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';

// These tests do not change the mock school, so they can share it.
export default defineConfig({
  ...baseConfig,
  testDir: '.',
  timeout: 1_800_000,
  fullyParallel: true,
  workers: '75%',
});
