import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

/** More could exceed PostgreSQL's default of 100 connections. */
const MAX_WORKERS = 4;

export default defineConfig({
  test: {
    include: ['{packages,apps/server,dev/server,bench}/**/*.test.ts'],
    maxWorkers: Math.min(MAX_WORKERS, availableParallelism()),
    // Loading the server again for each file would take a quarter of the run.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 10_000, interval: 20 } },
  },
});
