import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test}/**/*.spec.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Each worker's server opens up to 21 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 2,
    expect: { poll: { timeout: 30_000, interval: 10 } },
  },
});
