import {
  checkDraft,
  commonRefusal,
  parseMediaKey,
  type Conversation,
  type DraftMessage,
  type Message,
  type SupportLink,
} from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Call } from '../../core/feature';
import { requireOwnFile } from '../../core/guards';
import { fixedId } from '../../core/ids';
import { notify, type Notice } from '../../core/notify';
import { find } from '../../core/read';
import { summarizeMessage } from './conversations';

interface Posting {
  conversation: Conversation;
  /** What is stored, if not what was typed. */
  body?: string;
  link?: SupportLink | null;
  /** The recipient, and what they are told of their first unread message. */
  notice?: Notice;
}

/** Stores a message once for each key. `decide` may read and refuse, but not write. */
export async function postMessage(
  call: Call,
  conversationId: string,
  draft: DraftMessage,
  decide: (transaction: Transaction) => Promise<Posting>,
): Promise<void> {
  checkDraft(draft);
  if (draft.imageKey) {
    if (parseMediaKey(draft.imageKey)?.conversationId !== conversationId)
      throw commonRefusal('notAllowed');
    await requireOwnFile(call, draft.imageKey, 'chat');
  }
  const ref = call
    .collection('conversations/*/messages', conversationId)
    .doc(fixedId(call.uid, draft.key));

  await call.db.runTransaction(async (transaction) => {
    if (await find(ref, transaction)) return;
    const { conversation, body = draft.body, link = null, notice } = await decide(transaction);
    const unread = { ...conversation.unread };
    if (notice) {
      // A fixed id, so that a conversation has one entry in the recipient's notification list.
      const id = fixedId('unread', conversationId, notice.userId);
      if (!unread[notice.userId])
        notify(call, transaction, { ...notice, id, shouldPushAgain: true });
      unread[notice.userId] = (unread[notice.userId] ?? 0) + 1;
    }
    const message: Message = {
      id: ref.id,
      key: draft.key,
      conversationId,
      authorId: call.uid,
      body,
      imageKey: draft.imageKey ?? null,
      wasMasked: body !== draft.body,
      wasRemoved: false,
      link,
      sentAt: call.now(),
    };
    transaction.set(ref, message);
    transaction.set(call.collection('conversations').doc(conversationId), {
      ...conversation,
      ...summarizeMessage(message),
      listedFor: conversation.participantIds,
      unread,
      unreadBy: conversation.participantIds.filter((id) => unread[id]),
    });
  });
}
