import type { Booking, Review } from '@footlight/domain';
import { doc } from 'firebase/firestore';
import { useCollections } from '../core/collections';
import { useLiveDoc, type Live } from '../core/live';

export function useReviewOf({ id, rating }: Booking): Live<Review | null> {
  const reviews = useCollections()('reviews');
  return useLiveDoc(rating === null ? null : doc(reviews, id));
}
