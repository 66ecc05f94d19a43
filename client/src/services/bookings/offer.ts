import {
  ACT_LIMITS,
  type EntertainerProfile,
  type LiveEvent,
  type Schedule,
  type Service,
} from '@footlight/domain';
import { doc, limit, query, where } from 'firebase/firestore';
import { useCollections } from '../core/collections';
import { useLiveDoc, useLiveList, type Live } from '../core/live';

/** All that a request is made from. */
export interface Offer {
  act: EntertainerProfile;
  services: Service[];
  schedule: Schedule;
  event: LiveEvent | null;
}

export function useOffer(
  actId: string,
  eventId?: string,
): Pick<Live<Offer | null>, 'data' | 'error' | 'refetch'> {
  const collection = useCollections();
  const act = useLiveDoc(doc(collection('entertainerProfiles'), actId));
  const schedule = useLiveDoc(doc(collection('schedules'), actId));
  const services = useLiveList(
    ['bookableServices', actId],
    query(
      collection('services'),
      where('entertainerId', '==', actId),
      where('active', '==', true),
      limit(ACT_LIMITS.services),
    ),
  );
  const event = useLiveDoc(eventId ? doc(collection('events'), eventId) : null);
  const parts = [act, schedule, services, ...(eventId ? [event] : [])];
  return {
    data: parts.some(({ data }) => data === undefined)
      ? undefined
      : act.data &&
        schedule.data && {
          act: act.data,
          schedule: schedule.data,
          services: services.data ?? [],
          event: event.data ?? null,
        },
    error: parts.find(({ error }) => error)?.error ?? null,
    refetch: () => parts.forEach((part) => part.refetch()),
  };
}
