import type { Payment, Refund } from '@footlight/domain';
import { doc, limit, orderBy, query, where } from 'firebase/firestore';
import { useAccount } from '../../provider/account';
import { useCollections } from '../core/collections';
import { useLiveDoc, useLiveList, type Live, type LiveOptions } from '../core/live';
import { useLivePages, type LivePages } from '../core/livePages';

export function usePaymentHistory(): LivePages<Payment> {
  const { id } = useAccount();
  return useLivePages(
    ['payments'],
    query(
      useCollections()('payments'),
      where('payerId', '==', id),
      where('state', '==', 'paid'),
      orderBy('paidAt', 'desc'),
    ),
  );
}

export function usePayment(id: string, options?: LiveOptions): Live<Payment | null> {
  return useLiveDoc(doc(useCollections()('payments'), encodeURIComponent(id)), options);
}

export function useRefundsOf(paymentId: string): Live<Refund[]> {
  const { id } = useAccount();
  return useLiveList(
    ['refunds', paymentId],
    query(
      useCollections()('refunds'),
      where('payerId', '==', id),
      where('paymentId', '==', paymentId),
      orderBy('createdAt'),
      limit(20),
    ),
  );
}
