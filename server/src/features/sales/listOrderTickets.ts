import { doorTicketOf, hasPayoutLeft } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { find, list } from '../../core/read';
import { payoutRef } from '../payments/payouts';
import { requireSaleAccess } from './requireSaleAccess';

export const listOrderTickets: Handler<'sales', 'orderTickets'> = async (call, { orderId }) => {
  const { eventId, qty } = (await requireSaleAccess(call, orderId)).row;
  const [tickets, payout] = await Promise.all([
    list(call.collection('tickets').where('orderId', '==', orderId).limit(qty)),
    find(payoutRef(call, { kind: 'event', id: eventId })),
  ]);
  return {
    tickets: tickets.map(doorTicketOf),
    isPaidOut: hasPayoutLeft(payout),
  };
};
