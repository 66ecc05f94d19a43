import { accountRefusal, OPEN_BOOKING_STATES, UNSENT_STATES } from '@footlight/domain';
import type { Query, Transaction } from 'firebase-admin/firestore';
import type { Call, Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { find } from '../../core/read';

const PAYOUT_SOURCES = { entertainer: 'booking', promoter: 'event' } as const;

async function hasMatch<Stored>(query: Query<Stored>, transaction: Transaction): Promise<boolean> {
  return !(await transaction.get(query.limit(1))).empty;
}

async function requireNoOpenGigs(call: Call, transaction: Transaction): Promise<void> {
  const openGigs = call
    .collection('bookings')
    .where('entertainerId', '==', call.uid)
    .where('state', 'in', OPEN_BOOKING_STATES);
  if (await hasMatch(openGigs, transaction)) throw accountRefusal('roleHasBookings');
  const openLineups = call
    .collection('events')
    .where('lineupIds', 'array-contains', call.uid)
    .where('status', 'in', ['draft', 'published'])
    .where('endAt', '>', call.now());
  if (await hasMatch(openLineups, transaction)) throw accountRefusal('roleHasLineups');
}

async function requireNoPublishedEvents(call: Call, transaction: Transaction): Promise<void> {
  const publishedEvents = call
    .collection('events')
    .where('promoterId', '==', call.uid)
    .where('status', '==', 'published');
  if (await hasMatch(publishedEvents, transaction)) throw accountRefusal('roleHasEvents');
}

/**
 * Keeps the role's records, so that adding it again restores them. Requesting a booking and
 * publishing an event read the user in their own transactions, so neither can race with this one.
 */
export const removeRole: Handler<'account', 'removeRole'> = (call, { role }) =>
  call.db.runTransaction(async (transaction) => {
    const { roles } = await requireRole(call, 'member', transaction);
    if (!roles.includes(role)) return;
    if (role === 'entertainer') await requireNoOpenGigs(call, transaction);
    else await requireNoPublishedEvents(call, transaction);

    // A gig's payout stays unsent until its dispute window closes, so this covers that window too.
    const unsentPayouts = call
      .collection('payouts')
      .where('payeeId', '==', call.uid)
      .where('source.kind', '==', PAYOUT_SOURCES[role])
      .where('state', 'in', UNSENT_STATES);
    if (await hasMatch(unsentPayouts, transaction)) throw accountRefusal('roleHasPayouts');

    const profileRef = call.collection('entertainerProfiles').doc(call.uid);
    if (role === 'entertainer' && (await find(profileRef, transaction)))
      transaction.update(profileRef, { published: false, listed: false });
    transaction.update(call.collection('users').doc(call.uid), {
      roles: roles.filter((each) => each !== role),
    });
  });
