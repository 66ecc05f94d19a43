import type { CollectionReference } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { find, pagesOf } from '../../core/read';
import { replaceParticipantPicture } from '../chat/replaceParticipantPicture';

interface Replacement {
  actId: string;
  oldKey: string;
  newKey: string | null;
}

async function replaceInField<Stored extends { id: string }>(
  collection: CollectionReference<Stored>,
  field: string,
  { oldKey, newKey }: Replacement,
): Promise<void> {
  for await (const page of pagesOf(collection.where(field, '==', oldKey))) {
    const batch = collection.firestore.batch();
    for (const { id } of page) batch.update(collection.doc(id), field, newKey);
    await batch.commit();
  }
}

async function replaceInLineups(
  context: Context,
  { actId, oldKey, newKey }: Replacement,
): Promise<void> {
  const events = context.collection('events');
  for await (const page of pagesOf(events.where('lineupIds', 'array-contains', actId))) {
    const outdatedEvents = page.filter(({ lineup }) =>
      lineup.some((act) => act.thumbKey === oldKey),
    );
    for (const { id } of outdatedEvents) {
      await context.db.runTransaction(async (transaction) => {
        const event = await find(events.doc(id), transaction);
        if (!event) return;
        transaction.update(events.doc(id), {
          lineup: event.lineup.map((act) =>
            act.thumbKey === oldKey ? { ...act, thumbKey: newKey } : act,
          ),
        });
      });
    }
  }
}

/** Replaces `oldKey` with `newKey` in every record that copied the act's `thumbKey`. */
export async function replaceThumbKeyCopies(
  context: Context,
  replacement: Replacement,
): Promise<void> {
  const { actId, oldKey, newKey } = replacement;
  await Promise.all([
    replaceInField(context.collection('bookings'), 'actThumbKey', replacement),
    replaceInField(context.collection('lineupInvitations'), 'thumbKey', replacement),
    replaceParticipantPicture(context, actId, oldKey, newKey),
    replaceInLineups(context, replacement),
  ]);
}
