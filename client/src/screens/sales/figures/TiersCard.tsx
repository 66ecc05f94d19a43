import { tierStanding } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components';
import { MeterRow } from '../../../components/chart/MeterRow';
import { useFormat } from '../../../locales/format';
import type { SalesProps } from './RevenueCard';

export function TiersCard({ event, tiers, sales }: SalesProps): ReactNode {
  const { t } = useTranslation('sales');
  const { price, number } = useFormat();
  if (tiers.length === 0) return null;
  return (
    <Card style={{ gap: 16 }}>
      {tiers.map((tier) => {
        const { sold, guests, held, left, netCents, isSoldOut } = tierStanding(tier, sales);
        const status = isSoldOut ? t('tier.soldOut') : t('tier.left', { number: number(left) });
        const figures = [
          `${number(sold)} / ${number(tier.quantity)}`,
          held > 0 && t('tier.held', { number: number(held) }),
          price(netCents, event.currency),
        ];
        return (
          <MeterRow
            key={tier.id}
            title={`${tier.name} · ${status}`}
            detail={figures.filter(Boolean).join(' · ')}
            note={guests > 0 ? t('tier.guests', { count: guests }) : undefined}
            share={(sold + guests) / tier.quantity}
            heldShare={held / tier.quantity}
          />
        );
      })}
    </Card>
  );
}
