import { z } from 'zod';
import { action, idSchema, refusalsOf, type Actions } from '../core';
import type { Outgoing, Payment } from './records';

export const purchaseSchema = z.object({ kind: z.enum(['booking', 'order']), id: idSchema });
const returnUrlSchema = z.string().max(500);

export type PaymentProgress = Pick<
  Payment,
  | 'id'
  | 'state'
  | 'returnedBecause'
  | 'url'
  | 'title'
  | 'itemName'
  | 'qty'
  | 'feeCents'
  | 'amountCents'
  | 'currency'
>;

export const paymentsActions = {
  /** Returns the attempt under way, if there is one, so a double tap makes one payment. */
  createPayment: action<PaymentProgress>()(
    purchaseSchema.extend({ returnUrl: returnUrlSchema }),
    60,
  ),
  /** The latest attempt, after asking the provider. */
  getStatus: action<PaymentProgress>()(purchaseSchema, 240),
  startPayoutLink: action<{ url: string }>()(z.object({ returnUrl: returnUrlSchema }), 20),
  confirmPayoutLink: action<{ isLinked: boolean }>()(z.object({}), 60),
  retrySending: action<{ state: Outgoing['state'] }>()(
    z.object({ kind: z.enum(['refund', 'payout']), id: idSchema }),
  ),
} satisfies Actions;

export const paymentsRefusal = refusalsOf('payments', [
  'tooManyAttempts',
  'providerUnavailable',
  'ownMoney',
  'alreadyRetried',
]);
