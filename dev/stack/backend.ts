import { context as watchBundle } from 'esbuild';
import { setTimeout } from 'node:timers/promises';
import { prepareFunctionsBundle } from '../../scripts/functionsBundle';
import { createContext, type Context } from '../../server/src/core/context';
import { sweep } from '../../server/src/jobs/sweep';
import type { Addresses } from '../addresses';
import { devSettings } from '../functions/settings';
import { startStandInServer } from '../standIns/server';
import { connectToEmulators } from './emulatorApp';
import { startEmulators } from './emulators';
import type { Lifetime } from './lifetime';

const SWEEP_EVERY_MS = 5000;
const WORTH_SHOWING = /"severity":"ERROR"|Error\b|ERROR/;

function sweepOnTimer(lifetime: Lifetime, context: Context): void {
  let isStopped = false;
  lifetime.own({ stop: async () => void (isStopped = true) });
  void (async () => {
    while (!isStopped) {
      await sweep(context);
      await setTimeout(SWEEP_EVERY_MS);
    }
  })();
}

/** Starts the emulators and the stand-in server. The emulator fires no schedule, so `startSweep` stands in. */
export async function startBackend(
  lifetime: Lifetime,
  addresses: Addresses,
  dataFolder?: string,
): Promise<{ startSweep(): void }> {
  const functionsFolder = `.local/functions-${addresses.port('app')}`;
  const bundler = await watchBundle(
    prepareFunctionsBundle('dev/functions/index.ts', functionsFolder),
  );
  lifetime.own({ stop: () => bundler.dispose() });
  await bundler.rebuild();
  await bundler.watch();

  const app = connectToEmulators(addresses);
  const { standIns } = lifetime.own(await startStandInServer({ addresses, app, dataFolder }));
  const emulators = lifetime.own(
    startEmulators({
      addresses,
      functionsFolder,
      dataFolder: dataFolder && `${dataFolder}/emulators`,
      onLine: (line) => WORTH_SHOWING.test(line) && console.error(line),
    }),
  );
  await emulators.ready;
  void emulators.exited.then(() => lifetime.end(1));
  const context = createContext({ app, ports: standIns, settings: devSettings(addresses) });
  return { startSweep: () => sweepOnTimer(lifetime, context) };
}
