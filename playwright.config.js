import { defineConfig } from '@playwright/test';
import { findBrowser } from './scripts/support/browser.js';

export default defineConfig({
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // Each worker runs a browser, a server and a database.
  workers: '50%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    actionTimeout: 15_000,
    locale: 'en-GB',
    // Far from both networks, so that a time shown in the browser's own zone fails a test.
    timezoneId: 'America/Los_Angeles',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findBrowser(),
      // An outside name does not even resolve; the fixtures fail the test that asked for one.
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1'],
    },
  },
  projects: [
    {
      name: 'app',
      testDir: 'e2e/app',
      use: { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true },
    },
    { name: 'console', testDir: 'e2e/console', use: { viewport: { width: 1366, height: 900 } } },
  ],
});
