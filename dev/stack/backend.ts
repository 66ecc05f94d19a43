import { context as watchBundle } from 'esbuild';
import { getFirestore } from 'firebase-admin/firestore';
import { setTimeout } from 'node:timers/promises';
import { prepareFunctionsBundle } from '../../scripts/functionsBundle';
import { addressesFrom, type Addresses } from '../addresses';
import { startStandInServer } from '../standIns/server';
import { connectToEmulators } from './emulatorApp';
import { startEmulators } from './emulators';
import { startFirestoreProxy } from './firestoreProxy';
import type { Lifetime } from './lifetime';
import { redeliverCreations } from './redeliverCreations';
import { scheduleRefresh } from './refreshListeners';

const SWEEP_INTERVAL_MS = 5000;
const ERROR_LINE = /"severity":"ERROR"|Error\b|ERROR/;

/** Sweeps inside the Functions emulator, so that an edited job reloads like any function. */
function startSweepTimer(lifetime: Lifetime, sweepUrl: string): void {
  let isStopped = false;
  lifetime.own({ stop: async () => void (isStopped = true) });
  void (async () => {
    while (!isStopped) {
      // A reload cuts a request off, and the next one catches up.
      await fetch(sweepUrl, { method: 'POST' }).catch(() => undefined);
      await setTimeout(SWEEP_INTERVAL_MS);
    }
  })();
}

/** Starts the emulators and the stand-in server. The emulator fires no schedule, so `startSweep` stands in. */
export async function startBackend(
  lifetime: Lifetime,
  addresses: Addresses,
  dataDirectory?: string,
): Promise<{ startSweep(): void }> {
  // Not under .local: the emulator's watcher ignores any path with a segment that starts with a dot.
  const functionsDirectory = `dev/functions/dist/${addresses.port('app')}`;
  const bundler = await watchBundle(
    prepareFunctionsBundle('dev/functions/index.ts', functionsDirectory),
  );
  lifetime.own({ stop: () => bundler.dispose() });
  await bundler.rebuild();
  await bundler.watch();

  const app = connectToEmulators(addresses);
  lifetime.own(await startStandInServer({ addresses, app, dataDirectory }));
  const emulators = lifetime.own(
    startEmulators({
      addresses,
      functionsDirectory,
      dataDirectory: dataDirectory && `${dataDirectory}/emulators`,
      onLine: (line) => ERROR_LINE.test(line) && console.error(line),
    }),
  );
  await emulators.ready;
  void emulators.exited.then(() => lifetime.end(1));
  const db = getFirestore(app);
  lifetime.own(redeliverCreations(db));
  lifetime.own(
    await startFirestoreProxy(addresses, (emulatorUrl, target) =>
      scheduleRefresh(db, emulatorUrl, target),
    ),
  );
  const sweepUrl = addressesFrom(addresses.port('app')).functionUrl('runSweep');
  return { startSweep: () => startSweepTimer(lifetime, sweepUrl) };
}
