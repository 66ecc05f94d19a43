import type { Refusal } from '../core';
import { ticketsRefusal } from './actions';
import type { EventCopy, Ticket } from './records';

export const MAX_TRANSFERS = 10;

function spentRefusal({ state, checkedInAt }: Ticket): Refusal | null {
  if (state === 'cancelled') return ticketsRefusal('eventCancelled');
  if (state === 'refunded') return ticketsRefusal('alreadyRefunded');
  return checkedInAt ? ticketsRefusal('alreadyUsed') : null;
}

export function transferRefusal(ticket: Ticket, now: Date): Refusal | null {
  const spent = spentRefusal(ticket);
  if (spent) return spent;
  if (now >= ticket.event.endAt) return ticketsRefusal('eventOver');
  // Each transfer retires a code and a reference.
  return ticket.formerCodes.length >= 2 * MAX_TRANSFERS ? ticketsRefusal('passedOnTooOften') : null;
}

export function hasChangedSinceOrder({ event, orderedAt }: Ticket): boolean {
  return event.changedAt !== null && orderedAt <= event.changedAt;
}

export function returnRefusal(ticket: Ticket, now: Date): Refusal | null {
  const hasGrounds = ticket.priceCents === 0 || hasChangedSinceOrder(ticket);
  const isReturnable = hasGrounds && now < ticket.event.startAt;
  return spentRefusal(ticket) ?? (isReturnable ? null : ticketsRefusal('notReturnable'));
}

/** One person's tickets for one event. Its id is the event's. */
export interface TicketBundle {
  id: string;
  event: EventCopy;
  /** The valid ones; failing that the cancelled ones, and last the refunded ones. */
  tickets: [Ticket, ...Ticket[]];
  isUpcoming: boolean;
}

/** Upcoming events first, the nearest on top; then the others, the latest on top. */
export function bundleTickets(tickets: Ticket[], now: Date): TicketBundle[] {
  const bundles = [...new Set(tickets.map(({ eventId }) => eventId))].flatMap(
    (id): TicketBundle[] => {
      const all = tickets
        .filter(({ eventId }) => eventId === id)
        .sort((a, b) => a.orderedAt.getTime() - b.orderedAt.getTime() || a.position - b.position);
      const valid = all.filter(({ state }) => state === 'valid');
      const cancelled = all.filter(({ state }) => state === 'cancelled');
      const [first, ...others] = [valid, cancelled].find(({ length }) => length > 0) ?? all;
      if (!first) return [];
      const isUpcoming = valid.length > 0 && now < first.event.endAt;
      return [{ id, event: first.event, tickets: [first, ...others], isUpcoming }];
    },
  );
  bundles.sort((a, b) => a.event.startAt.getTime() - b.event.startAt.getTime());
  return [
    ...bundles.filter(({ isUpcoming }) => isUpcoming),
    ...bundles.filter(({ isUpcoming }) => !isUpcoming).reverse(),
  ];
}
