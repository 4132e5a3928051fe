import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core/src,app/src,server/test,integration,scripts}/**/*.test.ts'],
    setupFiles: ['integration/support/seedProperties.ts'],
    testTimeout: 120_000,
    hookTimeout: 60_000,
  },
});
