import type { Point, Span } from '../core';

/** What an order or a ticket shows of its event, so that it opens offline and lists in one query. */
export interface EventCopy extends Span, Point {
  title: string;
  posterKey: string | null;
  timeZone: string;
  venueName: string;
  address: string;
  cityName: string;
  changedAt: Date | null;
}

export type OrderState = 'pending' | 'paid' | 'failed' | 'refunded';

/** Why an order has no tickets. With the last three, any money that it took went back. */
export type OrderEnding =
  'declined' | 'expired' | 'released' | 'soldOut' | 'salesClosed' | 'eventCancelled';

export interface Order {
  id: string;
  buyerId: string;
  buyerName: string;
  eventId: string;
  event: EventCopy;
  promoterId: string;
  tierId: string;
  tierName: string;
  qty: number;
  /** Of one ticket, frozen when the seats were held. */
  priceCents: number;
  totalCents: number;
  currency: string;
  /** Given by the promoter, not bought. */
  isGuest: boolean;
  /** `paid` until its last ticket is refunded. */
  state: OrderState;
  ending: OrderEnding | null;
  refundedQty: number;
  paymentId: string | null;
  holdEndsAt: Date;
  paidAt: Date | null;
  createdAt: Date;
}

/** `cancelled` is a ticket of a cancelled event. A checked-in ticket stays `valid`. */
export type TicketState = 'valid' | 'refunded' | 'cancelled';

export interface Ticket {
  id: string;
  orderId: string;
  /** From 1 to `orderQty`. */
  position: number;
  orderQty: number;
  /** Who paid, and gets any refund. */
  buyerId: string;
  holderId: string;
  holderName: string;
  /** Each beginning of each folded word of the name, for `array-contains`. See `nameKeysOf`. */
  nameKeys: string[];
  eventId: string;
  event: EventCopy;
  tierId: string;
  tierName: string;
  priceCents: number;
  currency: string;
  isGuest: boolean;
  /** 128 random bits as 32 lower-case hex digits. The QR code holds exactly this. */
  code: string;
  /** Eight capitals and digits, stored without the dash. */
  reference: string;
  /** Codes and references that were replaced when the ticket was passed on. */
  formerCodes: string[];
  /** The secret in the link that a friend can claim the ticket with, while one is out. */
  claimToken: string | null;
  state: TicketState;
  checkedInAt: Date | null;
  /** When the order was placed: a later change of date or venue allows a refund. */
  orderedAt: Date;
}

/** Names a buyer's last order for one event, which is the only one that can still hold seats. */
export interface LatestOrder {
  id: string;
  orderId: string;
}

export interface TicketsCollections {
  latestOrders: LatestOrder;
  orders: Order;
  tickets: Ticket;
}
