import { defineConfig } from '@playwright/test';
import { findBrowser } from './scripts/support/browser.js';

export default defineConfig({
  // Plain JavaScript needs no Babel, and neither does the server that each worker imports.
  build: { external: ['**/*'] },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // Each worker runs a browser, a server and a database.
  workers: '100%',
  // These only end a test that is stuck, so they leave room for a slow machine with every core busy.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    locale: 'en-GB',
    // Far from both networks, so that a time shown in the browser's own zone fails a test.
    timezoneId: 'America/Los_Angeles',
    // Storing the whole app costs a fifth of a test. One that goes offline uses STORES_APP.
    serviceWorkers: 'block',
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
