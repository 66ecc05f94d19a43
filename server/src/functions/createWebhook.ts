import { commonRefusal, MAX_CALL_BYTES } from '@footlight/domain';
import { onRequest, type HttpsFunction } from 'firebase-functions/https';
import type { Context } from '../core/context';
import type { Webhook } from '../core/feature';
import { toHttpsError } from '../core/httpsError';

export function createWebhook(context: Context, name: string, webhook: Webhook): HttpsFunction {
  return onRequest(async ({ method, headers, rawBody }, response) => {
    try {
      if (method !== 'POST' || !rawBody) throw commonRefusal('malformed', { field: 'body' });
      if (rawBody.length > MAX_CALL_BYTES) throw commonRefusal('tooLarge');
      await webhook(context, { headers, body: rawBody.toString() });
      response.sendStatus(204);
    } catch (error) {
      const { httpErrorCode, message } = toHttpsError(name, error);
      response.status(httpErrorCode.status).json({ error: message });
    }
  });
}
