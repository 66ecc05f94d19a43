import { api, STANDALONE_ACTIONS } from '@footlight/domain';
import { existsSync, rmSync, writeFileSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { EXPO_CLI, QUIET_EXPO } from '../scripts/expo';
import { fromRoot } from '../scripts/root';
import { addressesFrom, firstPortSetting, LOOPBACK, type Addresses } from './addresses';
import { isSeeded, seed } from './seed';
import { startBackend } from './stack/backend';
import { startChild, type Child } from './stack/child';
import { findChromium } from './stack/chromium';
import { findLanAddress } from './stack/lanAddress';
import { runUntilStopped } from './stack/lifetime';
import { findObstacles } from './stack/prerequisites';
import { joinRunningWorld } from './world/world';

const DATA = fromRoot('.local/data');
const SEEDING = `${DATA}/seeding`;

function startExpo(addresses: Addresses): Child {
  const reach = addresses.host === LOOPBACK ? '--localhost' : '--lan';
  return startChild(
    process.execPath,
    [
      '--dns-result-order=ipv4first',
      EXPO_CLI,
      'start',
      reach,
      '--port',
      String(addresses.port('app')),
    ],
    {
      cwd: fromRoot('dev/app'),
      env: {
        ...QUIET_EXPO,
        REACT_NATIVE_PACKAGER_HOSTNAME: addresses.host,
        EXPO_PUBLIC_CURRENCY: process.env.FOOTLIGHT_CURRENCY ?? 'USD',
      },
      readyWhen: /Waiting on/,
      onLine: (line) => /Bundled|error|failed/i.test(line) && console.log(line),
    },
  );
}

/** A function's first call starts its worker, which would otherwise delay the first tap. */
async function warmFunctions(local: Addresses): Promise<void> {
  for (const name of [...STANDALONE_ACTIONS, ...Object.keys(api)]) {
    await fetch(local.functionUrl(name), { method: 'OPTIONS' });
  }
}

runUntilStopped(async (lifetime) => {
  const { values: flags } = parseArgs({
    options: { reset: { type: 'boolean' }, lan: { type: 'boolean' } },
  });
  const local = addressesFrom(firstPortSetting());
  const host = flags.lan ? findLanAddress(networkInterfaces()) : LOOPBACK;
  const addresses = addressesFrom(firstPortSetting(), host);
  const obstacles = await findObstacles(local);
  if (!host) obstacles.push('--lan needs this computer to be on a network.');
  if (!findChromium())
    console.warn('Chromium is missing. The app runs without it, but the tests need it.');
  if (obstacles.length > 0) {
    console.error(obstacles.join('\n'));
    return lifetime.end(1);
  }
  if (flags.reset || existsSync(SEEDING)) rmSync(DATA, { recursive: true, force: true });

  console.log('Starting the emulators and Expo…');
  const expo = lifetime.own(startExpo(addresses));
  const [backend] = await Promise.all([startBackend(lifetime, addresses, DATA), expo.ready]);
  void expo.exited.then(() => lifetime.end(1));

  const world = joinRunningWorld(local);
  if (!(await isSeeded(world))) {
    console.log('Filling the sample marketplace. This happens once…');
    writeFileSync(SEEDING, '');
    await seed(world, local);
    rmSync(SEEDING);
  }
  backend.startSweep();

  console.log(
    `\nFootlight  ${addresses.url('app')}\nConsole    ${addresses.url('app')}/admin\nMailbox    ${addresses.url('standIns')}/mailbox`,
  );
  if (flags.lan)
    console.log(`Phone      exp://${addresses.host}:${addresses.port('app')} (in Expo Go)`);
  console.log('\nCtrl-C saves the data and stops everything.');
  return warmFunctions(local);
});
