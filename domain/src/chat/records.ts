export const MAX_MESSAGE_LENGTH = 2000;
export const MESSAGES_PER_MINUTE = 30;
export const MAX_BLOCKED = 500;

export interface Participant {
  /** Null for a deleted account. */
  name: string | null;
  pictureKey: string | null;
}

/** Between two people, or between one person and support. */
export interface Conversation {
  id: string;
  kind: 'direct' | 'support';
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

/** How much of a limit a person has used, counted across all server instances. */
export interface Allowance {
  id: string;
  used: number;
  renewsAt: Date;
}

export function supportConversationId(uid: string): string {
  return `support_${uid}`;
}

export function otherParticipant(
  { participantIds }: Conversation,
  uid: string,
): string | undefined {
  return participantIds.find((id) => id !== uid);
}

export interface ChatCollections {
  conversations: Conversation;
  'conversations/*/messages': Message;
  sendingAllowances: Allowance;
}
