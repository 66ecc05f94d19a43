import { EVENT_LIMITS, idSchema, type LiveEvent, type TicketTier } from '@footlight/domain';
import { doc, limit, orderBy, query, where } from 'firebase/firestore';
import { useAccount } from '../../provider/account';
import { useCollections } from '../core/collections';
import { useLiveDoc, useLiveList, type Live } from '../core/live';

/** Null for a mangled link, a deleted event and another person's draft alike. */
export function useEvent(eventId: string | undefined): Live<LiveEvent | null> {
  const collection = useCollections();
  const id = idSchema.safeParse(eventId).data;
  const event = useLiveDoc(id ? doc(collection('events'), id) : null);
  return !id || event.error?.reason === 'notAllowed' ? { ...event, data: null } : event;
}

export function useOwnEvent(eventId: string | undefined): Live<LiveEvent | null> {
  const { id } = useAccount();
  const event = useEvent(eventId);
  return event.data && event.data.promoterId !== id ? { ...event, data: null } : event;
}

export function useEventTiers(eventId: string): Live<TicketTier[]> {
  const tiers = useCollections()('ticketTiers');
  return useLiveList(
    ['ticketTiers', eventId],
    query(tiers, where('eventId', '==', eventId), orderBy('order'), limit(EVENT_LIMITS.tiers)),
  );
}
