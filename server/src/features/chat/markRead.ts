import { FieldValue } from 'firebase-admin/firestore';
import type { Handler } from '../../core/feature';
import { getConversationPath, requireOwnConversation } from './conversations';

export const markRead: Handler<'chat', 'markRead'> = async (call, { conversationId }) => {
  const conversation = await requireOwnConversation(call, conversationId);
  const notices = await call
    .collection('notifications')
    .where('userId', '==', call.uid)
    .where('path', '==', getConversationPath(conversation))
    .where('readAt', '==', null)
    .limit(20)
    .get();
  const batch = call.db.batch();
  batch.update(
    call.collection('conversations').doc(conversationId),
    `unread.${call.uid}`,
    0,
    'unreadBy',
    FieldValue.arrayRemove(call.uid),
  );
  for (const { ref } of notices.docs) batch.update(ref, { readAt: call.now() });
  await batch.commit();
};
