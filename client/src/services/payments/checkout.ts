import type { PaymentProgress, Purchase, Refusal } from '@footlight/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { createURL } from 'expo-linking';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useRuntime } from '../../provider/runtime';
import { useCall, useWrite } from '../core/actions';
import { UNSAVED } from '../core/live';

/** How the provider's page closed, where a link reports it: `yes` is the provider's own redirect. */
export type CheckoutReturn = 'yes' | 'dismissed';

export interface Checkout {
  payment: PaymentProgress | undefined;
  error: Refusal | null;
  /** On the way to the provider, or there. */
  isAway: boolean;
  /** The provider's page was closed without its redirect, and the payment is still pending. */
  isAbandoned: boolean;
  goToProvider(): void;
}

const QUICK_POLLS = 30;

function createReturnUrl({ kind, id }: Purchase, returned: CheckoutReturn): string {
  return createURL(`checkout/${kind}/${id}`, { queryParams: { returned } });
}

/** Goes to the provider at once, unless the person is just back from there, and then polls. */
export function useCheckout(purchase: Purchase, returned?: CheckoutReturn): Checkout {
  const hasReturned = returned !== undefined;
  const call = useCall();
  const queries = useQueryClient();
  const { checkout } = useRuntime().platform;
  const queryKey = ['checkout', purchase];
  const hasLeft = useRef(false);

  const visit = useWrite(
    async () => {
      const returnUrl = createReturnUrl(purchase, 'yes');
      const payment = await call('payments', 'createPayment', { ...purchase, returnUrl });
      await queries.cancelQueries({ queryKey });
      queries.setQueryData(queryKey, payment);
      if (payment.state !== 'pending' || hasLeft.current) return null;
      const result = await checkout.visitProvider(
        payment.url,
        returnUrl,
        createReturnUrl(purchase, 'dismissed'),
      );
      // The payer may have paid and then closed the page before its redirect.
      if (result === 'dismissed')
        queries.setQueryData(queryKey, await call('payments', 'getStatus', purchase));
      return result;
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
    meta: UNSAVED,
  });

  const begin = useEffectEvent(() => hasReturned || visit.mutate());
  useEffect(() => {
    hasLeft.current = false;
    begin();
    return () => void (hasLeft.current = true);
  }, []);

  // Android can report a redirect as a dismissal, but the deep link then sets `returned`.
  const wasDismissed = (returned ?? visit.data) === 'dismissed' && !visit.isPending;
  return {
    payment: status.data,
    error: visit.isPending ? null : (visit.error ?? status.error),
    isAway: visit.isPending,
    isAbandoned: wasDismissed && status.data?.state === 'pending',
    goToProvider: visit.mutate,
  };
}
