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

export function actionNamed(feature: FeatureName, name: string): Action {
  const actions: Actions = api[feature];
  const action = Object.hasOwn(actions, name) ? actions[name] : undefined;
  if (!action) throw commonRefusal('malformed', { field: 'action' });
  return action;
}

/** A field's length limit can cut an emoji in half, and Firestore refuses the half. */
function mendText(value: unknown): unknown {
  return typeof value === 'string' ? value.replace(/\p{Surrogate}/gu, '\uFFFD') : value;
}

/** The one way into a handler: checks the caller and the input, then runs it. */
export async function dispatch(
  context: Context,
  { feature, action, input, uid }: ActionCall,
): Promise<unknown> {
  const { handlers, signedOut }: AnyFeature = features[feature];
  if (!uid && !signedOut?.includes(action)) throw commonRefusal('signedOut');
  const parsed = actionNamed(feature, action).input.safeParse(input);
  if (!parsed.success) {
    throw commonRefusal('malformed', { field: parsed.error.issues[0]?.path.join('.') || 'input' });
  }
  return handlers[action]?.(
    { ...context, uid: uid ?? '' },
    mapDeep(parsed.data, mendText) as never,
  );
}
