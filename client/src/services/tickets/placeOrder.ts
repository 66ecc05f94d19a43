import type { ActionInput, PlacedOrder } from '@footlight/domain';
import { useCall, useWrite, type Write } from '../core/actions';
import { useIdempotencyKey } from '../core/useIdempotencyKey';

export type OrderInput = Omit<ActionInput<'tickets', 'placeOrder'>, 'requestKey'>;

export function usePlaceOrder(): Write<OrderInput, PlacedOrder> {
  const call = useCall();
  const sendWithKey = useIdempotencyKey({ keepsOnlyLatest: true });
  return useWrite(
    (input: OrderInput) =>
      sendWithKey(input, (requestKey) => call('tickets', 'placeOrder', { ...input, requestKey })),
    { showsOwnError: true },
  );
}
