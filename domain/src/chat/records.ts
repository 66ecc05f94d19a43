export const MAX_MESSAGE_LENGTH = 2000;
export const MAX_BLOCKED = 500;

export interface Participant {
  name: string;
  pictureKey: string | null;
  /** Whether they had a listed act profile when the conversation was last written. */
  isAct: boolean;
}

export interface ChatPartner extends Participant {
  id: string;
}

export const UNANSWERED_SUPPORT_STATES = ['waiting', 'taken'] as const;

/** Between two people, or between one person and support. */
export interface Conversation {
  id: string;
  kind: 'direct' | 'support';
  /** A deleted account is removed from here and from `people`. */
  participantIds: string[];
  people: Record<string, Participant>;
  /** Whose inbox lists it: nobody's before the first message, and not a blocker's. */
  listedFor: string[];
  /** The pair's newest booking, or the one that it was last opened from. */
  bookingId: string | null;
  lastAuthorId: string | null;
  lastBody: string;
  lastMessageAt: Date;
  unread: Record<string, number>;
  /** Those with unread messages, for the tab's badge. */
  unreadBy: string[];
  supportState: 'waiting' | 'taken' | 'answered' | 'closed' | null;
  agentId: string | null;
  agentName: string | null;
  /** The person's oldest message that support hasn't answered. */
  waitingSince: Date | null;
}

export interface SupportLink {
  kind: 'booking' | 'order';
  id: string;
  title: string;
  /** Whether it was paid for when the message was sent. */
  isPaid: boolean;
}

export interface Message {
  id: string;
  /** Made on the sender's device. */
  key: string;
  conversationId: string;
  authorId: string;
  body: string;
  imageKey: string | null;
  wasMasked: boolean;
  wasRemoved: boolean;
  link: SupportLink | null;
  sentAt: Date;
}

export function supportConversationId(uid: string): string {
  return `support_${uid}`;
}

/** The participant other than `uid`. Null in a support chat, and once that account is deleted. */
export function getChatPartner({ people }: Conversation, uid: string): ChatPartner | null {
  const [id, participant] = Object.entries(people).find(([each]) => each !== uid) ?? [];
  return id && participant ? { ...participant, id } : null;
}

/** The only participant of a support chat. Agents are not participants. */
export function getSupportRequester({ id: conversationId, people }: Conversation): ChatPartner {
  const [id, participant] = Object.entries(people)[0] ?? [];
  if (!id || !participant) throw new Error(`Conversation ${conversationId} has no participant`);
  return { ...participant, id };
}

export interface ChatCollections {
  conversations: Conversation;
  'conversations/*/messages': Message;
}
