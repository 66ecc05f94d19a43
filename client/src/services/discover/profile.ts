import {
  ACT_LIMITS,
  idSchema,
  type EntertainerProfile,
  type LiveEvent,
  type Media,
  type Review,
  type Schedule,
  type Service,
} from '@footlight/domain';
import { doc, limit, orderBy, query, where } from 'firebase/firestore';
import { useCollections } from '../core/collections';
import { useLiveDoc, useLiveList, type Live } from '../core/live';
import { useLivePages, type LivePages } from '../core/livePages';

const REVIEWS_PER_PAGE = 5;
const EVENTS_SHOWN = 10;

/** `data` is null alike for an act that is hidden and one that never was. */
export function usePublicProfile(actId: string): Live<EntertainerProfile | null> {
  const collection = useCollections();
  const isId = idSchema.safeParse(actId).success;
  const profile = useLiveDoc(isId ? doc(collection('entertainerProfiles'), actId) : null);
  return isId && profile.error?.reason !== 'notAllowed' ? profile : { ...profile, data: null };
}

export function usePublicGallery(actId: string): Live<Media[]> {
  const media = useCollections()('media');
  return useLiveList(
    ['publicGallery', actId],
    query(media, where('ownerId', '==', actId), orderBy('order'), limit(ACT_LIMITS.mediaItems)),
  );
}

export function useOfferedServices(actId: string): Live<Service[]> {
  const services = useCollections()('services');
  return useLiveList(
    ['offeredServices', actId],
    query(
      services,
      where('entertainerId', '==', actId),
      where('active', '==', true),
      limit(ACT_LIMITS.services),
    ),
  );
}

export function usePublicSchedule(actId: string): Live<Schedule | null> {
  return useLiveDoc(doc(useCollections()('schedules'), actId));
}

export function useActReviews(actId: string): LivePages<Review> {
  const reviews = useCollections()('reviews');
  return useLivePages(
    ['actReviews', actId],
    query(reviews, where('entertainerId', '==', actId), orderBy('createdAt', 'desc')),
    REVIEWS_PER_PAGE,
  );
}

export function useEventsPlayedBy(actId: string, now: Date): LiveEvent[] {
  const events = useCollections()('events');
  const { data = [] } = useLiveList(
    ['eventsPlayedBy', actId],
    query(
      events,
      where('lineupIds', 'array-contains', actId),
      where('status', '==', 'published'),
      where('endAt', '>', now),
      orderBy('endAt'),
      limit(EVENTS_SHOWN),
    ),
  );
  return data.filter(({ endAt }) => endAt > now);
}
