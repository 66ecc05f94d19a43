import type { Refusal } from '@footlight/domain';
import { usePlaceOrder, type Wish } from '../../services/tickets/placeOrder';
import { useAppNavigation } from '../navigation';

interface Buying {
  buy(wish: Wish): void;
  isPending: boolean;
  error: Refusal | null;
  reset(): void;
}

/** Holds the seats and goes on to the payment, or to the confirmation where nothing is due. */
export function useBuy(move: 'push' | 'replace'): Buying {
  const navigation = useAppNavigation();
  const { mutate, isPending, error, reset } = usePlaceOrder();
  const buy = (wish: Wish): void =>
    mutate(wish, {
      onSuccess({ id, state }) {
        if (state === 'pending') navigation[move]('Checkout', { kind: 'order', id });
        else navigation[move]('Order', { orderId: id });
      },
    });
  return { buy, isPending, error, reset };
}
