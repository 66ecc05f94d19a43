import type { Ticket } from '@footlight/domain';
import { orderBy, query, where } from 'firebase/firestore';
import { useAccount } from '../../provider/account';
import { useCollections } from '../core/collections';
import { useCompleteLiveList } from '../core/completeLiveList';
import type { Live } from '../core/live';
import { useLivePages, type LivePages } from '../core/livePages';

const PAGE_SIZE = 100;

/** The person's tickets, latest event first. Every ticket screen shares this one saved copy. */
export function useHeldTickets(): LivePages<Ticket> {
  const tickets = useCollections()('tickets');
  const mine = where('holderId', '==', useAccount().id);
  return useLivePages(
    ['heldTickets'],
    query(tickets, mine, orderBy('event.endAt', 'desc')),
    PAGE_SIZE,
  );
}

/** Needs a query of its own only for someone with more than a page of tickets. */
export function useEventTickets(eventId: string): Live<Ticket[]> {
  const held = useHeldTickets();
  const ofEvent = query(
    useCollections()('tickets'),
    where('holderId', '==', useAccount().id),
    where('eventId', '==', eventId),
  );
  const complete = useCompleteLiveList(['eventTickets', eventId], held.hasMore ? ofEvent : null);
  if (held.hasMore && complete.data) return complete;
  const data = held.data?.filter((ticket) => ticket.eventId === eventId);
  // A saved copy without this event may just be older than the purchase.
  const isKnown = data?.length || (held.isLive && !held.hasMore);
  return { ...held, data: isKnown ? data : undefined };
}
