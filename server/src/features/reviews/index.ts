import type { Feature } from '../../core/feature';
import { replyToReview } from './replyToReview';
import { writeReview } from './writeReview';

export const reviews: Feature<'reviews'> = {
  handlers: { write: writeReview, reply: replyToReview },
};
