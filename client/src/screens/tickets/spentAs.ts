import type { Ticket } from '@footlight/domain';

export const SPENT_LOOKS = {
  cancelled: { icon: 'calendar-remove', tone: 'accent-ink' },
  refunded: { icon: 'cash-refund', tone: 'muted' },
  attended: { icon: 'check-circle', tone: 'good' },
  over: { icon: 'clock-outline', tone: 'muted' },
} as const;

/** What a ticket shows in place of its code; null while it opens a door. */
export function spentAs(ticket: Ticket, now: Date): keyof typeof SPENT_LOOKS | null {
  if (ticket.state !== 'valid') return ticket.state;
  if (now < ticket.event.endAt) return null;
  return ticket.checkedInAt ? 'attended' : 'over';
}
