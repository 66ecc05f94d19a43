import { isHoldLive } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded, Screen, Skeleton } from '../../../components';
import { useNow } from '../../../provider/now';
import { useOrder } from '../../../services/tickets/orders';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { EndedOrder } from './EndedOrder';
import { HeldOrder } from './HeldOrder';
import { PaidOrder } from './PaidOrder';

export function OrderScreen({ route }: ScreenProps<'Order'>): ReactNode {
  const { t } = useTranslation('tickets');
  const navigation = useAppNavigation();
  const now = useNow(1000);
  const source = useOrder(route.params.orderId);
  const order = source.data;
  if (order?.state === 'paid') return <PaidOrder order={order} />;
  if (order)
    return isHoldLive(order, now) ? <HeldOrder order={order} /> : <EndedOrder order={order} />;
  return (
    <Screen title={t('order.title')}>
      <Loaded
        source={source}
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
        {() => null}
      </Loaded>
    </Screen>
  );
}
