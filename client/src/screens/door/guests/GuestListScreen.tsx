import { eventSalesStop, salesTotalsOf, type LiveEvent } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, Notice, Screen } from '../../../components';
import { useNow } from '../../../provider/now';
import { useEventTiers, useOwnEvent } from '../../../services/events/events';
import { useEventSales } from '../../../services/sales/figures';
import { useGuestRows } from '../../../services/sales/rows';
import { WithEvent } from '../../events/WithEvent';
import type { ScreenProps } from '../../navigation';
import { SalesRowList } from '../../sales/orders/SalesRowList';
import { AddGuestSheet } from './AddGuestSheet';

function GuestList({ event }: { event: LiveEvent }): ReactNode {
  const { t } = useTranslation('door');
  const [isAdding, setIsAdding] = useState(false);
  const rows = useGuestRows(event);
  const tiers = useEventTiers(event.id).data;
  const { guests } = salesTotalsOf(useEventSales(event.id).data);
  const isStopped = eventSalesStop(event, useNow()) !== null;
  return (
    <Screen
      scrolls={false}
      title={t('guests.titleAt', { title: event.title })}
      footer={
        <Button
          needsNetwork
          icon="account-plus"
          label={t('guests.add')}
          disabled={isStopped ? t('guests.stopped') : !tiers}
          onPress={() => setIsAdding(true)}
        />
      }
    >
      {guests > 0 && (
        <View className="px-4 pb-2 pt-1">
          <Notice
            icon="account-star"
            title={t('guests.total', { count: guests })}
            text={t('guests.explains')}
          />
        </View>
      )}
      <SalesRowList
        rows={rows}
        empty={
          <EmptyState
            icon="account-star"
            title={t('guests.empty.title')}
            body={t('guests.empty.body')}
          />
        }
      />
      {tiers && (
        <AddGuestSheet
          eventId={event.id}
          tiers={tiers}
          isOpen={isAdding}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}

export function GuestListScreen({ route }: ScreenProps<'GuestList'>): ReactNode {
  const { t } = useTranslation('door');
  return (
    <WithEvent title={t('guests.title')} source={useOwnEvent(route.params.eventId)}>
      {(event) => <GuestList event={event} />}
    </WithEvent>
  );
}
