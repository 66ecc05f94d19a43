import {
  commonRefusal,
  type Booking,
  type Conversation,
  type Participant,
} from '@footlight/domain';
import type { Query, Transaction } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import type { Call } from '../../core/feature';
import { fixedId } from '../../core/ids';
import { find } from '../../core/read';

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

/** An act that has been on show goes by its stage name, and anyone else by their own. */
export async function participantOf(context: Context, uid: string): Promise<Participant> {
  const [user, act] = await Promise.all([
    find(context.collection('users').doc(uid)),
    find(context.collection('entertainerProfiles').doc(uid)),
  ]);
  return act?.published || act?.verifiedAt
    ? { name: act.stageName, pictureKey: act.thumbKey }
    : { name: user?.displayName ?? null, pictureKey: user?.avatarKey ?? null };
}

export async function peopleOf(context: Context, ids: string[]): Promise<Conversation['people']> {
  return Object.fromEntries(
    await Promise.all(ids.map(async (id) => [id, await participantOf(context, id)] as const)),
  );
}
