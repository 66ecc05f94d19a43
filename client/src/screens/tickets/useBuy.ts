import type { Refusal } from '@footlight/domain';
import { usePlaceOrder, type OrderInput } from '../../services/tickets/placeOrder';
import { useAppNavigation } from '../navigation';

export interface Buying {
  buy(input: OrderInput): void;
  isPending: boolean;
  error: Refusal | null;
  reset(): void;
}

/** Holds the seats and goes on to the payment, or to the confirmation where nothing is due. */
export function useBuy(transition: 'push' | 'replace'): Buying {
  const navigation = useAppNavigation();
  const { mutate, isPending, error, reset } = usePlaceOrder();
  const buy = (input: OrderInput): void =>
    mutate(input, {
      onSuccess({ id, state }) {
        if (state === 'pending') navigation[transition]('Checkout', { kind: 'order', id });
        else navigation[transition]('Order', { orderId: id });
      },
    });
  return { buy, isPending, error, reset };
}
