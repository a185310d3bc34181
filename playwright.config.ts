import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'tests/acceptance',
  testMatch: '**/*.spec.ts',
  forbidOnly: true,
  // A test that passes only when run again is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    launchOptions: chromiumOptions(),
    actionTimeout: 20_000,
    locale: 'en-US',
    timezoneId: 'America/Sao_Paulo',
    // Routing can miss the requests of a page that has one. The tests of the installed app allow them.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
  },
});
