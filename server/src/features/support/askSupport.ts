import { commonRefusal, supportConversationId, type SupportLink } from '@footlight/domain';
import type { Call, Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { find } from '../../core/read';
import { emptyConversation } from '../chat/conversations';
import { postMessage } from '../chat/postMessage';

async function linkTo(
  call: Call,
  bookingId?: string,
  orderId?: string,
): Promise<SupportLink | null> {
  if (bookingId) {
    const booking = await find(call.collection('bookings').doc(bookingId));
    if (!booking?.partyIds.includes(call.uid)) throw commonRefusal('notFound');
    return {
      kind: 'booking',
      id: bookingId,
      title: booking.serviceTitle,
      isPaid: booking.paidAt !== null,
    };
  }
  if (!orderId) return null;
  const order = await find(call.collection('orders').doc(orderId));
  if (order?.buyerId !== call.uid) throw commonRefusal('notFound');
  return { kind: 'order', id: orderId, title: order.event.title, isPaid: order.paidAt !== null };
}

export const askSupport: Handler<'support', 'ask'> = async (
  call,
  { bookingId, orderId, ...draft },
) => {
  const { displayName, avatarKey } = await requireRole(call, 'member');
  const link = await linkTo(call, bookingId, orderId);
  const id = supportConversationId(call.uid);
  await postMessage(call, id, draft, async (transaction) => {
    const chat =
      (await find(call.collection('conversations').doc(id), transaction)) ??
      emptyConversation(id, 'support', [call.uid], call.now());
    // A new question goes back to the queue, since the last agent's shift may be over.
    const queued = chat.supportState !== 'taken' && {
      supportState: 'waiting' as const,
      agentId: null,
      agentName: null,
    };
    const people = { [call.uid]: { name: displayName, pictureKey: avatarKey, isAct: false } };
    return {
      link,
      conversation: { ...chat, ...queued, people, waitingSince: chat.waitingSince ?? call.now() },
    };
  });
};
