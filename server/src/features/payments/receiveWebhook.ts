import { commonRefusal, idSchema } from '@footlight/domain';
import type { Context } from '../../core/context';
import { find } from '../../core/read';
import type { WebhookCall } from '../../ports';
import { settlePayment } from './settlePayment';

/** A webhook only says where to look. One about nothing of ours is accepted, or it would be resent. */
export async function receiveWebhook(context: Context, call: WebhookCall): Promise<void> {
  const reference = await context
    .port('payments')
    .readWebhook(call)
    .catch(() => {
      throw commonRefusal('malformed', { field: 'body' });
    });
  const id = idSchema.safeParse(reference).data;
  const payment = id ? await find(context.collection('payments').doc(id)) : null;
  if (payment) await settlePayment(context, payment);
}
