import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{rules,server,contract,app}/**/*.test.js'],
    globalSetup: 'test/support/template-database.js',
    setupFiles: 'test/support/seed.js',
    isolate: false,
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
