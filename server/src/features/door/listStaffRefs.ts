import { DOOR_LIMITS } from '@footlight/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';

/** An event's door shifts and open invitations, which share `DOOR_LIMITS.staff`. */
export async function listStaffRefs(
  context: Context,
  transaction: Transaction,
  eventId: string,
): Promise<DocumentReference<unknown>[]> {
  const snapshots = await Promise.all(
    (['doorShifts', 'doorInvites'] as const).map((name) =>
      transaction.get(
        context.collection(name).where('eventId', '==', eventId).limit(DOOR_LIMITS.staff),
      ),
    ),
  );
  return snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref));
}
