import type {
  Action,
  ActionName,
  ActionOutput,
  Api,
  CollectionName,
  Collections,
  FeatureName,
} from '@footlight/domain';
import type { z } from 'zod';
import type { WebhookCall } from '../ports';
import type { Context } from './context';

export interface Call extends Context {
  /** The signed-in caller. Empty only in a feature's `signedOut` actions. */
  uid: string;
}

export type Handler<F extends FeatureName, A extends ActionName<F>> = (
  call: Call,
  input: Api[F][A] extends Action<infer Input> ? z.output<Input> : never,
) => Promise<ActionOutput<F, A>>;

/** Catches up on whatever is due. Runs may overlap. */
export type Job = (context: Context) => Promise<void>;

export interface Change<Stored> {
  id: string;
  before: Stored | null;
  after: Stored | null;
}

/** May be delivered twice, and out of order. */
export interface Trigger {
  collection: CollectionName;
  run(context: Context, change: Change<unknown>): Promise<void>;
}

export function onWrite<Name extends CollectionName>(
  collection: Name,
  run: (context: Context, change: Change<Collections[Name]>) => Promise<void>,
): Trigger {
  return { collection, run };
}

export type Webhook = (context: Context, call: WebhookCall) => Promise<void>;

export interface Feature<F extends FeatureName> {
  handlers: { [A in ActionName<F>]: Handler<F, A> };
  signedOut?: ActionName<F>[];
  jobs?: Record<string, Job>;
  /** Each key here and in `webhooks` names a deployed function. */
  triggers?: Record<string, Trigger>;
  webhooks?: Record<string, Webhook>;
}
