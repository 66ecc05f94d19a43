import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: [
            '{domain,server,client,dev,scripts}/**/*.test.ts',
            'test/{contracts,locales,support}/**/*.test.ts',
          ],
        },
      },
      {
        test: {
          name: 'server',
          include: ['test/{rules,integration,races}/**/*.test.ts'],
          globalSetup: 'test/support/startEmulators.ts',
          setupFiles: 'test/support/watchQueries.ts',
          testTimeout: 90_000,
          hookTimeout: 90_000,
        },
      },
    ],
  },
});
