import {
  after,
  type ActionInput,
  type ActionName,
  type ActionOutput,
  type FeatureName,
} from '@footlight/domain';
import { AsyncLocalStorage } from 'node:async_hooks';
import { randomUUID } from 'node:crypto';
import { fromRoot } from '../../scripts/root';
import { createContext, type Context, type ContextOptions } from '../../server/src/core/context';
import { dispatch } from '../../server/src/dispatch';
import { sweep } from '../../server/src/jobs/sweep';
import type { Addresses } from '../addresses';
import { devSettings } from '../functions/settings';
import { connectToEmulators } from '../stack/emulatorApp';
import { createStandIns, type StandIns } from '../standIns';
import { remoteStandIns } from '../standIns/remote';

/** The real handlers, run in this process with a clock that can be moved: for the seed, tests and benchmarks. */
export interface World extends Context {
  standIns: StandIns;
  call<F extends FeatureName, A extends ActionName<F>>(
    uid: string | null,
    feature: F,
    action: A,
    input: ActionInput<F, A>,
  ): Promise<ActionOutput<F, A>>;
  /** Stops the clock at an instant; null lets it run again. */
  setNow(instant: Date | string | null): void;
  advance(milliseconds: number): void;
  /** The same world with a clock of its own, stopped at an instant. */
  at(instant: Date | string): World;
  sweep(): Promise<void>;
}

/** Names the action that is running, so that its reads can be told from a test's own. */
export const productWork = new AsyncLocalStorage<string>();

export function createWorld(options: ContextOptions & { ports: StandIns }): World {
  let stoppedAt: Date | null = null;
  const context = createContext({ ...options, clock: { now: () => stoppedAt ?? new Date() } });
  return {
    ...context,
    standIns: options.ports,
    call: (uid, feature, action, input) =>
      productWork.run(`${feature}.${action}`, dispatch, context, {
        uid,
        feature,
        action,
        input,
      }) as never,
    setNow: (instant) => void (stoppedAt = instant === null ? null : new Date(instant)),
    advance: (milliseconds) => void (stoppedAt = after(context.now(), milliseconds)),
    at(instant) {
      const then = createWorld(options);
      then.setNow(instant);
      return then;
    },
    sweep: () => productWork.run('sweep', sweep, context),
  };
}

/** Shares its data and stand-ins with a running app. */
export function joinRunningWorld(addresses: Addresses): World {
  return createWorld({
    app: connectToEmulators(addresses),
    ports: remoteStandIns(addresses),
    settings: devSettings(addresses),
  });
}

/** An empty project on running emulators, with stand-ins of its own. No trigger fires in it. */
export function createEmptyWorld(
  addresses: Addresses,
  { currency = 'USD', projectId = `demo-${randomUUID().slice(0, 13)}` } = {},
): World {
  return createWorld({
    app: connectToEmulators(addresses, projectId),
    ports: createStandIns(addresses.url('standIns'), fromRoot('.local/scratch-media', projectId)),
    settings: { ...devSettings(addresses), currency },
  });
}
