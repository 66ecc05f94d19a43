import type { Order } from '@footlight/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow, ListGroup, ListRow } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useAppNavigation } from '../../navigation';
import { EventStub } from '../EventStub';

/** What was ordered, and where to go from it. Children are further rows. */
export function OrderSummary({ order, children }: PropsWithChildren<{ order: Order }>): ReactNode {
  const { t } = useTranslation('tickets');
  const navigation = useAppNavigation();
  const { money } = useFormat();
  const { paymentId, currency } = order;
  const total = order.totalCents > 0 ? money(order.totalCents, currency) : t('free');
  const refundedCents = order.refundedQty * order.priceCents;
  return (
    <>
      <EventStub event={order.event}>
        <AmountRow label={`${order.qty} × ${order.tierName}`} amount={total} />
        {order.totalCents > 0 && (
          <>
            <AmountRow label={t('order.fees')} amount={t('order.noFees')} tone="good" />
            <AmountRow isTotal label={t('order.total')} amount={total} />
          </>
        )}
        {refundedCents > 0 && (
          <AmountRow label={t('order.refunded')} amount={money(-refundedCents, currency)} />
        )}
      </EventStub>
      <ListGroup>
        {children}
        {paymentId !== null && (
          <ListRow
            icon="receipt-text"
            title={t('ticket.receipt')}
            onPress={() => navigation.navigate('Receipt', { paymentId })}
          />
        )}
        <ListRow
          icon="lifebuoy"
          title={t('order.help')}
          onPress={() => navigation.navigate('Support', { orderId: order.id })}
        />
      </ListGroup>
    </>
  );
}
