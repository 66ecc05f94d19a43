import type { Context } from '../../core/context';
import { find } from '../../core/read';
import { summarizeMessage } from './conversations';

/** Replaces a message with a marker that support removed it. Idempotent. */
export function removeMessage(
  context: Context,
  conversationId: string,
  messageId: string,
): Promise<void> {
  const conversationRef = context.collection('conversations').doc(conversationId);
  const messageRef = context.collection('conversations/*/messages', conversationId).doc(messageId);
  return context.db.runTransaction(async (transaction) => {
    const conversation = await find(conversationRef, transaction);
    const message = await find(messageRef, transaction);
    if (!conversation || !message) return;
    const removed = { ...message, body: '', imageKey: null, wasMasked: false, wasRemoved: true };
    transaction.set(messageRef, removed);
    if (message.sentAt >= conversation.lastMessageAt)
      transaction.update(conversationRef, summarizeMessage(removed));
  });
}
