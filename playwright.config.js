import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/lib/browser.js';

export default defineConfig({
  testDir: 'e2e',
  // Installing the package takes minutes, so it has a command of its own.
  projects: [
    { name: 'app', testIgnore: 'package.spec.js' },
    { name: 'package', testMatch: 'package.spec.js' },
  ],
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: launchOptions(),
  },
});
