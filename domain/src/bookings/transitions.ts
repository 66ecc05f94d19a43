import { after, commonRefusal, HOUR, Refusal } from '../core';
import { bookingsRefusal } from './actions';
import type { Booking, BookingActor, BookingSide, BookingState, BookingStep } from './records';

const REPLY_TIME = 48 * HOUR;
const PAYMENT_TIME = 24 * HOUR;
export const DISPUTE_TIME = 48 * HOUR;

export const OPEN_BOOKING_STATES: BookingState[] = ['requested', 'accepted', 'paid', 'disputed'];

export type BookingProgress = Pick<
  Booking,
  'state' | 'startAt' | 'endAt' | 'createdAt' | 'acceptedAt' | 'decision'
>;

type Reason = (typeof bookingsRefusal.reasons)[number];

export interface BookingTransition {
  step: BookingStep;
  from: BookingState[];
  to: BookingState;
  by: BookingActor[];
  /** When it happens by itself. */
  dueAt?(booking: BookingProgress): Date;
  /** Why it can't be taken at the moment. */
  barred?(booking: BookingProgress, now: Date): Reason | false;
}

function byShowTime(deadline: Date, { startAt }: BookingProgress): Date {
  return deadline < startAt ? deadline : startAt;
}

/** Disputes close, and the payout falls due. */
export function disputesCloseAt({ endAt }: Pick<Booking, 'endAt'>): Date {
  return after(endAt, DISPUTE_TIME);
}

const EITHER: BookingActor[] = ['customer', 'entertainer'];

/** The whole life of a booking. The server's checks, the buttons and the sweep all read it. */
export const BOOKING_TRANSITIONS: readonly BookingTransition[] = [
  { step: 'accept', from: ['requested'], to: 'accepted', by: ['entertainer'] },
  { step: 'decline', from: ['requested'], to: 'declined', by: ['entertainer'] },
  { step: 'displace', from: ['requested'], to: 'declined', by: ['system'] },
  { step: 'withdraw', from: ['requested', 'accepted'], to: 'cancelled', by: ['customer'] },
  { step: 'withdraw', from: ['accepted'], to: 'cancelled', by: ['entertainer'] },
  {
    step: 'missReply',
    from: ['requested'],
    to: 'expired',
    by: ['system'],
    dueAt: (booking) => byShowTime(after(booking.createdAt, REPLY_TIME), booking),
  },
  { step: 'pay', from: ['accepted'], to: 'paid', by: ['customer'] },
  {
    step: 'missPayment',
    from: ['accepted'],
    to: 'expired',
    by: ['system'],
    dueAt: (booking) =>
      byShowTime(after(booking.acceptedAt ?? booking.createdAt, PAYMENT_TIME), booking),
  },
  {
    step: 'cancel',
    from: ['paid'],
    to: 'cancelled',
    by: ['customer'],
    barred: ({ startAt }, now) => now >= startAt && 'alreadyStarted',
  },
  {
    step: 'cancel',
    from: ['paid'],
    to: 'cancelled',
    by: ['entertainer'],
    barred: ({ endAt }, now) => now >= endAt && 'alreadyEnded',
  },
  {
    step: 'complete',
    from: ['paid'],
    to: 'completed',
    by: EITHER,
    barred: ({ endAt }, now) => now < endAt && 'notEnded',
  },
  { step: 'complete', from: ['paid'], to: 'completed', by: ['system'], dueAt: disputesCloseAt },
  {
    step: 'dispute',
    from: ['paid', 'completed'],
    to: 'disputed',
    by: EITHER,
    barred(booking, now) {
      if (booking.decision) return 'decisionIsFinal';
      if (now < booking.startAt) return 'notStarted';
      return now >= disputesCloseAt(booking) && 'disputesClosed';
    },
  },
  { step: 'settle', from: ['disputed'], to: 'completed', by: ['admin'] },
  { step: 'refundAll', from: ['disputed'], to: 'cancelled', by: ['admin'] },
];

const WRONG_STATE: Record<BookingState, Reason> = {
  requested: 'isRequested',
  accepted: 'isAccepted',
  paid: 'isPaid',
  completed: 'isCompleted',
  cancelled: 'isCancelled',
  declined: 'isDeclined',
  expired: 'isExpired',
  disputed: 'isDisputed',
};

export function bookingSideOf(
  booking: Pick<Booking, 'customerId' | 'entertainerId'>,
  uid: string,
): BookingSide | null {
  if (uid === booking.customerId) return 'customer';
  return uid === booking.entertainerId ? 'entertainer' : null;
}

/** What the clock will do if nobody acts, and when. */
export function bookingDeadline(
  booking: BookingProgress,
): { at: Date; transition: BookingTransition } | null {
  const transition = BOOKING_TRANSITIONS.find(
    ({ from, dueAt }) => dueAt && from.includes(booking.state),
  );
  return transition?.dueAt ? { at: transition.dueAt(booking), transition } : null;
}

/** A deadline counts from its instant, whether or not the sweep has written it down. */
export function bookingStateAt(booking: BookingProgress, now: Date): BookingState {
  const deadline = bookingDeadline(booking);
  return deadline && now >= deadline.at ? deadline.transition.to : booking.state;
}

/** The transition that a person's step would take, or why it can't be taken. */
export function checkBookingStep(
  booking: BookingProgress,
  step: BookingStep,
  by: BookingActor,
  now: Date,
): BookingTransition | Refusal {
  const transition = BOOKING_TRANSITIONS.find((row) => row.step === step && row.by.includes(by));
  if (!transition) return commonRefusal('notAllowed');
  const state = bookingStateAt(booking, now);
  const reason = transition.from.includes(state)
    ? transition.barred?.(booking, now)
    : WRONG_STATE[state];
  return reason ? bookingsRefusal(reason) : transition;
}

/** As `checkBookingStep`, but throws the refusal. */
export function requireBookingStep(
  ...attempt: Parameters<typeof checkBookingStep>
): BookingTransition {
  const result = checkBookingStep(...attempt);
  if (result instanceof Refusal) throw result;
  return result;
}

export function canTakeBookingStep(...attempt: Parameters<typeof checkBookingStep>): boolean {
  return !(checkBookingStep(...attempt) instanceof Refusal);
}
