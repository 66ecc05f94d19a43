import { chatRefusal, getChatPartner, maskContacts } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { find, list } from '../../core/read';
import {
  bookingsBetween,
  getConversationPath,
  loadParticipants,
  requireOwnConversation,
} from './conversations';
import { postMessage } from './postMessage';

export const sendMessage: Handler<'chat', 'send'> = async (call, { conversationId, ...draft }) => {
  const opened = await requireOwnConversation(call, conversationId);
  const recipientId = getChatPartner(opened, call.uid)?.id;
  if (!recipientId) throw chatRefusal('notDelivered');
  const bookings = bookingsBetween(call, opened.participantIds);
  const [people, [paid], [newest]] = await Promise.all([
    loadParticipants(call, opened.participantIds),
    list(bookings.where('state', 'in', ['paid', 'completed', 'disputed']).limit(1)),
    list(bookings.orderBy('createdAt', 'desc').limit(1)),
  ]);

  await postMessage(call, conversationId, draft, async (transaction) => {
    const conversation = await requireOwnConversation(call, conversationId, transaction);
    const sender = await requireRole(call, 'member', transaction);
    const recipient = await find(call.collection('users').doc(recipientId), transaction);
    if (sender.blockedUserIds.includes(recipientId)) throw chatRefusal('blockedByYou');
    // An account that is being deleted has no roles.
    if (!recipient?.roles.includes('member') || recipient.blockedUserIds.includes(call.uid))
      throw chatRefusal('notDelivered');
    const isNewBooking =
      newest && (!conversation.bookingId || newest.createdAt > conversation.lastMessageAt);
    return {
      conversation: {
        ...conversation,
        people,
        bookingId: isNewBooking ? newest.id : conversation.bookingId,
      },
      body: paid ? draft.body : maskContacts(draft.body, sender.city?.country ?? ''),
      notice: {
        userId: recipientId,
        kind: 'newMessage',
        path: getConversationPath(conversation),
        details: { name: people[call.uid]?.name ?? sender.displayName },
      },
    };
  });
};
