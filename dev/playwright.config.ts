import { defineConfig } from '@playwright/test';
import { getChromiumLaunchOptions } from './e2e/support/chromium';

// Each worker process evaluates this file again, and inherits the id of its run.
process.env.TEST_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'e2e',
  outputDir: `test-results/${process.env.TEST_RUN_ID}`,
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumLaunchOptions(),
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 15_000,
    locale: 'en-GB',
    timezoneId: 'UTC',
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'phone', use: { viewport: { width: 390, height: 844 } } },
    { name: 'tablet', use: { viewport: { width: 1180, height: 820 } } },
    // These tests use no browser. Those of one file share a seeded database.
    { name: 'tools', testDir: 'test', fullyParallel: false, timeout: 180_000 },
  ],
});
