import { z } from 'zod';
import { action, idSchema, refusalsOf, type Actions } from '../core';

export const MAX_REVIEW_TEXT = 1000;

const text = z.string().trim().max(MAX_REVIEW_TEXT);

export const reviewSchema = z.object({ rating: z.int().min(1).max(5), text });
export const reviewReplySchema = z.object({ reply: text.min(1) });

export const reviewsActions = {
  write: action()(reviewSchema.extend({ bookingId: idSchema }), 20),
  reply: action()(reviewReplySchema.extend({ reviewId: idSchema }), 20),
} satisfies Actions;

export const reviewsRefusal = refusalsOf('reviews', [
  'notCompleted',
  'alreadyReviewed',
  'tooLate',
  'alreadyReplied',
]);
