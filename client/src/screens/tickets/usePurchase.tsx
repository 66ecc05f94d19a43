import {
  eventSalesStop,
  isHoldLive,
  MAX_TICKETS_AN_ORDER,
  seatsLeftIn,
  tierSalesStop,
  type LiveEvent,
} from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Loaded, Skeleton, Text } from '../../components';
import { useFormat } from '../../locales/format';
import { useNow } from '../../provider/now';
import { useEventTiers } from '../../services/events/events';
import { usePendingOrder } from '../../services/tickets/orders';
import { OwnSeats } from './OwnSeats';
import { TierCard } from './TierCard';
import { useBuy } from './useBuy';

/** The tier cards and the Buy button of an event's page. */
export function usePurchase(event: LiveEvent): { tiers: ReactNode; footer: ReactNode } {
  const { t } = useTranslation('tickets');
  const format = useFormat();
  const now = useNow(5000);
  const source = useEventTiers(event.id);
  const pending = usePendingOrder(event.id);
  const buying = useBuy('push');
  const [choice, setChoice] = useState<{ tierId: string; qty: number }>();

  const offers = (source.data ?? []).map((tier) => ({
    tier,
    // A new order replaces the person's own hold, so those seats are theirs to choose again.
    left: Math.min(
      tier.quantity,
      seatsLeftIn(tier) + (pending?.tierId === tier.id ? pending.qty : 0),
    ),
    stop: tierSalesStop(event, tier, now),
  }));
  offers.sort((a, b) => a.tier.order - b.tier.order);
  const open = offers.filter(({ left, stop }) => left > 0 && !stop);
  // One ticket of the first open tier is ready to buy. A choice never moves to another tier by itself.
  const wanted = choice ?? pending ?? { tierId: open[0]?.tier.id, qty: 1 };
  const chosen = open.find(({ tier }) => tier.id === wanted.tierId);
  const qty = chosen ? wanted.qty : 0;

  const tiers = (
    <>
      <OwnSeats eventId={event.id} hold={pending && isHoldLive(pending, now) ? pending : null} />
      <Loaded source={source} skeleton={<Skeleton heights={[72, 72]} />}>
        {() =>
          offers.map((offer) => (
            <TierCard
              key={offer.tier.id}
              {...offer}
              qty={offer === chosen ? qty : 0}
              onChange={(next) => {
                buying.reset();
                setChoice({ tierId: offer.tier.id, qty: next });
              }}
            />
          ))
        }
      </Loaded>
      {qty === MAX_TICKETS_AN_ORDER && (
        <Text variant="caption">{t('buy.limit', { max: MAX_TICKETS_AN_ORDER })}</Text>
      )}
    </>
  );

  function button(): ReactNode {
    if (!chosen || qty === 0) {
      const isSoldOut = offers.every(({ left }) => left === 0) || offers.some(({ stop }) => !stop);
      const stop = eventSalesStop(event, now) ?? (isSoldOut ? 'soldOut' : 'salesClosed');
      const hasOpen = open.length > 0;
      return (
        <Button
          label={hasOpen ? t('buy.tickets') : t(`stops.${stop}`)}
          disabled={hasOpen ? t('buy.chooseFirst') : true}
          isBusy={buying.isPending}
          onPress={buying.reset}
        />
      );
    }
    const { id: tierId, priceCents, currency } = chosen.tier;
    const total = format.money(priceCents * qty, currency);
    return (
      <Button
        needsNetwork
        label={t(priceCents === 0 ? 'buy.free' : 'buy.paid', { count: qty, total })}
        isBusy={buying.isPending}
        onPress={() => {
          setChoice({ tierId, qty });
          buying.buy({ eventId: event.id, tierId, qty, priceCents });
        }}
      />
    );
  }

  const footer = offers.length > 0 && (
    <>
      <ErrorNotice error={buying.error} />
      {button()}
    </>
  );
  return { tiers, footer };
}
