import {
  commonRefusal,
  type Payment,
  type PaymentProgress,
  type Purchase,
} from '@footlight/domain';
import type { Call } from '../../core/feature';
import { find } from '../../core/read';

const MAX_ATTEMPTS = 20;

/** Attempts are numbered, so two devices that start one together name the same payment. */
export async function findAttempts(
  call: Call,
  { kind, id }: Purchase,
): Promise<{ latest: Payment | null; nextId: string | null }> {
  let latest: Payment | null = null;
  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
    const nextId = `${kind}_${id}_${attempt}`;
    const payment = await find(call.collection('payments').doc(nextId));
    if (!payment) return { latest, nextId };
    if (payment.payerId !== call.uid) throw commonRefusal('notFound');
    latest = payment;
  }
  return { latest, nextId: null };
}

export function progressOf(payment: Payment): PaymentProgress {
  const { id, state, returnedBecause, url, title, itemName, qty, feeCents, amountCents, currency } =
    payment;
  return { id, state, returnedBecause, url, title, itemName, qty, feeCents, amountCents, currency };
}
