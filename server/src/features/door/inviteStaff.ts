import { DOOR_LIMITS, doorRefusal, hasDoorWork } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { find } from '../../core/read';
import { loadOwnEvent } from '../events/ownEvent';
import { newSecret } from '../tickets/newHolder';
import { listStaffRefs } from './listStaffRefs';

/** By a link and not by email, so that nobody learns from it who has an account. */
export const inviteStaff: Handler<'door', 'invite'> = async (call, { eventId, label }) => {
  const token = newSecret();
  await call.db.runTransaction(async (transaction) => {
    const event = await loadOwnEvent(call, eventId, transaction);
    if (!hasDoorWork(event, call.now())) throw doorRefusal('notOpen');
    if ((await listStaffRefs(call, transaction, eventId)).length >= DOOR_LIMITS.staff) {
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
