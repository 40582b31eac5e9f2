const { defineConfig } = require('@playwright/test');

const baseConfig = require('../../playwright.config');

module.exports = defineConfig(baseConfig, {
  testDir: '.',
  testIgnore: [],
  use: { hasSampleData: true, deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
  projects: [
    { name: 'en-light' },
    { name: 'ja-dark', use: { language: 'ja', colorScheme: 'dark' } },
    { name: 'small', use: { screenSize: 'small' }, grep: /@main/ },
  ],
});
