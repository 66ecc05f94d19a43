import { test as base } from '@playwright/test';
import { keepToLoopback, listenTargetsIn } from '../../dev/stack/chromium';
import { joinRunningWorld } from '../../dev/world/world';
import { faultsOfQuery } from './queryFaults';
import { testStack } from './testStack';

export { expect } from '@playwright/test';

const queriesSentIn = (request) =>
  listenTargetsIn(request).flatMap(({ query }) => query?.structuredQuery ?? []);

/**
 * `world` builds data behind the running app. `open(uid, path, contextOptions)` gives that person a
 * device of their own; a null uid is signed out.
 */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  world: [({}, use) => use(joinRunningWorld(testStack)), { scope: 'worker' }],
  open: async ({ browser }, use) => {
    const devices = [];
    const faults = [];
    await use(async (uid, path = '/', options = {}) => {
      const device = await browser.newContext({ reducedMotion: 'reduce', ...options });
      devices.push(device);
      await keepToLoopback(device);
      const page = await device.newPage();
      page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
      page.on('request', (request) =>
        faults.push(...queriesSentIn(request).flatMap(faultsOfQuery)),
      );
      await page.goto(uid ? `${path}#as=${uid}` : path);
      return page;
    });
    base.expect.soft(faults).toEqual([]);
    await Promise.all(devices.map((device) => device.close()));
  },
});
