import type { PaymentProgress, Purchase, Refusal } from '@footlight/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createURL } from 'expo-linking';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useRuntime } from '../../provider/runtime';
import { useCall, useWrite } from '../core/actions';

export interface Checkout {
  payment: PaymentProgress | undefined;
  error: Refusal | null;
  /** On the way to the provider, or there. */
  isAway: boolean;
  goToProvider(): void;
}

const QUICK_POLLS = 30;

/** Goes to the provider at once, unless the person is just back from there, and then polls. */
export function useCheckout(purchase: Purchase, hasReturned: boolean): Checkout {
  const call = useCall();
  const queries = useQueryClient();
  const { checkout } = useRuntime().platform;
  const queryKey = ['checkout', purchase];
  const hasLeft = useRef(false);

  const visit = useWrite(
    async () => {
      const returnUrl = createURL(`checkout/${purchase.kind}/${purchase.id}`, {
        queryParams: { returned: 'yes' },
      });
      const payment = await call('payments', 'createPayment', { ...purchase, returnUrl });
      await queries.cancelQueries({ queryKey });
      queries.setQueryData(queryKey, payment);
      if (payment.state === 'pending' && !hasLeft.current)
        await checkout.visitProvider(payment.url, returnUrl);
    },
    { showsOwnError: true },
  );
  const status = useQuery<PaymentProgress, Refusal>({
    queryKey,
    queryFn: () => call('payments', 'getStatus', purchase),
    enabled: ({ state }) => !visit.isPending && (hasReturned || state.data !== undefined),
    refetchInterval: ({ state }) =>
      state.data?.state === 'pending' && (state.dataUpdateCount < QUICK_POLLS ? 1000 : 5000),
    gcTime: 0,
    meta: { keepOffline: false },
  });

  const begin = useEffectEvent(() => hasReturned || visit.mutate());
  useEffect(() => {
    hasLeft.current = false;
    begin();
    return () => void (hasLeft.current = true);
  }, []);

  return {
    payment: status.data,
    error: visit.isPending ? null : (visit.error ?? status.error),
    isAway: visit.isPending,
    goToProvider: visit.mutate,
  };
}
