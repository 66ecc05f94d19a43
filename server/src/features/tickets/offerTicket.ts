import { commonRefusal, transferRefusal, type Ticket } from '@footlight/domain';
import type { Transaction } from 'firebase-admin/firestore';
import type { Call, Handler } from '../../core/feature';
import { load } from '../../core/read';
import { newSecret } from './newHolder';

async function loadOwnTicket(call: Call, transaction: Transaction, id: string): Promise<Ticket> {
  const ticket = await load(call.collection('tickets').doc(id), transaction);
  if (ticket.holderId !== call.uid) throw commonRefusal('notFound');
  return ticket;
}

/** The ticket stays the holder's, and keeps working, until someone claims it. */
export const offerTicket: Handler<'tickets', 'offerTicket'> = (call, { ticketId }) =>
  call.db.runTransaction(async (transaction) => {
    const ticket = await loadOwnTicket(call, transaction, ticketId);
    const refusal = transferRefusal(ticket, call.now());
    if (refusal) throw refusal;
    const token = ticket.claimToken ?? newSecret();
    transaction.update(call.collection('tickets').doc(ticketId), { claimToken: token });
    return { token };
  });

export const withdrawOffer: Handler<'tickets', 'withdrawOffer'> = (call, { ticketId }) =>
  call.db.runTransaction(async (transaction) => {
    await loadOwnTicket(call, transaction, ticketId);
    transaction.update(call.collection('tickets').doc(ticketId), { claimToken: null });
  });
