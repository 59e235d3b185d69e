import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{rules,server,contract,app}/**/*.test.js'],
    globalSetup: 'test/support/template-database.js',
    setupFiles: 'test/support/seed.js',
    isolate: false,
    // Tests wait much on PostgreSQL, whose stock 100 connections four workers stay under.
    maxWorkers: Math.min(4, availableParallelism() + 1),
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
