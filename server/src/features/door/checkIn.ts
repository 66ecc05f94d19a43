import {
  admissionChange,
  doorTicketOf,
  judgeTicket,
  type Admission,
  type LiveEvent,
  type ScanResult,
  type Ticket,
  type TicketMark,
} from '@footlight/domain';
import type { Context } from '../../core/context';
import { fixedId } from '../../core/ids';
import { takingTurns } from '../../core/turns';
import { Tally } from '../sales/Tally';

interface Arrival {
  event: LiveEvent;
  ticketId: string;
  mark: TicketMark | null;
  scannerId: string;
  key: string;
}

export const NOT_A_TICKET: ScanResult = { outcome: 'notATicket', ticket: null };

function checkInTogether(context: Context, arrivals: Arrival[]): Promise<ScanResult[]> {
  const entries = arrivals.map((arrival) => ({
    ...arrival,
    ticketRef: context.collection('tickets').doc(arrival.ticketId),
    admissionRef: context
      .collection('admissions')
      .doc(fixedId(arrival.scannerId, arrival.key, arrival.ticketId)),
  }));
  return context.db.runTransaction(async (transaction) => {
    const stored = await transaction.getAll<unknown, object>(
      ...entries.flatMap(({ ticketRef, admissionRef }) => [ticketRef, admissionRef]),
    );
    const now = context.now();
    const tally = new Tally();
    const results = entries.map((entry, index): ScanResult => {
      const { event, mark, ticketId, scannerId, ticketRef, admissionRef } = entry;
      const ticket = stored[2 * index]?.data() as Ticket | undefined;
      const repeated = stored[2 * index + 1]?.data() as Admission | undefined;
      if (!ticket) return NOT_A_TICKET;
      const outcome = repeated ? 'admitted' : judgeTicket(ticket, event, mark);
      if (outcome === 'otherEvent' || outcome === 'passedOn') return { outcome, ticket: null };
      if (outcome !== 'admitted') return { outcome, ticket: doorTicketOf(ticket) };
      if (!repeated) {
        transaction.update(ticketRef, { checkedInAt: now });
        transaction.set(admissionRef, {
          id: admissionRef.id,
          ticketId,
          scannerId,
          admittedAt: now,
        });
        tally.add(
          context.collection('attendance').doc(event.id),
          admissionChange(ticket.tierId, now, 1),
        );
      }
      return {
        outcome,
        ticket: doorTicketOf({ ...ticket, checkedInAt: repeated?.admittedAt ?? now }),
      };
    });
    tally.write(transaction);
    return results;
  });
}

/** Scans that arrive together share a transaction, and so one write to the event's head count. */
export const checkIn = takingTurns<Arrival, ScanResult>({
  size: 50,
  groupOf: ({ event }) => event.id,
  keyOf: ({ ticketId }) => ticketId,
  run: checkInTogether,
});
