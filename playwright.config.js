import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS, PHONE } from './scripts/lib/chromium.js';

export default defineConfig({
  testDir: '__tests__/browser',
  globalSetup: './__tests__/support/browserSetup.js',
  outputDir: process.env.RESULTS_DIR ?? 'test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...PHONE, launchOptions: LAUNCH_OPTIONS, serviceWorkers: 'block', actionTimeout: 20_000 },
});
