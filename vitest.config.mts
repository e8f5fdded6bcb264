import { defineConfig } from 'vitest/config';

export default defineConfig({
  resolve: { tsconfigPaths: true },
  test: {
    include: ['tests/**/*.test.ts'],
    exclude: ['tests/production-root/**'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
