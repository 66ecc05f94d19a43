import { z } from 'zod';
import type { User } from '../account/records';
import type { Booking } from '../bookings/records';
import { draftMessageSchema } from '../chat/actions';
import type { Conversation, Message } from '../chat/records';
import { action, idSchema, refusalsOf, type Actions } from '../core';
import type { Order } from '../tickets/records';
import { MAX_REPORT_NOTE, REPORT_REASONS, REPORT_TARGETS } from './records';

export interface Evidence {
  people: Conversation['people'];
  /** Oldest first. */
  messages: Message[];
}

export const MAX_LOOK_UP_LENGTH = 320;
/** Of bookings, and of orders. */
export const MAX_LOOK_UP_RESULTS = 20;

export type AccountSummary = Pick<
  User,
  'id' | 'displayName' | 'email' | 'avatarKey' | 'roles' | 'verification' | 'createdAt'
>;

export interface Findings {
  user: AccountSummary | null;
  bookings: Booking[];
  orders: Order[];
}

const conversation = z.object({ conversationId: idSchema });

export const supportActions = {
  ask: action()(
    draftMessageSchema.extend({ bookingId: idSchema.optional(), orderId: idSchema.optional() }),
    60,
  ),
  take: action()(conversation),
  reply: action()(draftMessageSchema.extend(conversation.shape)),
  close: action()(conversation),
  report: action()(
    z.object({
      targetType: z.enum(REPORT_TARGETS),
      targetId: idSchema,
      conversationId: idSchema.optional(),
      reason: z.enum(REPORT_REASONS),
      note: z.string().trim().max(MAX_REPORT_NOTE),
    }),
  ),
  decideReport: action()(z.object({ reportId: idSchema, outcome: z.enum(['kept', 'removed']) })),
  readEvidence: action<Evidence>()(
    z.object({ reportId: idSchema.optional(), bookingId: idSchema.optional() }),
  ),
  lookUp: action<Findings>()(z.object({ text: z.string().trim().min(1).max(MAX_LOOK_UP_LENGTH) })),
} satisfies Actions;

export const supportRefusal = refusalsOf('support', [
  'ownCase',
  'takenBy',
  'alreadyHandled',
  'alreadyKept',
  'alreadyRemoved',
  'ownContent',
]);
