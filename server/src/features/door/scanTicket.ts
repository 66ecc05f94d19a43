import { readTicketMark, type Ticket, type TicketMark } from '@footlight/domain';
import type { Context } from '../../core/context';
import type { Handler } from '../../core/feature';
import { list } from '../../core/read';
import { checkIn, NOT_A_TICKET } from './checkIn';
import { requireDoor } from './doorAccess';

async function findMarked(
  context: Context,
  eventId: string,
  { field, value }: TicketMark,
): Promise<Ticket | undefined> {
  const all = context.collection('tickets');
  // A reference is short enough to repeat between events, so it means something only at its own.
  const tickets = (field === 'reference' ? all.where('eventId', '==', eventId) : all).limit(1);
  const [current] = await list(tickets.where(field, '==', value));
  return current ?? (await list(tickets.where('formerCodes', 'array-contains', value)))[0];
}

export const scanTicket: Handler<'door', 'scan'> = async (call, { eventId, code, key }) => {
  const event = await requireDoor(call, eventId);
  const mark = readTicketMark(code);
  const ticket = mark && (await findMarked(call, eventId, mark));
  if (!ticket) return NOT_A_TICKET;
  return checkIn(call, { event, ticketId: ticket.id, mark, scannerId: call.uid, key });
};
