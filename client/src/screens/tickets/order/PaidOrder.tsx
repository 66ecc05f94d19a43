import { MINUTE, type Order } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ListRow, Notice, Screen, Text } from '../../../components';
import { useEventTickets } from '../../../services/tickets/heldTickets';
import { useAppNavigation } from '../../navigation';
import { useShare } from '../../useShare';
import { Celebration } from './Celebration';
import { OrderSummary } from './OrderSummary';
import { SpareTickets } from './SpareTickets';

const FRESH_FOR = 15 * MINUTE;

export function PaidOrder({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('tickets');
  const navigation = useAppNavigation();
  const share = useShare();
  // Also stores the new tickets on the device, in case they are first opened offline.
  const heldTickets =
    useEventTickets(order.eventId).data?.filter(({ orderId }) => orderId === order.id) ?? [];
  const [isFresh] = useState(() => Date.now() - (order.paidAt?.getTime() ?? 0) < FRESH_FOR);
  const { eventId } = order;
  // The order's listener can fire before that of its tickets.
  const hasTickets = heldTickets.length > 0;
  const count = hasTickets
    ? heldTickets.filter(({ state }) => state === 'valid').length
    : order.qty - order.refundedQty;

  const footer = (
    <Button
      icon="qrcode"
      label={t('order.show', { count })}
      onPress={() => navigation.replace('EventTickets', { eventId })}
    />
  );
  return (
    <Screen title={t('order.title')} footer={footer}>
      {isFresh ? (
        <View className="items-center gap-1 pb-2">
          <Celebration />
          <Text role="heading" variant="hero" className="text-center">
            {t('order.going')}
          </Text>
          <Text tone="muted" className="max-w-[280px] text-center">
            {t('order.ready', { count })}
          </Text>
        </View>
      ) : (
        <Notice icon="check-circle" tone="good" title={t('order.confirmed')} />
      )}
      {hasTickets && <SpareTickets order={order} heldTickets={heldTickets} />}
      <OrderSummary order={order}>
        <ListRow
          icon="export-variant"
          title={t('order.invite')}
          onPress={() => void share(order.event.title, `/events/${eventId}`)}
        />
      </OrderSummary>
    </Screen>
  );
}
