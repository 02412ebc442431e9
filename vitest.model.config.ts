import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['tests/real-model/**/*.test.ts'],
    setupFiles: ['tests/support/seed-property-tests.ts'],
    // Two models at once would fight over the cores and miss their deadlines.
    fileParallelism: false,
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
