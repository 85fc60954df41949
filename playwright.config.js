const { defineConfig } = require('@playwright/test');
const { launchOptions } = require('./scripts/chromium');

const baseURL = `http://127.0.0.1:${process.env.PORT ?? 4173}`;

module.exports = defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only the second time is listed as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL,
    launchOptions,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
  },
  webServer: {
    command: 'npm run -s serve:web',
    cwd: __dirname,
    url: baseURL,
    reuseExistingServer: !process.env.CI,
  },
});
