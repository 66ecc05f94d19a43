import { promoterPayoutAt, salesTotalsOf, type LiveEvent } from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { find } from '../../core/read';
import { schedulePayout } from '../payments/payouts';

/** Belongs in the transaction that ends the event, before its writes. Later refunds lower the payout. */
export async function schedulePromoterPayout(
  context: Context,
  transaction: Transaction,
  event: LiveEvent,
): Promise<void> {
  const sales = await find(context.collection('eventSales').doc(event.id), transaction);
  schedulePayout(context, transaction, {
    payeeId: event.promoterId,
    source: { kind: 'event', id: event.id },
    title: event.title,
    startAt: event.startAt,
    timeZone: event.timeZone,
    amountCents: salesTotalsOf(sales).netCents,
    commissionCents: 0,
    currency: event.currency,
    scheduledAt: promoterPayoutAt(event),
  });
}
