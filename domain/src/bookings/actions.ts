import { z } from 'zod';
import {
  action,
  idSchema,
  instantSchema,
  refusalsOf,
  requestKeySchema,
  type Actions,
} from '../core';
import { OCCASIONS } from './records';

export const MAX_BOOKING_TEXT = 1000;
export const MAX_VENUE_TEXT = 240;

const cents = z.int().min(0);
const remark = z.string().trim().max(MAX_BOOKING_TEXT);
const booking = z.object({ bookingId: idSchema });

export const gigDetailsSchema = z.object({
  street: z.string().trim().min(1).max(MAX_VENUE_TEXT),
  eventType: z.enum(OCCASIONS),
  note: remark,
});
export const partingSchema = z.object({ reason: remark });
export const disputeSchema = z.object({ reason: remark.min(10) });
export const disputeDecisionSchema = z.object({
  refundPercent: z.int().min(0).max(100),
  note: remark.min(5),
});

const parting = booking.extend(partingSchema.partial().shape);

export const bookingsActions = {
  request: action<{ bookingId: string }>()(
    gigDetailsSchema.extend({
      requestKey: requestKeySchema,
      serviceId: idSchema,
      cityId: idSchema,
      startAt: instantSchema,
      endAt: instantSchema,
      shownTotalCents: cents,
      eventId: idSchema.optional(),
    }),
    20,
  ),
  accept: action()(booking),
  decline: action()(parting),
  withdraw: action()(parting),
  cancel: action()(parting.extend({ shownRefundCents: cents })),
  complete: action()(booking),
  dispute: action()(booking.extend(disputeSchema.shape)),
  decideDispute: action()(booking.extend(disputeDecisionSchema.shape)),
} satisfies Actions;

export const bookingsRefusal = refusalsOf('bookings', [
  'ownAct',
  'actUnavailable',
  'serviceGone',
  'eventClosed',
  'blocked',
  'alreadyRequested',
  'tooManyWaiting',
  'noSuchTime',
  'endsBeforeStart',
  'tooLong',
  'tooShort',
  'tooSoon',
  'tooFarAhead',
  'tooFarAway',
  'outsideAvailability',
  'slotTaken',
  'dateBlocked',
  'scheduleFull',
  'priceChanged',
  'refundChanged',
  'alreadyStarted',
  'alreadyEnded',
  'notStarted',
  'notEnded',
  'disputesClosed',
  'decisionIsFinal',
  'alreadyDecided',
  'ownCase',
  'isRequested',
  'isAccepted',
  'isPaid',
  'isCompleted',
  'isCancelled',
  'isDeclined',
  'isExpired',
  'isDisputed',
]);
