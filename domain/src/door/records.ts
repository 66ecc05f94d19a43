import type { Counters } from '../sales/records';
import type { Ticket } from '../tickets/records';

export interface Turnout {
  /** Valid tickets, guests' included. */
  expected: number;
  admitted: number;
}

/** An event's head count. It holds no money, so door staff may read it. Its id is the event's. */
export interface Attendance {
  id: string;
  tiers: Counters<Turnout>;
  /** Check-in counts by quarter hours since 1970, which add up to whole hours in every time zone. */
  quarters?: Partial<Record<string, number>>;
}

/** All that anyone but its holder learns of a ticket: no code, no price and no address. */
export type DoorTicket = Pick<
  Ticket,
  'id' | 'holderName' | 'tierName' | 'position' | 'orderQty' | 'isGuest' | 'state' | 'checkedInAt'
>;

/** A scan that let someone in. Its id comes from the scan's key, so a repeat finds it. */
export interface Admission {
  id: string;
  ticketId: string;
  scannerId: string;
  admittedAt: Date;
}

/** What makes a person door staff at one event. See `doorShiftId`. */
export interface DoorShift {
  id: string;
  eventId: string;
  promoterId: string;
  userId: string;
  name: string;
  createdAt: Date;
}

/** Its id is the secret in its link, which works once. */
export interface DoorInvite {
  id: string;
  eventId: string;
  promoterId: string;
  /** The promoter's own note of who it is for. */
  label: string;
  createdAt: Date;
}

export interface DoorCollections {
  attendance: Attendance;
  admissions: Admission;
  doorShifts: DoorShift;
  doorInvites: DoorInvite;
}
