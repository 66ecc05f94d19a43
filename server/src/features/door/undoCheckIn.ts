import { admissionChange, commonRefusal } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { load } from '../../core/read';
import { Tally } from '../sales/Tally';
import { requireDoor } from './doorAccess';

export const undoCheckIn: Handler<'door', 'undo'> = async (
  call,
  { eventId, ticketId, checkedInAt },
) => {
  await requireDoor(call, eventId);
  const ref = call.collection('tickets').doc(ticketId);
  await call.db.runTransaction(async (transaction) => {
    const ticket = await load(ref, transaction);
    if (ticket.eventId !== eventId) throw commonRefusal('notFound');
    // The time names the check-in, so a repeated undo leaves a later one alone.
    if (ticket.state !== 'valid' || ticket.checkedInAt?.getTime() !== checkedInAt.getTime()) return;
    transaction.update(ref, { checkedInAt: null });
    new Tally()
      .add(
        call.collection('attendance').doc(eventId),
        admissionChange(ticket.tierId, checkedInAt, -1),
      )
      .write(transaction);
  });
};
