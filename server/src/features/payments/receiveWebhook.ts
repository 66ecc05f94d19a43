import { commonRefusal, Refusal } from '@footlight/domain';
import type { Context } from '../../core/context';
import type { WebhookCall } from '../../ports';
import { readMemo } from './memo';
import { settlePayment } from './settlePayment';

/** A webhook only says where to look. One about nothing of ours is accepted, or it would be resent. */
export async function receiveWebhook(context: Context, call: WebhookCall): Promise<void> {
  const about = await context
    .port('payments')
    .readWebhook(call)
    .catch(() => {
      throw commonRefusal('malformed', { field: 'body' });
    });
  const memo = about && readMemo(about.memo);
  if (!memo) return;
  await settlePayment(context, { ...memo, gatewayId: about.gatewayId }).catch((error: unknown) => {
    if (!(error instanceof Refusal && error.reason === 'notFound')) throw error;
  });
}
