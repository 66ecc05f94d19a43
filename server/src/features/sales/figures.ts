import {
  admissionChange,
  bucketOf,
  dayIn,
  MINUTE,
  nameKeysOf,
  type SalesRow,
} from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { Tally } from './Tally';

type Tickets = Pick<SalesRow, 'eventId' | 'tierId' | 'qty' | 'cents' | 'isGuest'> & {
  orderId: string;
};

/** An order whose tickets were just issued. `timeZone` is the venue's. */
export type Sale = Tickets &
  Pick<SalesRow, 'promoterId' | 'buyerId' | 'tierName' | 'currency'> & {
    buyerName: string;
    timeZone: string;
  };

/** Tickets of a recorded sale that were just voided, with the times at which any had been let in. */
export type SaleRefund = Tickets & { checkIns: Date[] };

/** Only writes. Call it once for each order, in the transaction that issues its tickets. */
export function recordSales(context: Context, transaction: Transaction, sales: Sale[]): void {
  const now = context.now();
  const tally = new Tally();
  for (const sale of sales) {
    const { orderId, eventId, promoterId, tierId, qty, cents, currency, isGuest } = sale;
    const totals = context.collection('eventSales').doc(eventId);
    const tier = isGuest ? { guests: qty } : { bought: qty, grossCents: cents };
    tally.add(totals, { promoterId, currency, tiers: { [tierId]: tier } });
    tally.add(context.collection('attendance').doc(eventId), {
      tiers: { [tierId]: { expected: qty } },
    });
    if (!isGuest) {
      const takings = { tickets: qty, cents };
      tally.add(totals, { days: { [dayIn(now, sale.timeZone)]: takings }, lastSaleAt: now });
      tally.add(context.collection('eventSales/*/salesDays', eventId).doc(dayIn(now, 'UTC')), {
        minutes: { [bucketOf(now, MINUTE)]: takings },
      });
    }
    transaction.set(context.collection('salesRows').doc(orderId), {
      id: orderId,
      eventId,
      promoterId,
      buyerId: sale.buyerId,
      buyerName: sale.buyerName,
      nameKeys: nameKeysOf(sale.buyerName),
      tierId,
      tierName: sale.tierName,
      qty,
      cents,
      currency,
      isGuest,
      refundedQty: 0,
      refundedCents: 0,
      soldAt: now,
    });
  }
  tally.write(transaction);
}

/** Only writes. Call it in the transaction that voids the tickets, free and guest ones too. */
export function recordRefunds(
  context: Context,
  transaction: Transaction,
  refunds: SaleRefund[],
): void {
  const tally = new Tally();
  for (const { orderId, eventId, tierId, qty, cents, isGuest, checkIns } of refunds) {
    const attendance = context.collection('attendance').doc(eventId);
    const tier = isGuest ? { guests: -qty } : { refunded: qty, refundedCents: cents };
    tally.add(context.collection('eventSales').doc(eventId), { tiers: { [tierId]: tier } });
    tally.add(context.collection('salesRows').doc(orderId), {
      refundedQty: qty,
      refundedCents: cents,
    });
    tally.add(attendance, { tiers: { [tierId]: { expected: -qty } } });
    for (const at of checkIns) tally.add(attendance, admissionChange(tierId, at, -1));
  }
  tally.write(transaction);
}
