import { configDefaults, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,apps/server,tests,bench,scripts}/**/*.test.ts'],
    exclude: [...configDefaults.exclude, 'tests/real-model/**', 'tests/faults/**'],
    setupFiles: ['tests/support/seed-property-tests.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
