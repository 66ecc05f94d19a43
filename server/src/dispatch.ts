import {
  api,
  commonRefusal,
  mapDeep,
  type Action,
  type Actions,
  type FeatureName,
} from '@footlight/domain';
import type { Context } from './core/context';
import type { Call } from './core/feature';
import { features } from './features';

export interface ActionCall {
  feature: FeatureName;
  action: string;
  input: unknown;
  uid: string | null;
}

interface AnyFeature {
  handlers: Record<string, (call: Call, input: never) => Promise<unknown>>;
  signedOut?: string[];
}

export function getAction(feature: FeatureName, name: string): Action {
  const actions: Actions = api[feature];
  const action = Object.hasOwn(actions, name) ? actions[name] : undefined;
  if (!action) throw commonRefusal('malformed', { field: 'action' });
  return action;
}

/** A field's length limit can split a surrogate pair, and Firestore refuses a lone surrogate. */
function replaceLoneSurrogates(value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/\p{Surrogate}/gu, '\uFFFD') : value;
}

/** Checks the sign-in and the input without reading anything, and returns the parsed input. */
export function validateCall({ feature, action, input, uid }: ActionCall): unknown {
  const { signedOut }: AnyFeature = features[feature];
  if (!uid && !signedOut?.includes(action)) throw commonRefusal('signedOut');
  const parsed = getAction(feature, action).input.safeParse(input);
  if (!parsed.success) {
    throw commonRefusal('malformed', { field: parsed.error.issues[0]?.path.join('.') || 'input' });
  }
  return mapDeep(parsed.data, replaceLoneSurrogates);
}

/** The one way into a handler. */
export async function dispatch(context: Context, call: ActionCall): Promise<unknown> {
  const input = validateCall(call);
  const { handlers }: AnyFeature = features[call.feature];
  return handlers[call.action]?.({ ...context, uid: call.uid ?? '' }, input as never);
}
