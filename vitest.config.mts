import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    silent: 'passed-only',
    projects: [
      {
        test: {
          name: 'unit',
          include: [
            '{domain,server,client,dev,scripts}/**/*.test.ts',
            'test/{contracts,locales,support}/**/*.test.ts',
          ],
          setupFiles: 'test/support/seedProperties.ts',
        },
      },
      {
        test: {
          name: 'server',
          include: ['test/{rules,integration,races}/**/*.test.ts'],
          globalSetup: 'test/support/startEmulators.ts',
          setupFiles: ['test/support/seedProperties.ts', 'test/support/watchQueries.ts'],
          // Each test has a database of its own, so files can share loaded modules.
          isolate: false,
          testTimeout: 90_000,
          hookTimeout: 90_000,
        },
      },
    ],
  },
});
