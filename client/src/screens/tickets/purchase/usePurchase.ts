import {
  eventSalesStop,
  isHoldLive,
  seatsLeftIn,
  tierSalesStop,
  type LiveEvent,
  type Order,
  type Refusal,
  type SalesStop,
  type TicketTier,
} from '@footlight/domain';
import { useState } from 'react';
import { useNow } from '../../../provider/now';
import type { Live } from '../../../services/core/live';
import { useEventTiers } from '../../../services/events/events';
import { usePendingOrder } from '../../../services/tickets/orders';
import { useBuy } from '../useBuy';

export interface TierAvailability {
  tier: TicketTier;
  seatsLeft: number;
  stop: SalesStop | null;
}

export interface TicketPurchase {
  tiers: Live<TierAvailability[]>;
  hold: Order | null;
  selection: { tier: TicketTier; qty: number } | null;
  /** Null while at least one tier is on sale. */
  unavailableReason: SalesStop | 'soldOut' | null;
  isPending: boolean;
  error: Refusal | null;
  select(tierId: string, qty: number): void;
  submit(): void;
}

/** The state that an event page's tier cards and Buy button share. */
export function usePurchase(event: LiveEvent): TicketPurchase {
  const now = useNow(5000);
  const tiers = useEventTiers(event.id);
  const pendingOrder = usePendingOrder(event.id);
  const { buy, reset, isPending, error } = useBuy('push');
  const [choice, setChoice] = useState<{ tierId: string; qty: number }>();

  const availability = (tiers.data ?? []).map((tier): TierAvailability => {
    // A new order replaces the buyer's own hold, so its seats are available to them.
    const ownSeats = pendingOrder?.tierId === tier.id ? pendingOrder.qty : 0;
    const seatsLeft = Math.min(tier.quantity, seatsLeftIn(tier) + ownSeats);
    return { tier, seatsLeft, stop: tierSalesStop(event, tier, now) };
  });
  const tiersOnSale = availability
    .filter(({ seatsLeft, stop }) => seatsLeft > 0 && !stop)
    .map(({ tier }) => tier);
  const isSoldOut =
    availability.every(({ seatsLeft }) => seatsLeft === 0) ||
    availability.some(({ stop }) => !stop);
  const stopReason = eventSalesStop(event, now) ?? (isSoldOut ? 'soldOut' : 'salesClosed');

  // Defaults to one ticket of the first tier on sale. An explicit choice never moves to another tier.
  const { tierId, qty } = choice ?? pendingOrder ?? { tierId: tiersOnSale[0]?.id, qty: 1 };
  const tier = tiersOnSale.find(({ id }) => id === tierId);

  return {
    tiers: { ...tiers, data: tiers.data && availability },
    hold: pendingOrder && isHoldLive(pendingOrder, now) ? pendingOrder : null,
    selection: tier && qty > 0 ? { tier, qty } : null,
    unavailableReason: tiersOnSale.length > 0 ? null : stopReason,
    isPending,
    error,
    select(nextTierId, nextQty) {
      reset();
      setChoice({ tierId: nextTierId, qty: nextQty });
    },
    submit() {
      if (!tier) return;
      setChoice({ tierId: tier.id, qty });
      buy({ eventId: event.id, tierId: tier.id, qty, priceCents: tier.priceCents });
    },
  };
}
