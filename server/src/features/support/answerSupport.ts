import { commonRefusal, supportRefusal, type Conversation, type User } from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import { audit } from '../../core/audit';
import type { Call, Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { find } from '../../core/read';
import { postMessage } from '../chat/postMessage';

async function openCase(
  call: Call,
  id: string,
  transaction: Transaction,
): Promise<{ agent: User; chat: Conversation; askerId: string }> {
  const agent = await requireRole(call, 'admin', transaction);
  const chat = await find(call.collection('conversations').doc(id), transaction);
  const askerId = chat?.participantIds[0];
  if (chat?.kind !== 'support' || !askerId) throw commonRefusal('notFound');
  if (askerId === agent.id) throw supportRefusal('ownCase');
  return { agent, chat, askerId };
}

/** People see an agent's first name only. */
function heldBy({ id, displayName }: User): Pick<Conversation, 'agentId' | 'agentName'> {
  return { agentId: id, agentName: displayName.replace(/\s.*/, '') };
}

export const takeChat: Handler<'support', 'take'> = (call, { conversationId }) =>
  call.db.runTransaction(async (transaction) => {
    const { agent, chat } = await openCase(call, conversationId, transaction);
    if (chat.supportState === 'answered' || chat.supportState === 'closed')
      throw supportRefusal('alreadyHandled');
    if (chat.supportState === 'taken' && chat.agentId !== agent.id)
      throw supportRefusal('takenBy', { name: chat.agentName ?? '' });
    transaction.update(call.collection('conversations').doc(chat.id), {
      ...heldBy(agent),
      supportState: 'taken',
    });
  });

export const replyToChat: Handler<'support', 'reply'> = async (
  call,
  { conversationId, ...draft },
) => {
  await requireRole(call, 'admin');
  await postMessage(call, conversationId, draft, async (transaction) => {
    const { agent, chat, askerId } = await openCase(call, conversationId, transaction);
    return {
      conversation: { ...chat, ...heldBy(agent), supportState: 'answered', waitingSince: null },
      notice: { userId: askerId, kind: 'supportReplied', path: '/support' },
    };
  });
};

export const closeChat: Handler<'support', 'close'> = (call, { conversationId }) =>
  call.db.runTransaction(async (transaction) => {
    const { agent, chat, askerId } = await openCase(call, conversationId, transaction);
    if (chat.supportState === 'closed') return;
    transaction.update(call.collection('conversations').doc(chat.id), {
      supportState: 'closed',
      waitingSince: null,
    });
    audit(call, transaction, agent, {
      feature: 'support',
      deed: 'closedChat',
      targetId: askerId,
      note: chat.people[askerId]?.name,
    });
  });
