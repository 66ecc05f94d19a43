import { isHoldLive, type Order } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Skeleton } from '../../../components';
import { LoadedScreen } from '../../../components/layout/LoadedScreen';
import { useNow } from '../../../provider/now';
import { useOrder } from '../../../services/tickets/orders';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { EndedOrder } from './EndedOrder';
import { HeldOrder } from './HeldOrder';
import { PaidOrder } from './PaidOrder';

function OrderByState({ order }: { order: Order }): ReactNode {
  const now = useNow(1000);
  if (order.state === 'paid') return <PaidOrder order={order} />;
  return isHoldLive(order, now) ? <HeldOrder order={order} /> : <EndedOrder order={order} />;
}

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactNode {
  const { t } = useTranslation('tickets');
  const navigation = useAppNavigation();
  return (
    <LoadedScreen
      title={t('order.title')}
      source={useOrder(route.params.orderId)}
      skeleton={<Skeleton heights={[160, 300]} />}
      empty={
        <EmptyState
          icon="magnify-close"
          title={t('order.missingTitle')}
          body={t('order.missingBody')}
          action={{ label: t('mine.title'), onPress: () => navigation.replace('MyTickets') }}
        />
      }
    >
      {(order) => <OrderByState order={order} />}
    </LoadedScreen>
  );
}
