import type { Order } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, ErrorNotice, Notice, Screen } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useEventTiers } from '../../../services/events/events';
import { useAppNavigation } from '../../navigation';
import { useBuy } from '../useBuy';
import { OrderSummary } from './OrderSummary';

const ENDINGS = {
  declined: { icon: 'credit-card-off-outline', canRetry: true },
  expired: { icon: 'timer-off-outline', canRetry: true },
  released: { icon: 'seat-outline', canRetry: true },
  soldOut: { icon: 'ticket-outline', canRetry: false },
  salesClosed: { icon: 'clock-alert-outline', canRetry: false },
  eventCancelled: { icon: 'calendar-remove', canRetry: false },
  refunded: { icon: 'cash-refund', canRetry: false },
} as const;

export function EndedOrder({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('tickets');
  const navigation = useAppNavigation();
  const { money } = useFormat();
  const buying = useBuy('replace');
  const { eventId, tierId, qty, currency } = order;
  const ending = order.ending ?? (order.state === 'refunded' ? 'refunded' : 'expired');
  const { icon, canRetry } = ENDINGS[ending];
  // A retry is a new order, at today's price.
  const { priceCents } = useEventTiers(eventId).data?.find(({ id }) => id === tierId) ?? order;

  const footer = (
    <>
      <ErrorNotice error={buying.error} />
      {canRetry && (
        <Button
          needsNetwork
          label={t('order.retry', { total: money(priceCents * qty, currency) })}
          isBusy={buying.isPending}
          onPress={() => buying.buy({ eventId, tierId, qty, priceCents })}
        />
      )}
      <Button
        look={canRetry ? 'link' : 'quiet'}
        label={t('order.backToEvent')}
        onPress={() => navigation.popTo('EventDetail', { eventId })}
      />
    </>
  );
  return (
    <Screen title={t('order.title')} footer={footer}>
      <View className="-my-6">
        <EmptyState
          icon={icon}
          title={t(`endings.${ending}.title`)}
          body={t(`endings.${ending}.body`)}
        />
      </View>
      {order.paymentId !== null && (
        <Notice
          icon="cash-refund"
          tone="good"
          title={t('order.moneyBack', { total: money(order.totalCents, currency) })}
        />
      )}
      <OrderSummary order={order} />
    </Screen>
  );
}
