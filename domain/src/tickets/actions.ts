import { z } from 'zod';
import { action, idSchema, refusalsOf, requestKeySchema, type Actions } from '../core';
import type { Order, Ticket } from './records';

export const MAX_TICKETS_A_RETURN = 50;

export type PlacedOrder = Pick<Order, 'id' | 'state'>;

export interface TicketOffer extends Pick<Ticket, 'eventId' | 'event' | 'tierName' | 'holderName'> {
  isYours: boolean;
}

const ticketSchema = z.object({ ticketId: idSchema });
const claimSchema = ticketSchema.extend({ token: z.string().min(1).max(100) });

export const ticketsActions = {
  /** Holds the seats, in place of the buyer's earlier hold. Free tickets are issued at once. */
  placeOrder: action<PlacedOrder>()(
    z.object({
      requestKey: requestKeySchema,
      eventId: idSchema,
      tierId: idSchema,
      // Its range has a refusal of its own, which names the limit.
      qty: z.number(),
      /** The price that the buyer saw. */
      priceCents: z.int().min(0),
    }),
    30,
  ),
  releaseOrder: action()(z.object({ orderId: idSchema }), 30),
  /** A holder hands back free tickets, or those of an event whose date or venue changed. */
  returnTickets: action()(
    z.object({ ticketIds: z.array(idSchema).min(1).max(MAX_TICKETS_A_RETURN) }),
    30,
  ),
  offerTicket: action<{ token: string }>()(ticketSchema, 30),
  withdrawOffer: action()(ticketSchema, 30),
  /** Null once the link no longer works. */
  viewOffer: action<TicketOffer | null>()(claimSchema, 60),
  claimTicket: action<{ eventId: string }>()(claimSchema, 30),
} satisfies Actions;

export const ticketsRefusal = refusalsOf('tickets', [
  'badQuantity',
  'soldOut',
  'fewerLeft',
  'priceChanged',
  'salesClosed',
  'salesPaused',
  'eventCancelled',
  'eventOver',
  'crowded',
  'holdOver',
  'alreadyPaid',
  'alreadyRefunded',
  'payoutSent',
  'ownCase',
  'notReturnable',
  'alreadyUsed',
  'passedOnTooOften',
]);
