import { defineConfig } from '@playwright/test';

import { getChromiumOptions } from './scripts/preview';

// Test data is built in the same time zone as the browser shows it.
process.env.TZ = 'Europe/London';

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  workers: '50%',
  timeout: 300_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    launchOptions: getChromiumOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 30_000,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['screenshots/**', 'bench/**'] },
    {
      name: 'screenshots-small',
      testDir: 'e2e/screenshots',
      use: { viewport: { width: 375, height: 667 }, deviceScaleFactor: 2 },
    },
    {
      name: 'screenshots-large',
      testDir: 'e2e/screenshots',
      use: { viewport: { width: 430, height: 932 }, deviceScaleFactor: 2 },
    },
  ],
});
