import { commonRefusal, maskContacts, ratingWith, reviewRefusal } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { load } from '../../core/read';
import { tellParties } from '../bookings/announce';
import { catchUp } from '../bookings/deadlines';

export const writeReview: Handler<'reviews', 'write'> = async (
  call,
  { bookingId, rating, text },
) => {
  const author = await requireRole(call, 'member');
  const bookingRef = call.collection('bookings').doc(bookingId);
  const seen = await load(bookingRef);
  if (seen.customerId !== author.id) throw commonRefusal('notAllowed');
  await catchUp(call, seen);

  const profileRef = call.collection('entertainerProfiles').doc(seen.entertainerId);
  await call.db.runTransaction(async (transaction) => {
    const [booking, profile] = await Promise.all([
      load(bookingRef, transaction),
      load(profileRef, transaction),
    ]);
    const refusal = reviewRefusal(booking, call.now());
    if (refusal) throw refusal;
    transaction.create(call.collection('reviews').doc(bookingId), {
      id: bookingId,
      bookingId,
      authorId: author.id,
      authorName: author.displayName,
      entertainerId: profile.id,
      rating,
      text: maskContacts(text, (author.city ?? booking.venueCity).country),
      reply: null,
      createdAt: call.now(),
    });
    transaction.update(bookingRef, { rating });
    transaction.update(profileRef, ratingWith(profile.starCounts, [rating]));
    tellParties(call, transaction, { ...booking, rating }, { entertainer: 'reviewReceived' });
  });
};
