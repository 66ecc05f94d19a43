import { z } from 'zod';
import { action, idSchema, refusalsOf, requestKeySchema, type Actions } from '../core';
import { eventDetailsSchema } from './details';
import { tierDetailsSchema } from './tiers';

/** What cancelling an event would set off. */
export interface EventCancellation {
  refundCents: number;
  currency: string;
  tickets: number;
  /** They keep their own terms, so the promoter cancels each one. */
  openBookings: number;
  canDelete: boolean;
}

const ofEvent = z.object({ eventId: idSchema });
const ofAct = ofEvent.extend({ actId: idSchema });

export const eventsActions = {
  /** Without `eventId` it starts a draft, which the same `requestKey` finds again. */
  save: action<{ eventId: string }>()(
    z.object({
      eventId: idSchema.optional(),
      requestKey: requestKeySchema,
      details: eventDetailsSchema,
    }),
    60,
  ),
  saveTier: action<{ tierId: string }>()(
    ofEvent.extend({
      tierId: idSchema.optional(),
      requestKey: requestKeySchema,
      details: tierDetailsSchema,
    }),
    60,
  ),
  removeTier: action()(ofEvent.extend({ tierId: idSchema }), 60),
  publish: action()(ofEvent, 30),
  duplicate: action<{ eventId: string }>()(ofEvent.extend({ requestKey: requestKeySchema }), 30),
  previewCancellation: action<EventCancellation>()(ofEvent),
  cancel: action()(ofEvent, 30),
  remove: action()(ofEvent, 30),
  invite: action()(ofAct, 30),
  withdrawInvitation: action()(ofAct, 30),
  answerInvitation: action()(ofEvent.extend({ accepts: z.boolean() }), 30),
} satisfies Actions;

export const eventsRefusal = refusalsOf('events', [
  'endBeforeStart',
  'tooLong',
  'tooFarAhead',
  'startInPast',
  'endInPast',
  'pinTooFar',
  'needsVenue',
  'needsTier',
  'closed',
  'notPublished',
  'hasOrders',
  'hasBookings',
  'tooManyTiers',
  'tierNameTaken',
  'priceTooHigh',
  'belowSold',
  'salesEndAfterEvent',
  'tierHasOrders',
  'actUnavailable',
  'lineupFull',
  'tooManyBookings',
]);
