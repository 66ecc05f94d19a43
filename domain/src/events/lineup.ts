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
  const inRunningOrder = [...bookings].sort((a, b) => +a.startAt - +b.startAt);
  const oldestFirst = [...invitations].sort((a, b) => +a.createdAt - +b.createdAt);
  const lineup = new Map<string, LineupAct['joinedBy']>();
  for (const booking of inRunningOrder) {
    const isPaid = LINEUP_BOOKING_STATES.includes(booking.state);
    if (isPaid && booking.customerId === event.promoterId && overlaps(booking, event))
      lineup.set(booking.entertainerId, 'booking');
  }
  for (const { entertainerId, state } of oldestFirst) {
    if (state === 'accepted' && !lineup.has(entertainerId)) lineup.set(entertainerId, 'invitation');
  }
  return lineup;
}
