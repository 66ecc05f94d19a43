import { hasDoorWork, salesTotalsOf, type LiveEvent } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useEventSales } from '../../../services/sales/figures';
import { useAppNavigation } from '../../navigation';

const TOOLS = [
  { screen: 'Sales', icon: 'chart-bar', needsOpenDoor: false },
  { screen: 'DoorScanner', icon: 'qrcode-scan', needsOpenDoor: true },
  { screen: 'DoorStaff', icon: 'account-group-outline', needsOpenDoor: true },
  { screen: 'GuestList', icon: 'clipboard-list-outline', needsOpenDoor: true },
  { screen: 'EventDetail', icon: 'eye-outline', needsOpenDoor: false },
] as const;

export function ToolRows({ event, now }: { event: LiveEvent; now: Date }): ReactNode {
  const { t } = useTranslation(['events', 'sales']);
  const format = useFormat();
  const navigation = useAppNavigation();
  const sales = useEventSales(event.id).data;
  const { sold, netCents } = salesTotalsOf(sales);
  const salesSummary = t('sales:dashboard.sold', {
    sold: format.number(sold),
    amount: format.price(netCents, event.currency),
  });
  const tools = TOOLS.filter(({ needsOpenDoor }) => !needsOpenDoor || hasDoorWork(event, now));
  return (
    <ListGroup>
      {tools.map(({ screen, icon }) => (
        <ListRow
          key={screen}
          icon={icon}
          title={t(`overview.tools.${screen}`)}
          subtitle={screen === 'Sales' && sales ? salesSummary : undefined}
          onPress={() => navigation.navigate(screen, { eventId: event.id })}
        />
      ))}
    </ListGroup>
  );
}
