import { idSchema, purchaseSchema, type Payment } from '@footlight/domain';
import { z } from 'zod';

/** Enough to name every document that settling reads, so a webhook needs no look-up first. */
export type PaymentMemo = Pick<Payment, 'id' | 'purchase' | 'groupId' | 'sellerId'>;

const memoSchema = z.object({
  id: idSchema,
  purchase: purchaseSchema,
  groupId: idSchema,
  sellerId: idSchema,
});

export function writeMemo({ id, purchase, groupId, sellerId }: PaymentMemo): string {
  return [id, purchase.kind, purchase.id, groupId, sellerId].join(' ');
}

export function readMemo(text: string): PaymentMemo | undefined {
  const [id, kind, purchaseId, groupId, sellerId] = text.split(' ');
  return memoSchema.safeParse({ id, purchase: { kind, id: purchaseId }, groupId, sellerId }).data;
}
