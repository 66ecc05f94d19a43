import type { Point, Span } from '../core';
import type { City } from '../places/records';

export type EventStatus = 'draft' | 'published' | 'cancelled' | 'ended';

export interface LineupAct {
  entertainerId: string;
  stageName: string;
  thumbKey: string | null;
  joinedBy: 'booking' | 'invitation';
}

export interface LiveEvent extends Span, Point {
  id: string;
  promoterId: string;
  promoterName: string;
  title: string;
  description: string;
  posterKey: string | null;
  timeZone: string;
  venueName: string;
  address: string;
  city: City;
  category: string;
  lineupIds: string[];
  lineup: LineupAct[];
  status: EventStatus;
  /** Set while the promoter's verification is revoked. */
  salesStopped: boolean;
  /** When the date or venue last changed. Earlier buyers may take a refund until the start. */
  changedAt: Date | null;
  currency: string;
  createdAt: Date;
}

export interface TicketTier {
  id: string;
  eventId: string;
  name: string;
  priceCents: number;
  currency: string;
  quantity: number;
  /** Held and issued seats. */
  sold: number;
  salesEndAt: Date;
  order: number;
}

export interface EventsCollections {
  events: LiveEvent;
  ticketTiers: TicketTier;
}
