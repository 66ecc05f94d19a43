import {
  after,
  eventCopyOf,
  HOLD_TIME,
  type LiveEvent,
  type Order,
  type TicketTier,
} from '@footlight/domain';

export function draftOrder(
  event: LiveEvent,
  tier: TicketTier,
  details: Pick<Order, 'id' | 'buyerId' | 'buyerName' | 'qty' | 'isGuest' | 'createdAt'>,
): Order {
  const priceCents = details.isGuest ? 0 : tier.priceCents;
  return {
    ...details,
    eventId: event.id,
    event: eventCopyOf(event),
    promoterId: event.promoterId,
    tierId: tier.id,
    tierName: tier.name,
    priceCents,
    totalCents: priceCents * details.qty,
    currency: tier.currency,
    state: 'pending',
    ending: null,
    refundedQty: 0,
    paymentId: null,
    holdEndsAt: after(details.createdAt, HOLD_TIME),
    paidAt: null,
  };
}
