import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['*.drill.ts'],
    fileParallelism: false,
    reporters: ['verbose'],
    testTimeout: 300_000,
    hookTimeout: 60_000,
    // One minute is the recovery time that the operations guide promises.
    expect: { requireAssertions: true, poll: { timeout: 60_000, interval: 100 } },
  },
});
