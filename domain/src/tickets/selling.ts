import { MINUTE, type Refusal } from '../core';
import { eventPhase, type EventTiming } from '../events/phase';
import type { LiveEvent, TicketTier } from '../events/records';
import { ticketsRefusal } from './actions';
import type { EventCopy, Order } from './records';

export const MAX_TICKETS_AN_ORDER = 10;
export const HOLD_TIME = 10 * MINUTE;

export type SalesStop = 'eventCancelled' | 'salesPaused' | 'salesClosed';

/** What stops even a buyer who holds seats from paying for them. */
export function eventSalesStop(event: EventTiming, now: Date): SalesStop | null {
  const phase = eventPhase(event, now);
  if (phase === 'onSale' || phase === 'running') return null;
  if (phase === 'cancelled') return 'eventCancelled';
  return phase === 'paused' ? 'salesPaused' : 'salesClosed';
}

export function tierSalesStop(
  event: EventTiming,
  tier: Pick<TicketTier, 'salesEndAt'>,
  now: Date,
): SalesStop | null {
  return eventSalesStop(event, now) ?? (now >= tier.salesEndAt ? 'salesClosed' : null);
}

export function seatsLeftIn({ quantity, sold }: Pick<TicketTier, 'quantity' | 'sold'>): number {
  return Math.max(0, quantity - sold);
}

export function orderSizeRefusal(qty: number): Refusal | null {
  return Number.isInteger(qty) && qty >= 1 && qty <= MAX_TICKETS_AN_ORDER
    ? null
    : ticketsRefusal('badQuantity', { max: MAX_TICKETS_AN_ORDER });
}

export function shortageRefusal(left: number, qty: number): Refusal | null {
  if (qty <= left) return null;
  return left > 0 ? ticketsRefusal('fewerLeft', { count: left }) : ticketsRefusal('soldOut');
}

export function isHoldLive(order: Pick<Order, 'state' | 'holdEndsAt'>, now: Date): boolean {
  return order.state === 'pending' && now < order.holdEndsAt;
}

export function eventCopyOf(event: LiveEvent): EventCopy {
  const { title, posterKey, startAt, endAt, timeZone, venueName, address, lat, lng } = event;
  const place = { venueName, address, cityName: event.city.name, lat, lng };
  return { title, posterKey, startAt, endAt, timeZone, ...place, changedAt: event.changedAt };
}

export function ticketIdsOf({ id, qty }: Pick<Order, 'id' | 'qty'>): string[] {
  return Array.from({ length: qty }, (_, seat) => `${id}-${seat}`);
}
