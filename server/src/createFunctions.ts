import {
  api,
  commonRefusal,
  MAX_CALL_BYTES,
  packDates,
  STANDALONE_ACTIONS,
  type FeatureName,
} from '@footlight/domain';
import { onDocumentWritten, type DocumentSnapshot } from 'firebase-functions/firestore';
import { onCall, onRequest, type HttpsFunction } from 'firebase-functions/https';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';
import { createContext, toRecord, type Context, type ContextOptions } from './core/context';
import type { Trigger } from './core/feature';
import { toHttpsError } from './core/httpsError';
import { createThrottle } from './core/throttle';
import { actionNamed, dispatch } from './dispatch';
import { features } from './features';
import { sweep } from './jobs/sweep';
import type { WebhookCall } from './ports';

const envelopeSchema = z.object({
  action: z.string().refine((name) => !STANDALONE_ACTIONS.includes(name)),
  input: z.unknown(),
});

function callable(context: Context, feature: FeatureName, standalone?: string): HttpsFunction {
  const throttle = createThrottle();
  return onCall<unknown>(async ({ data, auth, rawRequest }) => {
    try {
      if (rawRequest.rawBody.length > MAX_CALL_BYTES) throw commonRefusal('tooLarge');
      const envelope = standalone
        ? { action: standalone, input: data }
        : envelopeSchema.safeParse(data).data;
      if (!envelope) throw commonRefusal('malformed', { field: 'action' });
      await throttle(actionNamed(feature, envelope.action), auth?.uid ?? rawRequest.ip ?? '');
      return packDates(await dispatch(context, { ...envelope, feature, uid: auth?.uid ?? null }));
    } catch (error) {
      throw toHttpsError(feature, error);
    }
  });
}

function documentTrigger(context: Context, trigger: Trigger): unknown {
  const recordOf = (snapshot?: DocumentSnapshot): unknown => {
    const data = snapshot?.data();
    return snapshot && data ? toRecord(snapshot.id, data) : null;
  };
  const document = `${trigger.collection.replace('*', '{parentId}')}/{id}` as const;
  return onDocumentWritten({ document, retry: true }, ({ data, params }) =>
    trigger.run(context, {
      id: params.id,
      before: recordOf(data?.before),
      after: recordOf(data?.after),
    }),
  );
}

function webhook(name: string, receive: (call: WebhookCall) => Promise<void>): HttpsFunction {
  return onRequest(async ({ method, headers, rawBody }, response) => {
    try {
      if (method !== 'POST' || !rawBody) throw commonRefusal('malformed', { field: 'body' });
      if (rawBody.length > MAX_CALL_BYTES) throw commonRefusal('tooLarge');
      await receive({ headers, body: rawBody.toString() });
      response.sendStatus(204);
    } catch (error) {
      const { httpErrorCode, message } = toHttpsError(name, error);
      response.status(httpErrorCode.status).json({ error: message });
    }
  });
}

/** Every Cloud Function, by its deployed name. */
export function createFunctions(options: ContextOptions): Record<string, unknown> {
  const context = createContext(options);
  const functions: Record<string, unknown> = {
    sweep: onSchedule({ schedule: 'every 1 minutes', timeoutSeconds: 540 }, () => sweep(context)),
  };
  for (const feature of Object.keys(features) as FeatureName[]) {
    const { triggers = {}, webhooks = {} } = features[feature];
    functions[feature] = callable(context, feature);
    for (const action of STANDALONE_ACTIONS.filter((name) => name in api[feature])) {
      functions[action] = callable(context, feature, action);
    }
    for (const [name, trigger] of Object.entries(triggers)) {
      functions[name] = documentTrigger(context, trigger);
    }
    for (const [name, receive] of Object.entries(webhooks)) {
      functions[name] = webhook(name, (call) => receive(context, call));
    }
  }
  return functions;
}
