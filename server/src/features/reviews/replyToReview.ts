import { commonRefusal, maskContacts, reviewsRefusal } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { load } from '../../core/read';
import { tellParties } from '../bookings/announce';

export const replyToReview: Handler<'reviews', 'reply'> = (call, { reviewId, reply }) =>
  call.db.runTransaction(async (transaction) => {
    const ref = call.collection('reviews').doc(reviewId);
    const review = await load(ref, transaction);
    if (review.entertainerId !== call.uid) throw commonRefusal('notAllowed');
    if (review.reply !== null) throw reviewsRefusal('alreadyReplied');
    const booking = await load(call.collection('bookings').doc(review.bookingId), transaction);
    transaction.update(ref, { reply: maskContacts(reply, booking.venueCity.country) });
    if (review.authorName !== null)
      tellParties(call, transaction, booking, { customer: 'reviewAnswered' });
  });
