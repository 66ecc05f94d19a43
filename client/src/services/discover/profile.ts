import {
  ACT_LIMITS,
  idSchema,
  maskService,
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

/** The active services as customers see them: cheapest first, with contact details masked. */
export function useOfferedServices(act: EntertainerProfile): Live<Service[]> {
  const services = useLiveList(
    ['offeredServices', act.id],
    query(
      useCollections()('services'),
      where('entertainerId', '==', act.id),
      where('active', '==', true),
      limit(ACT_LIMITS.services),
    ),
  );
  return {
    ...services,
    data: services.data
      ?.map((service) => maskService(service, act))
      .sort((a, b) => a.rateCents - b.rateCents),
  };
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
