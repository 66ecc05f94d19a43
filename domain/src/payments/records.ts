/** What a payment is for. */
export interface Purchase {
  kind: 'booking' | 'order';
  id: string;
}

/** What is due for a purchase, and what its receipt will say. */
export interface Bill {
  /** The entertainer or the promoter. */
  sellerId: string;
  /** Payments of one group are settled together: the event's id, or the booking's own. */
  groupId: string;
  /** The stage name or the event's title. */
  title: string;
  /** The service or the tier. */
  itemId: string;
  itemName: string;
  qty: number;
  /** Part of `amountCents`. */
  feeCents: number;
  amountCents: number;
  currency: string;
}

/** Why money that arrived was sent straight back. */
export type ReturnCause = 'tooLate' | 'alreadyPaid' | 'soldOut' | 'wrongAmount';

/** One attempt to pay. Only `paid` is final: a provider may still collect one that failed. */
export interface Payment extends Bill {
  id: string;
  payerId: string;
  purchase: Purchase;
  state: 'pending' | 'paid' | 'failed';
  returnedBecause: ReturnCause | null;
  gatewayId: string;
  url: string;
  /** Promised, and not yet sent. */
  refundDueCents: number;
  refundedCents: number;
  /** When the sweep next asks the provider. */
  checkAt: Date | null;
  paidAt: Date | null;
  createdAt: Date;
}

/** Money on its way out. Its id is the provider's idempotency key. */
export interface Outgoing {
  id: string;
  amountCents: number;
  currency: string;
  /** `failed` waits for support. */
  state: 'scheduled' | 'held' | 'void' | 'sending' | 'sent' | 'failed';
  failures: number;
  /** When the sweep next tries it. */
  dueAt: Date | null;
  sentAt: Date | null;
  createdAt: Date;
}

export const UNSENT_STATES: Outgoing['state'][] = ['scheduled', 'held', 'sending', 'failed'];

export type RefundCause =
  | ReturnCause
  | 'bookingCancelled'
  | 'dispute'
  | 'eventCancelled'
  | 'eventChanged'
  | 'ticketRefunded';

export interface Refund extends Outgoing {
  state: 'sending' | 'sent' | 'failed';
  paymentId: string;
  payerId: string;
  cause: RefundCause;
}

export interface PayoutSource {
  kind: 'booking' | 'event';
  id: string;
}

export interface Payout extends Outgoing {
  payeeId: string;
  source: PayoutSource;
  /** The service's or the event's title, never a person's name. */
  title: string;
  /** The start of the gig or the event. */
  startAt: Date;
  timeZone: string;
  /** What the platform kept. It is already taken out of `amountCents`. */
  commissionCents: number;
  scheduledAt: Date;
  /** What stopped it when it was last due. */
  waitsFor: 'account' | 'verification' | null;
}

/** Its id is the payee's. */
export interface PayoutAccount {
  id: string;
  accountId: string;
  label: string;
}

export interface PaymentsCollections {
  payments: Payment;
  refunds: Refund;
  payouts: Payout;
  payoutAccounts: PayoutAccount;
}
