import type { Bill, Payment, ReturnCause } from '@footlight/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import type { Call } from '../../core/feature';
import type { RecordLookup } from '../../core/readAll';
import type { PaymentMemo } from './memo';

/** The provider's news about one group. No purchase is in it twice, and no payment is `paid` twice. */
export interface Settlement {
  paid: Payment[];
  failed: Payment[];
  /** A document that `reads` named, as this transaction read it. */
  stored: RecordLookup;
}

/** How something that is paid for takes part in paying. */
export interface Payable {
  /** What the caller owes now. Refuses anyone but the payer first, then whatever can't be paid. */
  bill(call: Call, id: string): Promise<Bill>;
  /** The documents that `settle` usually needs. They are fetched in one trip with the payments. */
  reads(context: Context, payment: PaymentMemo): DocumentReference<unknown>[];
  /**
   * Takes the money, and names by payment id whatever it can't take: that is refunded and explained
   * to the payer. Nothing has been written yet, so it may read more.
   */
  settle(
    context: Context,
    transaction: Transaction,
    settlement: Settlement,
  ): Promise<Map<string, ReturnCause>>;
}
