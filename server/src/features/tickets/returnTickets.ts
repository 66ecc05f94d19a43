import { commonRefusal, eventCopyOf, returnRefusal, type Ticket } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { load } from '../../core/read';
import { refundTickets } from './refundTickets';

export const returnTickets: Handler<'tickets', 'returnTickets'> = async (call, { ticketIds }) => {
  const tickets = await Promise.all(
    ticketIds.map((id) => load(call.collection('tickets').doc(id))),
  );
  const eventId = tickets[0]?.eventId ?? '';
  // The event itself decides, since a ticket's copy may not have caught up with a change yet.
  const event = eventCopyOf(await load(call.collection('events').doc(eventId)));
  const check = (ticket: Ticket): void => {
    if (ticket.holderId !== call.uid || ticket.eventId !== eventId) throw commonRefusal('notFound');
    const refusal = returnRefusal({ ...ticket, event }, call.now());
    if (refusal) throw refusal;
  };
  tickets.forEach(check);
  for (const orderId of new Set(tickets.map((ticket) => ticket.orderId))) {
    const ids = tickets.filter((ticket) => ticket.orderId === orderId).map(({ id }) => id);
    await refundTickets(call, { orderId, ticketIds: ids, cause: 'eventChanged', check });
  }
};
