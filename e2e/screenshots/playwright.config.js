import { defineConfig } from '@playwright/test';

import baseConfig from '../playwright.config.js';

export default defineConfig(baseConfig, {
  testMatch: 'captureScreenshots.js',
  outputDir: '../../test-results',
  use: {
    deviceScaleFactor: 2,
    // The demo members live in this machine's time zone.
    timezoneId: Intl.DateTimeFormat().resolvedOptions().timeZone,
  },
});
