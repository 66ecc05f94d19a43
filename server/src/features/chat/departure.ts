import { maskNames, type Conversation } from '@footlight/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { deleteAll } from '../../core/deleteAll';
import type { Departure } from '../../core/departure';
import { find, list, pagesOf } from '../../core/read';
import { getConversationPath, summarizeMessage } from './conversations';

async function deleteConversation(context: Context, conversationId: string): Promise<void> {
  const messages = context.collection('conversations/*/messages', conversationId);
  for await (const page of pagesOf(messages.where('imageKey', '>', ''))) {
    await Promise.all(
      page.map(({ imageKey }) => imageKey && context.port('media').delete(imageKey)),
    );
  }
  await deleteAll(messages);
  await context.collection('conversations').doc(conversationId).delete();
}

/** Deletes the messages of `uid`. The other participant keeps theirs, with `names` masked. */
async function removeParticipant(
  context: Context,
  conversationId: string,
  uid: string,
  names: string[],
): Promise<void> {
  const messages = context.collection('conversations/*/messages', conversationId);
  await deleteAll(messages.where('authorId', '==', uid));
  for await (const page of pagesOf(messages)) {
    for (const { id, body } of page) {
      const maskedBody = maskNames(body, names);
      if (maskedBody !== body) await messages.doc(id).update({ body: maskedBody });
    }
  }

  const [lastMessage] = await list(messages.orderBy('sentAt', 'desc').limit(1));
  if (!lastMessage) return deleteConversation(context, conversationId);
  // Last, so that a rerun after an interruption still finds the conversation by `participantIds`.
  await context.db.doc(`conversations/${conversationId}`).update({
    ...summarizeMessage(lastMessage),
    participantIds: FieldValue.arrayRemove(uid),
    listedFor: FieldValue.arrayRemove(uid),
    [`people.${uid}`]: FieldValue.delete(),
    unread: {},
    unreadBy: [],
  });
}

async function leaveConversation(
  context: Context,
  conversation: Conversation,
  uid: string,
): Promise<void> {
  if (conversation.kind === 'support') return deleteConversation(context, conversation.id);
  const user = await find(context.collection('users').doc(uid));
  const names = [user?.displayName, conversation.people[uid]?.name].filter(
    (name) => name !== undefined,
  );
  await deleteAll(
    context.collection('notifications').where('path', '==', getConversationPath(conversation)),
  );
  await removeParticipant(context, conversation.id, uid, names);
}

async function removeFromBlockLists(context: Context, uid: string): Promise<void> {
  const users = context.collection('users');
  for await (const page of pagesOf(users.where('blockedUserIds', 'array-contains', uid))) {
    await Promise.all(
      page.map(({ id }) => users.doc(id).update({ blockedUserIds: FieldValue.arrayRemove(uid) })),
    );
  }
}

export const departure: Departure = {
  async erase(context, uid) {
    const conversations = context
      .collection('conversations')
      .where('participantIds', 'array-contains', uid);
    for await (const page of pagesOf(conversations)) {
      await Promise.all(page.map((conversation) => leaveConversation(context, conversation, uid)));
    }
    await removeFromBlockLists(context, uid);
  },
};
