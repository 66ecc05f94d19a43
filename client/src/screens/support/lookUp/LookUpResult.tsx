import { MAX_LOOK_UP_RESULTS, type Booking, type Order } from '@footlight/domain';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Icon, ListGroup, ListRow, Loaded, Pill, Text } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useLookUp } from '../../../services/support/lookUp';
import { BookingStatePill } from '../../bookings/BookingStatePill';
import { usePartyName } from '../../bookings/usePartyName';
import { useAppNavigation } from '../../navigation';
import { AccountCard } from './AccountCard';

function BookingRow({ booking }: { booking: Booking }): ReactNode {
  const format = useFormat();
  const getPartyName = usePartyName();
  const { navigate } = useAppNavigation();
  const total = format.money(booking.totalCents, booking.currency);
  return (
    <ListRow
      title={`${getPartyName(booking, 'customer')} · ${getPartyName(booking, 'entertainer')}`}
      subtitle={`${format.date(booking.startAt, booking.timeZone)} · ${total}`}
      trailing={
        <>
          <BookingStatePill state={booking.state} />
          <Icon name="chevron-right" />
        </>
      }
      onPress={() => navigate('BookingDetail', { bookingId: booking.id })}
    />
  );
}

function OrderRow({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('support', { keyPrefix: 'lookUp' });
  const format = useFormat();
  const { navigate } = useAppNavigation();
  const isPaid = order.state === 'paid';
  const details = [format.date(order.createdAt), format.money(order.totalCents, order.currency)];
  if (isPaid && order.refundedQty > 0) details.push(t('refunded', { count: order.refundedQty }));
  return (
    <ListRow
      title={`${order.event.title} · ${order.qty} × ${order.tierName}`}
      subtitle={details.join(' · ')}
      trailing={
        <>
          <Pill tone={isPaid ? 'good' : 'muted'} label={t(`order.${order.state}`)} />
          {order.paidAt && <Icon name="chevron-right" />}
        </>
      }
      onPress={order.paidAt ? () => navigate('SalesOrder', { orderId: order.id }) : undefined}
    />
  );
}

export function LookUpResult({ text }: { text: string }): ReactNode {
  const { t } = useTranslation('support');
  const findings = useLookUp(text, useIsFocused());
  return (
    <Loaded source={findings}>
      {({ user, bookings, orders }) => (
        <>
          {user && <AccountCard user={user} onRevoked={() => findings.refetch()} />}
          {bookings.length > 0 && (
            <ListGroup title={t('lookUp.bookings')}>
              {bookings.map((booking) => (
                <BookingRow key={booking.id} booking={booking} />
              ))}
            </ListGroup>
          )}
          {orders.length > 0 && (
            <ListGroup title={t('lookUp.orders')}>
              {orders.map((order) => (
                <OrderRow key={order.id} order={order} />
              ))}
            </ListGroup>
          )}
          {[bookings, orders].some(({ length }) => length === MAX_LOOK_UP_RESULTS) && (
            <Text variant="caption">{t('lookUp.truncated', { max: MAX_LOOK_UP_RESULTS })}</Text>
          )}
          {!user && bookings.length + orders.length === 0 && (
            <EmptyState icon="magnify-close" title={t('lookUp.nothing')} body={t('lookUp.hint')} />
          )}
        </>
      )}
    </Loaded>
  );
}
