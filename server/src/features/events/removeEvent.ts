import { eventsRefusal, type LiveEvent } from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import type { Handler } from '../../core/feature';
import { listStaffRefs } from '../door/listStaffRefs';
import { commitmentsOf } from './commitments';
import { callOffLineup, invitationsTo } from './invitations';
import { loadOwnEvent, tiersOf } from './ownEvent';

export async function eraseEvent(
  context: Context,
  transaction: Transaction,
  event: LiveEvent,
): Promise<void> {
  const tiers = await tiersOf(context, event.id, transaction);
  const staffRefs = await listStaffRefs(context, transaction, event.id);
  callOffLineup(context, transaction, event, await invitationsTo(context, event.id, transaction));
  for (const { id } of tiers) transaction.delete(context.collection('ticketTiers').doc(id));
  for (const ref of staffRefs) transaction.delete(ref);
  transaction.delete(context.collection('events').doc(event.id));
}

export const removeEvent: Handler<'events', 'remove'> = (call, { eventId }) =>
  call.db.runTransaction(async (transaction) => {
    const event = await loadOwnEvent(call, eventId, transaction);
    const { hasOrders, openBookings } = await commitmentsOf(call, event, transaction);
    if (hasOrders) throw eventsRefusal('hasOrders');
    if (openBookings > 0) throw eventsRefusal('hasBookings');
    await eraseEvent(call, transaction, event);
  });
