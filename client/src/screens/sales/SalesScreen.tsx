import { eventPhase, hasDoorWork, type LiveEvent } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Button, Loaded, Screen, Segments, Skeleton } from '../../components';
import { useNow } from '../../provider/now';
import { combineLive } from '../../services/core/combineLive';
import { useAttendance } from '../../services/door/attendance';
import { useEventTiers, useOwnEvent } from '../../services/events/events';
import { useEventSales } from '../../services/sales/figures';
import { ShareEventButton } from '../events/ShareEventButton';
import { WithEvent } from '../events/WithEvent';
import { useAppNavigation, type ScreenProps } from '../navigation';
import { AttendanceView } from './attendance/AttendanceView';
import { SalesView } from './figures/SalesView';
import { LiveMark } from './LiveMark';
import { ExportButton } from './orders/ExportButton';
import { OrdersView } from './orders/OrdersView';

const VIEWS = ['sales', 'attendance', 'orders'] as const;
const SKELETON = <Skeleton heights={[280, 170, 72]} />;

function EventFigures({
  event,
  view,
}: {
  event: LiveEvent;
  view: (typeof VIEWS)[number];
}): ReactNode {
  const { t } = useTranslation(['sales', 'door']);
  const navigation = useAppNavigation();
  const tiers = useEventTiers(event.id);
  const sales = useEventSales(event.id);
  const attendance = useAttendance(event.id);
  const now = useNow();
  const isAwaitingFirstSale = eventPhase(event, now) === 'onSale' && sales.data === null;
  const scanButton = hasDoorWork(event, now) && (
    <Button
      icon="qrcode-scan"
      label={t('door:scanTickets')}
      onPress={() => navigation.navigate('DoorScanner', { eventId: event.id })}
    />
  );

  const viewAction = view === 'orders' ? sales.data && <ExportButton event={event} /> : scanButton;

  return (
    <Screen
      scrolls={false}
      title={event.title}
      offlineText={t('offline')}
      actions={<LiveMark source={view === 'attendance' ? attendance : sales} />}
      footer={isAwaitingFirstSale ? <ShareEventButton event={event} /> : viewAction}
    >
      <View className="px-4 pb-3 pt-1">
        <Segments
          options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={(chosen) => navigation.setParams({ view: chosen })}
        />
      </View>
      {view === 'orders' ? (
        <OrdersView event={event} />
      ) : (
        <ScrollView
          key={view}
          tabIndex={0}
          showsVerticalScrollIndicator={false}
          contentContainerClassName="grow gap-3 px-4 pb-6"
        >
          {view === 'sales' ? (
            <Loaded source={combineLive({ tiers, sales }, (parts) => parts)} skeleton={SKELETON}>
              {(parts) => <SalesView event={event} {...parts} />}
            </Loaded>
          ) : (
            <Loaded
              source={combineLive({ tiers, attendance }, (parts) => parts)}
              skeleton={SKELETON}
            >
              {(parts) => <AttendanceView event={event} {...parts} />}
            </Loaded>
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

export function SalesScreen({ route }: ScreenProps<'Sales'>): ReactNode {
  const { t } = useTranslation('sales');
  const view = VIEWS.find((each) => each === route.params.view) ?? 'sales';
  return (
    <WithEvent title={t(`views.${view}`)} source={useOwnEvent(route.params.eventId)}>
      {(event) => <EventFigures event={event} view={view} />}
    </WithEvent>
  );
}
