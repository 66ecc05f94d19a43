import { DOOR_LIMITS, doorRefusal, hasDoorWork } from '@footlight/domain';
import { randomBytes } from 'node:crypto';
import type { Handler } from '../../core/feature';
import { find } from '../../core/read';
import { loadOwnEvent } from '../events/ownEvent';

/** By a link and not by email, so that nobody learns from it who has an account. */
export const inviteStaff: Handler<'door', 'invite'> = async (call, { eventId, label }) => {
  if (!hasDoorWork(await loadOwnEvent(call, eventId), call.now())) throw doorRefusal('notOpen');
  const token = randomBytes(16).toString('hex');
  await call.db.runTransaction(async (transaction) => {
    const count = async (name: 'doorShifts' | 'doorInvites'): Promise<number> =>
      (
        await transaction.get(
          call.collection(name).where('eventId', '==', eventId).limit(DOOR_LIMITS.staff),
        )
      ).size;
    if ((await count('doorShifts')) + (await count('doorInvites')) >= DOOR_LIMITS.staff) {
      throw doorRefusal('tooManyStaff', { limit: DOOR_LIMITS.staff });
    }
    transaction.set(call.collection('doorInvites').doc(token), {
      id: token,
      eventId,
      promoterId: call.uid,
      label,
      createdAt: call.now(),
    });
  });
  return { token };
};

export const withdrawInvite: Handler<'door', 'withdrawInvite'> = async (
  call,
  { eventId, token },
) => {
  await loadOwnEvent(call, eventId);
  const ref = call.collection('doorInvites').doc(token);
  if ((await find(ref))?.eventId === eventId) await ref.delete();
};
