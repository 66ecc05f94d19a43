import type { Booking, BookingState } from '../bookings/records';
import { overlaps } from '../core';
import type { LineupAct, LineupInvitation, LiveEvent } from './records';

export const LINEUP_BOOKING_STATES: BookingState[] = ['paid', 'completed', 'disputed'];

/** The acts that are really playing: paid by this promoter for that night, or invited and agreed. */
export function trueLineup(
  event: Pick<LiveEvent, 'promoterId' | 'startAt' | 'endAt'>,
  bookings: Booking[],
  invitations: LineupInvitation[],
): Map<string, LineupAct['joinedBy']> {
  const oldestFirst = <Item extends { createdAt: Date }>(items: Item[]): Item[] =>
    [...items].sort((a, b) => a.createdAt.getTime() - b.createdAt.getTime());
  const lineup = new Map<string, LineupAct['joinedBy']>();
  for (const booking of oldestFirst(bookings)) {
    const isPaid = LINEUP_BOOKING_STATES.includes(booking.state);
    if (isPaid && booking.customerId === event.promoterId && overlaps(booking, event))
      lineup.set(booking.entertainerId, 'booking');
  }
  for (const { entertainerId, state } of oldestFirst(invitations)) {
    if (state === 'accepted' && !lineup.has(entertainerId)) lineup.set(entertainerId, 'invitation');
  }
  return lineup;
}
