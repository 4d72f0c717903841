import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  outputDir: process.env.TEST_RESULTS ?? 'test-results',
  // The map is drawn in software here, which keeps two cores busy a page.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000, toPass: { timeout: 15_000 } },
  forbidOnly: true,
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
