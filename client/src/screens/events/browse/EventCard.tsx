import { eventPhase, type LiveEvent } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Picture, Tappable, Text } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useNow } from '../../../provider/now';
import { useAppNavigation } from '../../navigation';
import { EventStatusPill } from '../EventStatusPill';
import { useEventWords } from '../useEventWords';

export function EventCard({ event }: { event: LiveEvent }): ReactNode {
  const { t } = useTranslation('events');
  const format = useFormat();
  const words = useEventWords();
  const navigation = useAppNavigation();
  const isRunning = eventPhase(event, useNow()) === 'running';
  const offer = event.offer ?? event.fromPriceCents;
  const acts = event.lineup.map(({ stageName }) => stageName).join(', ');
  return (
    <Tappable onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}>
      <Card isFlush>
        <Picture mediaKey={event.posterKey} className="aspect-[7/4] p-3">
          {isRunning && <EventStatusPill event={event} />}
        </Picture>
        <View className="gap-0.5 px-4 pb-3.5 pt-3">
          <Text variant="label" tone="accent-ink">
            {format.dateTime(event.startAt, event.timeZone)}
          </Text>
          <View className="flex-row items-baseline gap-3">
            <Text variant="card" numberOfLines={2} className="flex-1">
              {event.title}
            </Text>
            <Text variant="caption">
              {Number(offer) > 0 ? `${t('from')} ` : ''}
              <Text variant="card" tabular>
                {words.price(offer, event.currency)}
              </Text>
            </Text>
          </View>
          <Text variant="caption" numberOfLines={1}>
            {words.venue(event)} · {acts || t(`categories.${event.category}`)}
          </Text>
        </View>
      </Card>
    </Tappable>
  );
}
