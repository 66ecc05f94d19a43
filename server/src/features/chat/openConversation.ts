import { chatRefusal, commonRefusal } from '@footlight/domain';
import type { Call, Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { find } from '../../core/read';
import { emptyConversation, pairConversationId, loadParticipants } from './conversations';

async function pairFor(call: Call, actId?: string, bookingId?: string): Promise<string[]> {
  if (bookingId) {
    const booking = await find(call.collection('bookings').doc(bookingId));
    if (!booking?.partyIds.includes(call.uid)) throw commonRefusal('notFound');
    return [booking.customerId, booking.entertainerId];
  }
  if (!actId) throw commonRefusal('malformed', { field: 'actId' });
  if (actId === call.uid) throw chatRefusal('yourself');
  if (!(await find(call.collection('entertainerProfiles').doc(actId)))?.listed)
    throw commonRefusal('notFound');
  return [call.uid, actId];
}

export const openConversation: Handler<'chat', 'open'> = async (call, { actId, bookingId }) => {
  await requireRole(call, 'member');
  const pair = await pairFor(call, actId, bookingId);
  const people = await loadParticipants(call, pair);
  const ref = call.collection('conversations').doc(pairConversationId(pair));
  await call.db.runTransaction(async (transaction) => {
    const conversation =
      (await find(ref, transaction)) ?? emptyConversation(ref.id, 'direct', pair, call.now());
    transaction.set(ref, {
      ...conversation,
      people,
      bookingId: bookingId ?? conversation.bookingId,
    });
  });
  return { conversationId: ref.id };
};
