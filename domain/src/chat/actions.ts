import { z } from 'zod';
import {
  action,
  idSchema,
  mediaKeySchema,
  refusalsOf,
  requestKeySchema,
  type Actions,
} from '../core';
import { MAX_MESSAGE_LENGTH, type ChatPartner } from './records';

export const draftMessageSchema = z.object({
  key: requestKeySchema,
  // Wider than the limit, so that a long message is refused with the limit named.
  body: z
    .string()
    .trim()
    .max(10 * MAX_MESSAGE_LENGTH),
  imageKey: mediaKeySchema.optional(),
});

export type DraftMessage = z.output<typeof draftMessageSchema>;

export const chatActions = {
  open: action<{ conversationId: string }>()(
    z.object({ actId: idSchema.optional(), bookingId: idSchema.optional() }),
  ),
  send: action()(draftMessageSchema.extend({ conversationId: idSchema }), 60),
  markRead: action()(z.object({ conversationId: idSchema })),
  setBlocked: action()(z.object({ userId: idSchema, isBlocked: z.boolean() })),
  blockedPeople: action<ChatPartner[]>()(z.object({})),
} satisfies Actions;

export const chatRefusal = refusalsOf('chat', [
  'emptyMessage',
  'longMessage',
  'blockedByYou',
  'notDelivered',
  'yourself',
  'tooManyBlocked',
]);

export function checkDraft({ body, imageKey }: Omit<DraftMessage, 'key'>): void {
  if (!body && !imageKey) throw chatRefusal('emptyMessage');
  if (body.length > MAX_MESSAGE_LENGTH)
    throw chatRefusal('longMessage', { max: MAX_MESSAGE_LENGTH });
}
