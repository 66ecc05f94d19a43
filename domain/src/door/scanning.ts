import { after, HOUR } from '../core';
import type { LiveEvent } from '../events/records';
import { REFERENCE_LENGTH } from '../tickets/codes';
import type { Ticket } from '../tickets/records';
import type { DoorTicket } from './records';

export type ScanOutcome =
  'admitted' | 'alreadyIn' | 'otherEvent' | 'refunded' | 'cancelled' | 'passedOn' | 'notATicket';

export interface ScanResult {
  outcome: ScanOutcome;
  /** Left out where the ticket isn't this door's to know about, or no longer the bearer's. */
  ticket: DoorTicket | null;
}

export interface TicketMark {
  field: 'code' | 'reference';
  value: string;
}

/** What a camera read or a person typed, in the stored form. Null if no ticket could carry it. */
export function readTicketMark(text: string): TicketMark | null {
  const bare = text.normalize('NFKC').replace(/[\s\u2010-\u2015-]/g, '');
  if (/^[0-9a-f]{32}$/i.test(bare)) return { field: 'code', value: bare.toLowerCase() };
  const isReference = bare.length === REFERENCE_LENGTH && /^[0-9a-z]+$/i.test(bare);
  return isReference ? { field: 'reference', value: bare.toUpperCase() } : null;
}

/** `mark` is null when the ticket was picked by its holder's name. */
export function judgeTicket(
  ticket: Pick<Ticket, 'eventId' | 'code' | 'reference' | 'state' | 'checkedInAt'>,
  event: Pick<LiveEvent, 'id' | 'status'>,
  mark: TicketMark | null,
): ScanOutcome {
  if (ticket.eventId !== event.id) return 'otherEvent';
  if (mark && ticket[mark.field] !== mark.value) return 'passedOn';
  if (event.status === 'cancelled') return 'cancelled';
  if (ticket.state !== 'valid') return ticket.state;
  return ticket.checkedInAt ? 'alreadyIn' : 'admitted';
}

export function doorTicketOf(ticket: Ticket): DoorTicket {
  const { id, holderName, tierName, position, orderQty, isGuest, state, checkedInAt } = ticket;
  return { id, holderName, tierName, position, orderQty, isGuest, state, checkedInAt };
}

/** Nights overrun, so the door outlasts the listed end. After that, staff see no more names. */
export function isDoorClosed({ endAt }: Pick<LiveEvent, 'endAt'>, now: Date): boolean {
  return now >= after(endAt, 6 * HOUR);
}

export function hasDoorWork(event: Pick<LiveEvent, 'status' | 'endAt'>, now: Date): boolean {
  return ['published', 'ended'].includes(event.status) && !isDoorClosed(event, now);
}

/** The security rules build the same id. */
export function doorShiftId(eventId: string, userId: string): string {
  return `${eventId}:${userId}`;
}
