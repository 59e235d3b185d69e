import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { chromiumOptions } from './test/support/chromium.js';

export default defineConfig({
  testDir: 'test/acceptance',
  // These repeat parts that screens.test.js inspects, so they are walked only for pictures.
  testIgnore: process.env.SCREENSHOTS ? [] : '**/screens-more/**',
  globalSetup: ['./test/support/template-database.js', './test/support/web-build.js'],
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(3, availableParallelism()),
  reporter: 'list',
  timeout: process.env.SCREENSHOTS ? 900_000 : 180_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: chromiumOptions(),
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
  },
});
