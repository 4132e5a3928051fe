import { defineConfig } from 'vitest/config';

const WITH_A_SERVER = ['{server/test,integration}/**/*.test.ts'];

export default defineConfig({
  test: {
    setupFiles: ['integration/support/seedProperties.ts'],
    testTimeout: 120_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'rules', include: ['{core/src,app/src,scripts}/**/*.test.ts'] } },
      { extends: true, test: { name: 'sqlite', include: WITH_A_SERVER } },
      {
        extends: true,
        test: {
          name: 'postgres',
          include: WITH_A_SERVER,
          globalSetup: 'server/test/support/withPostgres.ts',
        },
      },
    ],
  },
});
