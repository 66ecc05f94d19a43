import type { SearchPlacement } from '@footlight/domain';
import { FieldValue, GrpcStatus, type DocumentSnapshot } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { find } from '../../core/read';
import { packRow } from './rows';
import { cellOf, chooseShelf } from './shelves';

type Listing = { cell: string; row: string } | null;

const MAX_ROUNDS = 20;
const LOST_A_RACE = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
];

async function listingOf(context: Context, id: string): Promise<Listing> {
  const [profile, schedule] = await Promise.all([
    find(context.collection('entertainerProfiles').doc(id)),
    find(context.collection('schedules').doc(id)),
  ]);
  if (!profile?.listed) return null;
  return { cell: cellOf(profile.position), row: packRow(profile, schedule?.rules ?? []) };
}

/** One atomic write, which fails if the placement has changed since it was read. */
async function reshelve(
  context: Context,
  placement: DocumentSnapshot<SearchPlacement>,
  listing: Listing,
): Promise<void> {
  const { id, ref, updateTime: lastUpdateTime } = placement;
  const shelves = context.collection('searchShelves');
  const from = placement.data()?.shelfId;
  const to = listing && (await chooseShelf(context, listing.cell, from));
  const batch = context.db.batch();
  if (from && from !== to) {
    batch.set(
      shelves.doc(from),
      { count: FieldValue.increment(-1), rows: { [id]: FieldValue.delete() } },
      { merge: true },
    );
  }
  if (listing && to) {
    const { cell, row } = listing;
    const count = FieldValue.increment(from === to ? 0 : 1);
    batch.set(shelves.doc(to), { cell, count, rows: { [id]: row } }, { merge: true });
    if (from) batch.update(ref, { shelfId: to, row }, { lastUpdateTime });
    else batch.create(ref, { id, shelfId: to, row });
  } else {
    batch.delete(ref, { lastUpdateTime });
  }
  await batch.commit();
}

/**
 * Writes until a fresh read finds nothing to change, so the last writer always leaves the truth.
 * A transaction would lock the profile and the schedule against bookings.
 */
async function bringInStep(
  context: Context,
  id: string,
  readListing: () => Promise<Listing>,
): Promise<void> {
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const [placement, listing] = await Promise.all([
      context.collection('searchPlacements').doc(id).get(),
      readListing(),
    ]);
    if (placement.data()?.row === listing?.row) return;
    await reshelve(context, placement, listing).catch((error: { code: GrpcStatus }) => {
      if (!LOST_A_RACE.includes(error.code)) throw error;
    });
  }
  throw new Error('The search index kept changing');
}

export function indexAct(context: Context, id: string): Promise<void> {
  return bringInStep(context, id, () => listingOf(context, id));
}

export function unindexAct(context: Context, id: string): Promise<void> {
  return bringInStep(context, id, async () => null);
}
