import type { Payment } from '@footlight/domain';
import type { Context } from '../../core/context';
import { takingTurns } from '../../core/turns';
import { askProvider } from './askProvider';
import { recordOutcomes, type ClaimedPayment, type Outcome, type Recorded } from './recordOutcomes';
import { sendRefund } from './sendRefund';

const recordInTurn = takingTurns<Outcome<ClaimedPayment>, Recorded>({
  size: 100,
  groupOf: ({ payment }) => `${payment.purchase.kind}/${payment.groupId}`,
  keyOf: ({ payment }) => payment.purchase.id,
  run: recordOutcomes,
});

/** Where polling, the webhook and the sweep all end. It believes the provider and nobody else. */
export async function settlePayment<Known extends ClaimedPayment>(
  context: Context,
  payment: Known,
): Promise<Known | Payment> {
  if (payment.state === 'paid') return payment;
  const status = await askProvider(context.port('payments').getStatus(payment.gatewayId));
  if (status.state === 'pending' || status.state === payment.state) return payment;
  const recorded = await recordInTurn(context, { payment, status });
  if (recorded.refundId) await sendRefund(context, recorded.refundId);
  return recorded.payment;
}
