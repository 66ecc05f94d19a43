import { chatRefusal, commonRefusal, MAX_BLOCKED } from '@footlight/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { find } from '../../core/read';
import { findParticipant, pairConversationId } from './conversations';

export const setBlocked: Handler<'chat', 'setBlocked'> = (call, { userId, isBlocked }) =>
  call.db.runTransaction(async (transaction) => {
    const { blockedUserIds } = await requireRole(call, 'member', transaction);
    const ref = call.collection('conversations').doc(pairConversationId([call.uid, userId]));
    const conversation = await find(ref, transaction);
    const others = blockedUserIds.filter((id) => id !== userId);
    // The list of blocked people shows names, so a stranger's id must not get onto it.
    if (isBlocked && !conversation?.participantIds.includes(userId))
      throw commonRefusal('notFound');
    if (isBlocked && others.length >= MAX_BLOCKED)
      throw chatRefusal('tooManyBlocked', { max: MAX_BLOCKED });

    transaction.update(call.collection('users').doc(call.uid), {
      blockedUserIds: isBlocked ? [...others, userId] : others,
    });
    if (!conversation?.lastAuthorId) return;
    const isUnread = !isBlocked && Boolean(conversation.unread[call.uid]);
    transaction.update(ref, {
      listedFor: isBlocked ? FieldValue.arrayRemove(call.uid) : FieldValue.arrayUnion(call.uid),
      unreadBy: isUnread ? FieldValue.arrayUnion(call.uid) : FieldValue.arrayRemove(call.uid),
    });
  });

export const blockedPeople: Handler<'chat', 'blockedPeople'> = async (call) => {
  const { blockedUserIds } = await requireRole(call, 'member');
  const people = await Promise.all(
    blockedUserIds.map(async (id) => {
      const participant = await findParticipant(call, id);
      return participant && { ...participant, id };
    }),
  );
  return people.filter((person) => person !== null);
};
