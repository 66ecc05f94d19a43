import { salesTotalsOf } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, Notice } from '../../../components';
import { useNow } from '../../../provider/now';
import { useSalesFeed } from '../../../services/sales/rows';
import { PayoutCard } from '../../payments/PayoutCard';
import { NetCard } from '../NetCard';
import { SalesRowItem } from '../orders/SalesRowItem';
import { BreakEvenCard } from './BreakEvenCard';
import { RevenueCard, type SalesProps } from './RevenueCard';
import { TiersCard } from './TiersCard';

export function SalesView(props: SalesProps): ReactNode {
  const { t } = useTranslation('sales');
  const { event, sales } = props;
  const now = useNow();
  const feed = useSalesFeed(event).data ?? [];
  const isCancelled = event.status === 'cancelled';
  return (
    <>
      {isCancelled && (
        <Notice
          icon="cancel"
          tone="accent-ink"
          title={t('cancelled.title')}
          text={t('cancelled.body')}
        />
      )}
      <RevenueCard {...props} />
      <TiersCard {...props} />
      <BreakEvenCard {...props} />
      {feed.length > 0 && (
        <ListGroup>
          {feed.map((row) => (
            <SalesRowItem key={row.id} row={row} now={now} />
          ))}
        </ListGroup>
      )}
      <NetCard {...salesTotalsOf(sales)} currency={event.currency} />
      {!isCancelled && <PayoutCard source={{ kind: 'event', id: event.id }} />}
    </>
  );
}
