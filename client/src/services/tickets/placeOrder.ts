import type { ActionInput, PlacedOrder } from '@footlight/domain';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import { useCall, useWrite, type Write } from '../core/actions';

export type Wish = Omit<ActionInput<'tickets', 'placeOrder'>, 'requestKey'>;

/** A wish keeps its key until it is granted, so a double tap or a retry makes one order. */
export function usePlaceOrder(): Write<Wish, PlacedOrder> {
  const call = useCall();
  const open = useRef<{ wish: string; requestKey: string }>(null);
  return useWrite(
    async (input: Wish) => {
      const wish = JSON.stringify(input);
      if (open.current?.wish !== wish) open.current = { wish, requestKey: randomUUID() };
      const { requestKey } = open.current;
      const order = await call('tickets', 'placeOrder', { ...input, requestKey });
      open.current = null;
      return order;
    },
    { showsOwnError: true },
  );
}
