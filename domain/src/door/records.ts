import type { Counters } from '../sales/records';

export interface Turnout {
  /** Valid tickets, guests' included. */
  expected: number;
  admitted: number;
}

/** An event's head count. It holds no money, so door staff may read it. Its id is the event's. */
export interface Attendance {
  id: string;
  tiers: Counters<Turnout>;
  /** By quarter hours since 1970, which add up to whole hours in every time zone. */
  quarters?: Counters<Pick<Turnout, 'admitted'>>;
}

export interface DoorCollections {
  attendance: Attendance;
}
