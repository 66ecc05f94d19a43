import {
  LINEUP_BOOKING_STATES,
  trueLineup,
  type Booking,
  type EntertainerProfile,
  type LineupInvitation,
  type LiveEvent,
} from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import type { Change } from '../../core/feature';
import { find, pagesOf } from '../../core/read';
import { bookingsFor } from './commitments';
import { invitationsTo } from './invitations';

interface LineupSources {
  bookings: Booking[];
  invitations: LineupInvitation[];
  profiles: (EntertainerProfile | null)[];
}

export async function readLineupSources(
  context: Context,
  transaction: Transaction,
  event: LiveEvent,
): Promise<LineupSources> {
  const [bookings, invitations] = await Promise.all([
    bookingsFor(context, event, LINEUP_BOOKING_STATES, transaction),
    invitationsTo(context, event.id, transaction),
  ]);
  const actIds = new Set([...bookings, ...invitations].map(({ entertainerId }) => entertainerId));
  const profiles = await Promise.all(
    [...actIds].map((id) => find(context.collection('entertainerProfiles').doc(id), transaction)),
  );
  return { bookings, invitations, profiles };
}

export function lineupFrom(
  event: LiveEvent,
  { bookings, invitations, profiles }: LineupSources,
): Pick<LiveEvent, 'lineup' | 'lineupIds'> {
  const lineup = [...trueLineup(event, bookings, invitations)].flatMap(
    ([entertainerId, joinedBy]) => {
      const act = profiles.find((profile) => profile?.id === entertainerId);
      if (!act) return [];
      return { entertainerId, joinedBy, stageName: act.stageName, thumbKey: act.thumbKey };
    },
  );
  return { lineup, lineupIds: lineup.map(({ entertainerId }) => entertainerId) };
}

/** Works the lineup out afresh, so that it can run twice or late. */
export function refreshLineup(context: Context, eventId: string): Promise<void> {
  const ref = context.collection('events').doc(eventId);
  return context.db.runTransaction(async (transaction) => {
    const event = await find(ref, transaction);
    if (!event || event.status === 'cancelled') return;
    const sources = await readLineupSources(context, transaction, event);
    transaction.update(ref, lineupFrom(event, sources));
  });
}

export async function followBooking(
  context: Context,
  { before, after }: Change<Booking>,
): Promise<void> {
  const counts = (booking: Booking | null): boolean =>
    booking !== null && LINEUP_BOOKING_STATES.includes(booking.state);
  const eventId = (after ?? before)?.eventId;
  if (eventId && counts(before) !== counts(after)) await refreshLineup(context, eventId);
}

/** Coming events show an act's present name and photo. Past ones keep what they showed. */
export async function followAct(
  context: Context,
  { id, before, after }: Change<EntertainerProfile>,
): Promise<void> {
  if (!before || !after) return;
  if (before.stageName === after.stageName && before.thumbKey === after.thumbKey) return;
  const coming = context
    .collection('events')
    .where('lineupIds', 'array-contains', id)
    .where('status', 'in', ['draft', 'published']);
  for await (const page of pagesOf(coming.orderBy('endAt'))) {
    for (const event of page) await refreshLineup(context, event.id);
  }
}
