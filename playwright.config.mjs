import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/acceptance',
  globalSetup: ['./test/support/template-database.js', './test/support/web-build.js'],
  fullyParallel: true,
  forbidOnly: true,
  // The offline tests wait on timers, so three keep two cores busy.
  workers: 3,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
  },
});
