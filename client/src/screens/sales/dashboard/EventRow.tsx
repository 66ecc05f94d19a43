import { salesTotalsOf, type EventSales, type LiveEvent } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Picture, Tappable, Text } from '../../../components';
import { useFormat } from '../../../locales/format';
import { EventStatusPill } from '../../events/EventStatusPill';
import { useAppNavigation } from '../../navigation';

export function EventRow({ event, sales }: { event: LiveEvent; sales?: EventSales }): ReactNode {
  const { t } = useTranslation('sales');
  const format = useFormat();
  const navigation = useAppNavigation();
  const { sold, netCents } = salesTotalsOf(sales);
  return (
    <Tappable
      className="flex-row items-center gap-3 py-3"
      onPress={() => navigation.navigate('EventOverview', { eventId: event.id })}
    >
      <Picture mediaKey={event.posterKey} className="h-[72px] w-[72px] rounded-control" />
      <View className="flex-1 gap-0.5">
        <Text variant="card" numberOfLines={2}>
          {event.title}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {[format.date(event.startAt, event.timeZone), event.venueName]
            .filter(Boolean)
            .join(' · ')}
        </Text>
        <View className="mt-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <EventStatusPill event={event} />
          {sales && event.status !== 'cancelled' && (
            <Text variant="label" tabular>
              {t('dashboard.sold', {
                sold: format.number(sold),
                amount: format.price(netCents, event.currency),
              })}
            </Text>
          )}
        </View>
      </View>
    </Tappable>
  );
}
