import {
  chatRefusal,
  commonRefusal,
  type Booking,
  type Conversation,
  type Message,
  type Participant,
} from '@footlight/domain';
import type { Query, Transaction } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import type { Call } from '../../core/feature';
import { fixedId } from '../../core/ids';
import { find } from '../../core/read';

const PREVIEW_LENGTH = 120;

/** Two people share one conversation, whoever starts it. */
export function pairConversationId(pair: string[]): string {
  return fixedId('conversation', ...[...pair].sort());
}

export function emptyConversation(
  id: string,
  kind: Conversation['kind'],
  participantIds: string[],
  now: Date,
): Conversation {
  return {
    id,
    kind,
    participantIds,
    people: {},
    listedFor: [],
    bookingId: null,
    lastAuthorId: null,
    lastBody: '',
    lastMessageAt: now,
    unread: {},
    unreadBy: [],
    supportState: null,
    agentId: null,
    agentName: null,
    waitingSince: null,
  };
}

/** The `path` of the conversation's notifications. */
export function getConversationPath({ id, kind }: Conversation): string {
  return kind === 'support' ? '/support' : `/chats/${id}`;
}

/** The fields that a conversation copies from its last message. */
export function summarizeMessage({
  authorId,
  body,
  wasRemoved,
  sentAt,
}: Message): Pick<Conversation, 'lastAuthorId' | 'lastBody' | 'lastMessageAt'> {
  return {
    lastAuthorId: authorId,
    lastBody: wasRemoved ? '…' : [...body].slice(0, PREVIEW_LENGTH).join(''),
    lastMessageAt: sentAt,
  };
}

export async function requireOwnConversation(
  call: Call,
  id: string,
  transaction?: Transaction,
): Promise<Conversation> {
  const conversation = await find(call.collection('conversations').doc(id), transaction);
  if (!conversation?.participantIds.includes(call.uid)) throw commonRefusal('notFound');
  return conversation;
}

export function bookingsBetween(context: Context, pair: string[]): Query<Booking> {
  return context
    .collection('bookings')
    .where('customerId', 'in', pair)
    .where('entertainerId', 'in', pair);
}

/** Null for an account that is deleted or being deleted. An entertainer goes by their stage name. */
export async function findParticipant(context: Context, uid: string): Promise<Participant | null> {
  const [user, act] = await Promise.all([
    find(context.collection('users').doc(uid)),
    find(context.collection('entertainerProfiles').doc(uid)),
  ]);
  if (!user?.roles.includes('member')) return null;
  if (user.roles.includes('entertainer') && (act?.published || act?.verifiedAt))
    return { name: act.stageName, pictureKey: act.thumbKey, isAct: act.listed };
  return { name: user.displayName, pictureKey: user.avatarKey, isAct: false };
}

export async function loadParticipants(
  context: Context,
  uids: string[],
): Promise<Conversation['people']> {
  const entries = uids.map(async (uid) => {
    const participant = await findParticipant(context, uid);
    if (!participant) throw chatRefusal('notDelivered');
    return [uid, participant] as const;
  });
  return Object.fromEntries(await Promise.all(entries));
}
