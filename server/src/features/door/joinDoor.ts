import { doorRefusal, hasDoorWork, type LiveEvent } from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Call, Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { notify } from '../../core/notify';
import { find, load } from '../../core/read';
import { doorEventOf, shiftRef } from './doorAccess';

/** Someone who already works this door may open a link again, and uses none up. */
async function followInvite(
  call: Call,
  { eventId, token }: { eventId: string; token: string },
  transaction?: Transaction,
): Promise<{ event: LiveEvent; isOnDoor: boolean }> {
  const [event, invite, shift] = await Promise.all([
    load(call.collection('events').doc(eventId)),
    find(call.collection('doorInvites').doc(token), transaction),
    find(shiftRef(call, eventId, call.uid), transaction),
  ]);
  const isOnDoor = shift !== null || event.promoterId === call.uid;
  if (!isOnDoor && invite?.eventId !== eventId) throw doorRefusal('inviteGone');
  if (!hasDoorWork(event, call.now())) throw doorRefusal('closed');
  return { event, isOnDoor };
}

export const previewInvite: Handler<'door', 'previewInvite'> = async (call, link) =>
  doorEventOf((await followInvite(call, link)).event);

export const joinDoor: Handler<'door', 'join'> = async (call, link) => {
  const { displayName: name } = await requireRole(call, 'member');
  await call.db.runTransaction(async (transaction) => {
    const { event, isOnDoor } = await followInvite(call, link, transaction);
    if (isOnDoor) return;
    const ref = shiftRef(call, event.id, call.uid);
    transaction.delete(call.collection('doorInvites').doc(link.token));
    transaction.set(ref, {
      id: ref.id,
      eventId: event.id,
      promoterId: event.promoterId,
      userId: call.uid,
      name,
      createdAt: call.now(),
    });
    notify(call, transaction, {
      userId: event.promoterId,
      kind: 'doorStaffJoined',
      path: `/promoter/events/${event.id}/staff`,
      details: { title: event.title },
    });
  });
};
