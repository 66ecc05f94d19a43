import type { Day } from '../core';

/** A counter that nothing has touched yet is missing from the stored document. */
export type Counters<Shape> = Partial<Record<string, Partial<Shape>>>;

export interface TierSales {
  /** Bought tickets, those refunded since included. */
  bought: number;
  refunded: number;
  /** Guest tickets that are still valid. */
  guests: number;
  grossCents: number;
  refundedCents: number;
}

export interface Takings {
  tickets: number;
  cents: number;
}

/** An event's running totals. Its id is the event's, and it exists from the first ticket. */
export interface EventSales {
  id: string;
  promoterId: string;
  currency: string;
  tiers: Counters<TierSales>;
  /** By calendar day at the venue. */
  days?: Counters<Takings>;
  lastSaleAt?: Date;
}

/** One UTC day of an event's sales, by minutes since 1970. */
export interface SalesDay {
  id: Day;
  minutes: Counters<Takings>;
}

/** What the promoter may know of an order. Its id is the order's. */
export interface SalesRow {
  id: string;
  eventId: string;
  promoterId: string;
  buyerId: string;
  /** Null once the buyer's account is deleted. */
  buyerName: string | null;
  nameKeys: string[];
  tierId: string;
  tierName: string;
  qty: number;
  cents: number;
  currency: string;
  isGuest: boolean;
  refundedQty: number;
  refundedCents: number;
  soldAt: Date;
}

export interface SalesCollections {
  eventSales: EventSales;
  'eventSales/*/salesDays': SalesDay;
  salesRows: SalesRow;
}
