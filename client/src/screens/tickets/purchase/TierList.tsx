import { MAX_TICKETS_AN_ORDER } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Skeleton, Text } from '../../../components';
import { TierCard } from './TierCard';
import type { TicketPurchase } from './usePurchase';

export function TierList({ purchase }: { purchase: TicketPurchase }): ReactNode {
  const { t } = useTranslation('tickets');
  const { selection } = purchase;
  return (
    <>
      <Loaded source={purchase.tiers} skeleton={<Skeleton heights={[72, 72]} />}>
        {(tiers) =>
          tiers.map(({ tier, ...availability }) => (
            <TierCard
              key={tier.id}
              tier={tier}
              {...availability}
              qty={selection?.tier.id === tier.id ? selection.qty : 0}
              onChange={(qty) => purchase.select(tier.id, qty)}
            />
          ))
        }
      </Loaded>
      {selection?.qty === MAX_TICKETS_AN_ORDER && (
        <Text variant="caption">{t('buy.limit', { max: MAX_TICKETS_AN_ORDER })}</Text>
      )}
    </>
  );
}
