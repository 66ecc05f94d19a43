import type { z } from 'zod';
import type { Action, OutputOf } from './core';
import { accountActions } from './account/actions';
import { actsActions } from './acts/actions';
import { adminActions } from './admin/actions';
import { bookingsActions } from './bookings/actions';
import { chatActions } from './chat/actions';
import { discoverActions } from './discover/actions';
import { doorActions } from './door/actions';
import { eventsActions } from './events/actions';
import { notificationsActions } from './notifications/actions';
import { paymentsActions } from './payments/actions';
import { placesActions } from './places/actions';
import { reviewsActions } from './reviews/actions';
import { salesActions } from './sales/actions';
import { supportActions } from './support/actions';
import { ticketsActions } from './tickets/actions';
import { verificationActions } from './verification/actions';

/** One callable function a feature, each with its named actions. */
export const api = {
  account: accountActions,
  acts: actsActions,
  admin: adminActions,
  bookings: bookingsActions,
  chat: chatActions,
  discover: discoverActions,
  door: doorActions,
  events: eventsActions,
  notifications: notificationsActions,
  payments: paymentsActions,
  places: placesActions,
  reviews: reviewsActions,
  sales: salesActions,
  support: supportActions,
  tickets: ticketsActions,
  verification: verificationActions,
};

export type Api = typeof api;
export type FeatureName = keyof Api;
export type ActionName<F extends FeatureName> = keyof Api[F] & string;
/** As `bookings.request`. */
export type ActionPath = { [F in FeatureName]: `${F}.${ActionName<F>}` }[FeatureName];
export type ActionInput<F extends FeatureName, A extends ActionName<F>> =
  Api[F][A] extends Action<infer Input> ? z.input<Input> : never;
export type ActionOutput<F extends FeatureName, A extends ActionName<F>> = OutputOf<Api[F][A]>;

/** Actions that are served by a function of their own name instead of their feature's. */
export const STANDALONE_ACTIONS = ['issueEmailCode', 'verifyEmailCode', 'createPayment'];

export const MAX_CALL_BYTES = 64 * 1024;
