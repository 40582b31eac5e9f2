const { defineConfig } = require('@playwright/test');
const which = require('which');

// The headless shell comes first because it renders no browser UI for each context.
const executablePath =
  process.env.CHROMIUM_PATH ??
  which.sync('chromium-headless-shell', { nothrow: true }) ??
  which.sync('chromium', { nothrow: true });
if (!executablePath) {
  throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
}

// Workers inherit the variable. A directory for each run lets several runs share one checkout.
process.env.E2E_OUTPUT_DIRECTORY ??= `${__dirname}/build/e2e/${process.pid}`;

module.exports = defineConfig({
  testDir: 'e2e',
  testIgnore: 'screenshots/**',
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  outputDir: process.env.E2E_OUTPUT_DIRECTORY,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    actionTimeout: 15_000,
    navigationTimeout: 60_000,
    screenshot: 'only-on-failure',
    timezoneId: 'Asia/Tokyo',
    launchOptions: { executablePath, args: ['--disable-gpu'] },
  },
});
