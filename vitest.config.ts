import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/server,tests,bench,scripts}/**/*.test.ts'],
    setupFiles: ['tests/support/seed-property-tests.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
