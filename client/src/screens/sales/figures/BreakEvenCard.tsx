import { breakEven, isEventClosed, salesTotalsOf, tierStanding } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon, ListGroup, ListRow } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useNow } from '../../../provider/now';
import { useLineupCost } from '../../../services/sales/figures';
import type { SalesProps } from './RevenueCard';

export function BreakEvenCard({ event, tiers, sales }: SalesProps): ReactNode {
  const { t } = useTranslation('sales');
  const { price, number } = useFormat();
  const now = useNow();
  const costCents = useLineupCost(event);
  if (costCents === 0) return null;

  const onSale = isEventClosed(event, now)
    ? []
    : tiers.filter(({ salesEndAt }) => salesEndAt > now);
  const unsold = onSale.map((tier) => {
    const { left, held } = tierStanding(tier, sales);
    return { priceCents: tier.priceCents, seats: left + held };
  });
  const { balanceCents, ticketsToGo } = breakEven(costCents, salesTotalsOf(sales).netCents, unsold);
  const isCovered = balanceCents >= 0;
  const amounts = {
    balance: price(Math.abs(balanceCents), event.currency),
    cost: price(costCents, event.currency),
  };
  const outlook =
    ticketsToGo === null
      ? t('breakEven.outOfReach')
      : t('breakEven.toGo', { number: number(ticketsToGo) });

  return (
    <ListGroup>
      <ListRow
        leading={
          <Icon
            name={isCovered ? 'trending-up' : 'scale-balance'}
            size={26}
            tone={isCovered ? 'good' : 'warn'}
          />
        }
        title={isCovered ? t('breakEven.covered') : outlook}
        subtitle={isCovered ? t('breakEven.above', amounts) : t('breakEven.below', amounts)}
      />
    </ListGroup>
  );
}
