import type { Point, Span } from '../core';
import type { City } from '../places/records';

export const EVENT_CATEGORIES = [
  'club',
  'concert',
  'comedy',
  'dance',
  'festival',
  'other',
] as const;
export type EventCategory = (typeof EVENT_CATEGORIES)[number];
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
  category: EventCategory;
  lineupIds: string[];
  lineup: LineupAct[];
  status: EventStatus;
  /** Set while the promoter's verification is revoked. */
  salesStopped: boolean;
  /** When the date or venue last changed. Earlier buyers may take a refund until the start. */
  changedAt: Date | null;
  /** True from an edit until every order and ticket holds the new `EventCopy`. */
  hasStaleCopies: boolean;
  /** The geohash cell of the pin, by which nearby events are found. */
  cell: string;
  /** The cheapest tier's, so that a list needs no tiers. */
  fromPriceCents: number | null;
  /** The cheapest ticket still on sale, or why there is none. A trigger adds it with the first tier. */
  offer?: number | 'soldOut' | 'closed';
  currency: string;
  publishedAt: Date | null;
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

/** Holds its own copy of the event, which the act can't read while it is a draft. */
export interface LineupInvitation extends Span {
  id: string;
  eventId: string;
  promoterId: string;
  promoterName: string;
  entertainerId: string;
  stageName: string;
  thumbKey: string | null;
  title: string;
  posterKey: string | null;
  timeZone: string;
  place: string;
  state: 'invited' | 'accepted' | 'declined';
  createdAt: Date;
}

export interface EventsCollections {
  lineupInvitations: LineupInvitation;
  events: LiveEvent;
  ticketTiers: TicketTier;
}
