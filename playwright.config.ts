import { defineConfig } from '@playwright/test';
import { CHROMIUM_FLAGS, chromiumPath } from './dev/stack/chromium';
import { testStack } from './test/support/testStack';

export default defineConfig({
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 2,
  reporter: 'list',
  forbidOnly: true,
  globalSetup: './test/support/exportApp.ts',
  use: {
    baseURL: testStack.url('app'),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: chromiumPath(), args: CHROMIUM_FLAGS },
  },
  webServer: {
    command: 'node --import tsx test/support/serve.ts',
    url: `${testStack.url('app')}/ready`,
    reuseExistingServer: !process.env.CI,
    timeout: 240_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'journeys', testDir: 'test/journeys', timeout: 300_000 },
    { name: 'seed', testDir: 'test/pictures', testMatch: 'seed.setup.ts', timeout: 600_000 },
    { name: 'pictures', testDir: 'test/pictures', dependencies: ['seed'] },
  ],
});
