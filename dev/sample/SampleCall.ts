import type { ActionInput, ActionName, FeatureName } from '@footlight/domain';
import type { World } from '../world/world';
import { PEOPLE, type Person } from './sample';

export type Caller = Person | 'signedOut';

export interface SampleCall {
  name: string;
  /** Who may make the call. It succeeds for the first of them. */
  allowed: readonly [Caller, ...Caller[]];
  /** Sets up whatever else the call needs. */
  prepare(): Promise<object>;
  send(world: World, uid: string | null, input: unknown): Promise<unknown>;
}

export const SIGNED_IN = PEOPLE;
export const ANYONE = ['signedOut', ...PEOPLE] as const;

export function row<F extends FeatureName, A extends ActionName<F>>(
  feature: F,
  action: A,
  allowed: SampleCall['allowed'],
  input: NoInfer<ActionInput<F, A> | (() => Promise<ActionInput<F, A>>)>,
): SampleCall {
  return {
    name: `${feature}.${action}`,
    allowed,
    prepare: async () =>
      typeof input === 'function' ? (input as () => object)() : (input as object),
    send: (world, uid, sent) => world.call(uid, feature, action, sent as ActionInput<F, A>),
  };
}
