import {
  commonRefusal,
  MAX_CALL_BYTES,
  packDates,
  STANDALONE_ACTIONS,
  type FeatureName,
} from '@footlight/domain';
import { onCall, type CallableRequest, type HttpsFunction } from 'firebase-functions/https';
import { z } from 'zod';
import type { Context } from '../core/context';
import { toHttpsError } from '../core/httpsError';
import { consumeQuota, HOURLY_QUOTAS } from '../core/quota';
import { createThrottle } from '../core/throttle';
import { dispatch, getAction, validateCall, type ActionCall } from '../dispatch';

const envelopeSchema = z.object({
  action: z.string().refine((name) => !STANDALONE_ACTIONS.includes(name)),
  input: z.unknown(),
});

function parseEnvelope(data: unknown): Pick<ActionCall, 'action' | 'input'> {
  const envelope = envelopeSchema.safeParse(data).data;
  if (!envelope) throw commonRefusal('malformed', { field: 'action' });
  return envelope;
}

/** `rawRequest.ip` is the first X-Forwarded-For entry, which the caller can set. Google adds the last. */
function getCallerId({ auth, rawRequest }: CallableRequest<unknown>): string {
  return auth?.uid ?? rawRequest.ips.at(-1) ?? '';
}

/** Serves all of `feature`'s actions, or only `standaloneAction`, whose input then needs no envelope. */
export function createCallable(
  context: Context,
  feature: FeatureName,
  standaloneAction?: string,
): HttpsFunction {
  const throttle = createThrottle();

  async function enforceRateLimits(call: ActionCall, callerId: string): Promise<void> {
    await throttle(getAction(feature, call.action), callerId);
    const actionPath = `${feature}.${call.action}`;
    const limit = HOURLY_QUOTAS.get(actionPath);
    if (!limit) return;
    // An invalid call must write nothing, not even a counter.
    validateCall(call);
    await consumeQuota(context, { actionPath, callerId, limit });
  }

  return onCall<unknown>(async (request) => {
    try {
      if (request.rawRequest.rawBody.length > MAX_CALL_BYTES) throw commonRefusal('tooLarge');
      const envelope = standaloneAction
        ? { action: standaloneAction, input: request.data }
        : parseEnvelope(request.data);
      const call = { ...envelope, feature, uid: request.auth?.uid ?? null };
      await enforceRateLimits(call, getCallerId(request));
      return packDates(await dispatch(context, call));
    } catch (error) {
      throw toHttpsError(feature, error);
    }
  });
}
