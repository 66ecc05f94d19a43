import { api, STANDALONE_ACTIONS, type FeatureName } from '@footlight/domain';
import { onSchedule } from 'firebase-functions/scheduler';
import { createContext, type ContextOptions } from './core/context';
import { features } from './features';
import { createCallable } from './functions/createCallable';
import { createDocumentTrigger } from './functions/createDocumentTrigger';
import { createWebhook } from './functions/createWebhook';
import { sweep } from './jobs/sweep';

/** Every Cloud Function, by its deployed name. */
export function createFunctions(options: ContextOptions): Record<string, unknown> {
  const context = createContext(options);
  const functions: Record<string, unknown> = {
    sweep: onSchedule({ schedule: 'every 1 minutes', timeoutSeconds: 540 }, () => sweep(context)),
  };
  for (const feature of Object.keys(features) as FeatureName[]) {
    const { triggers = {}, webhooks = {} } = features[feature];
    functions[feature] = createCallable(context, feature);
    for (const action of STANDALONE_ACTIONS.filter((name) => name in api[feature])) {
      functions[action] = createCallable(context, feature, action);
    }
    for (const [name, trigger] of Object.entries(triggers)) {
      functions[name] = createDocumentTrigger(context, name, trigger);
    }
    for (const [name, webhook] of Object.entries(webhooks)) {
      functions[name] = createWebhook(context, name, webhook);
    }
  }
  return functions;
}
