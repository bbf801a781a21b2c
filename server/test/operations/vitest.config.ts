import { defineConfig } from 'vitest/config';

/** The tests that need more than Node, or take long. They run the built server as real processes. */
export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['*.slow.ts'],
    testTimeout: 300_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
