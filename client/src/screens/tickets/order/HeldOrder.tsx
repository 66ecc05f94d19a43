import type { Order } from '@footlight/domain';
import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Screen, Text } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useIsOnline } from '../../../provider/online';
import { useAppNavigation } from '../../navigation';
import { HoldCountdown } from '../HoldCountdown';
import { useReleaseOrder } from '../useReleaseOrder';
import { OrderSummary } from './OrderSummary';

export function HeldOrder({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('tickets');
  const navigation = useAppNavigation();
  const { money } = useFormat();
  const { confirmRelease, isPending } = useReleaseOrder(order.id);
  // Offline nothing can be released, so the hold is left to run out.
  usePreventRemove(useIsOnline(), async ({ data }) => {
    if (await confirmRelease()) navigation.dispatch(data.action);
  });

  const footer = (
    <>
      <Button
        needsNetwork
        icon="lock"
        label={t('hold.pay', { total: money(order.totalCents, order.currency) })}
        onPress={() => navigation.navigate('Checkout', { kind: 'order', id: order.id })}
      />
      <Button
        look="link"
        label={t('hold.release')}
        isBusy={isPending}
        onPress={() => void confirmRelease()}
      />
    </>
  );
  return (
    <Screen title={t('order.title')} footer={footer}>
      <Card>
        <HoldCountdown order={order} />
        <Text variant="caption">{t('hold.explained')}</Text>
      </Card>
      <OrderSummary order={order} />
    </Screen>
  );
}
