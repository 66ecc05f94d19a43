import { commonRefusal, transferRefusal } from '@footlight/domain';
import type { Handler } from '../../core/feature';
import { requireRole } from '../../core/guards';
import { notify } from '../../core/notify';
import { find, load } from '../../core/read';
import { newHolder } from './newHolder';

export const viewOffer: Handler<'tickets', 'viewOffer'> = async (call, { ticketId, token }) => {
  const ticket = await find(call.collection('tickets').doc(ticketId));
  if (!ticket) return null;
  const { eventId, event, tierName, holderName } = ticket;
  const isYours = ticket.holderId === call.uid;
  const isOpen = ticket.claimToken === token && !transferRefusal(ticket, call.now());
  return isYours || isOpen ? { eventId, event, tierName, holderName, isYours } : null;
};

export const claimTicket: Handler<'tickets', 'claimTicket'> = async (call, { ticketId, token }) => {
  const friend = await requireRole(call, 'member');
  const ref = call.collection('tickets').doc(ticketId);
  return call.db.runTransaction(async (transaction) => {
    const ticket = await load(ref, transaction);
    const { eventId } = ticket;
    if (ticket.holderId === friend.id) return { eventId };
    if (ticket.claimToken !== token) throw commonRefusal('notFound');
    const refusal = transferRefusal(ticket, call.now());
    if (refusal) throw refusal;
    transaction.update(ref, {
      ...newHolder(friend.id, friend.displayName),
      formerCodes: [...ticket.formerCodes, ticket.code, ticket.reference],
    });
    notify(call, transaction, {
      userId: ticket.holderId,
      kind: 'ticketClaimed',
      path: '/tickets',
      details: { title: ticket.event.title },
    });
    return { eventId };
  });
};
