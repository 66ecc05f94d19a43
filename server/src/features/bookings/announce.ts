import type { Booking, BookingMove, BookingSide, BookingStep, NoticeKind } from '@footlight/domain';
import type { Context } from '../../core/context';
import { notify } from '../../core/notify';
import type { Writer } from '../../core/writer';

export type Tidings = Partial<Record<BookingSide, NoticeKind>>;

const toBoth = (kind: NoticeKind): Tidings => ({ customer: kind, entertainer: kind });

const TIDINGS: Record<BookingStep, Tidings> = {
  accept: { customer: 'bookingAccepted' },
  decline: { customer: 'bookingDeclined' },
  displace: { customer: 'bookingDisplaced' },
  withdraw: { customer: 'bookingRetracted', entertainer: 'bookingWithdrawn' },
  missReply: toBoth('bookingUnanswered'),
  pay: toBoth('bookingPaid'),
  missPayment: toBoth('bookingUnpaid'),
  cancel: { customer: 'bookingCancelledByAct', entertainer: 'bookingCancelledByCustomer' },
  complete: { customer: 'bookingReviewWanted', entertainer: 'bookingCompleted' },
  dispute: toBoth('bookingDisputed'),
  settle: { customer: 'bookingDecidedForCustomer', entertainer: 'bookingDecidedForAct' },
  refundAll: { customer: 'bookingDecidedForCustomer', entertainer: 'bookingDecidedForAct' },
};

export function bookingPath(id: string): string {
  return `/bookings/${id}`;
}

export function tellParties(
  context: Context,
  writer: Writer,
  booking: Booking,
  tidings: Tidings,
): void {
  const { customerName, stageName, serviceTitle, startAt, timeZone, currency, dueAt, rating } =
    booking;
  const { totalCents, payoutCents, refundedCents, earnedCents } = booking;
  const details = {
    customerName,
    stageName,
    serviceTitle,
    startAt,
    timeZone,
    totalCents,
    payoutCents,
    refundedCents,
    earnedCents,
    currency,
    ...(dueAt && { dueAt }),
    ...(rating !== null && { rating }),
  };
  for (const side of ['customer', 'entertainer'] as const) {
    const kind = tidings[side];
    if (kind)
      notify(context, writer, {
        userId: booking[`${side}Id`],
        kind,
        details,
        path: bookingPath(booking.id),
      });
  }
}

export function announceMove(
  context: Context,
  writer: Writer,
  booking: Booking,
  { step, by }: Omit<BookingMove, 'at'>,
): void {
  // Nobody is told of their own deed, except a payer: the money may land after they have left.
  const ownDeed = step === 'pay' ? {} : { [by]: undefined };
  tellParties(context, writer, booking, { ...TIDINGS[step], ...ownDeed });
}
