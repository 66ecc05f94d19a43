import {
  commonRefusal,
  EVENT_LIMITS,
  eventsRefusal,
  isEventClosed,
  type LiveEvent,
  type TicketTier,
} from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import type { Call } from '../../core/feature';
import { list, load } from '../../core/read';

export async function loadOwnEvent(
  call: Call,
  eventId: string,
  transaction?: Transaction,
): Promise<LiveEvent> {
  const event = await load(call.collection('events').doc(eventId), transaction);
  if (event.promoterId !== call.uid) throw commonRefusal('notAllowed');
  return event;
}

export async function loadEditableEvent(
  call: Call,
  eventId: string,
  transaction: Transaction,
): Promise<LiveEvent> {
  const event = await loadOwnEvent(call, eventId, transaction);
  if (isEventClosed(event, call.now())) throw eventsRefusal('closed');
  return event;
}

export function tiersOf(
  context: Context,
  eventId: string,
  transaction?: Transaction,
): Promise<TicketTier[]> {
  const tiers = context.collection('ticketTiers').where('eventId', '==', eventId);
  return list(tiers.orderBy('order').limit(EVENT_LIMITS.tiers), transaction);
}
