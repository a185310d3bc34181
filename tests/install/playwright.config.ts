import { defineConfig } from '@playwright/test';
import acceptance from '../../playwright.config';

export default defineConfig(acceptance, {
  testDir: '.',
  outputDir: '../../test-results/install',
  workers: 2,
  timeout: 360_000,
  expect: { timeout: 60_000 },
});
