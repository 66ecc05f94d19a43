import { distanceKm, type LiveEvent } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Card, Chip, Tappable } from '../../../components';
import { useRuntime } from '../../../provider/runtime';
import { useMapTowns } from '../../../services/events/towns';
import type { SearchArea } from '../../../services/places/area';
import { useAppNavigation } from '../../navigation';
import { EventSummary } from '../EventSummary';
import { useEventWords } from '../useEventWords';

interface Props {
  area: SearchArea;
  events: LiveEvent[];
  /** Given while later events are not loaded yet. */
  onMore?(): void;
}

/** Wide enough for the neighbouring towns to give a bearing. */
const CLOSEST_VIEW_KM = 13;

export function EventMap({ area, events, onMore }: Props): ReactNode {
  const { t } = useTranslation('events');
  const { PinMap } = useRuntime().platform.map;
  const navigation = useAppNavigation();
  const words = useEventWords();
  const towns = useMapTowns(area.city);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const selected = events.filter(({ id }) => selectedIds.includes(id));
  const pins = events.map(({ id, lat, lng, title, posterKey, offer, fromPriceCents, currency }) => {
    const text = words.price(offer ?? fromPriceCents, currency);
    return { id, lat, lng, text, pictureKey: posterKey, label: `${title}, ${text}` };
  });
  return (
    <View className="mx-4 mb-3 mt-1 flex-1 overflow-hidden rounded-card">
      <PinMap
        centre={area.point}
        radiusKm={Math.max(CLOSEST_VIEW_KM, ...pins.map((pin) => distanceKm(area.point, pin)))}
        towns={towns}
        pins={pins}
        selectedIds={selectedIds}
        onSelect={setSelectedIds}
      />
      {onMore && (
        <View className="absolute left-3 top-2">
          <Chip icon="plus" label={t('map.later')} onPress={onMore} />
        </View>
      )}
      {selected.length > 0 && (
        <ScrollView
          className="absolute inset-x-0 bottom-0 max-h-[50%]"
          contentContainerClassName="gap-2 p-2"
        >
          {selected.map((event) => (
            <Tappable
              key={event.id}
              onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
            >
              <Card isFlush className="border border-slate p-2">
                <EventSummary event={event} place={words.venue(event)} />
              </Card>
            </Tappable>
          ))}
        </ScrollView>
      )}
    </View>
  );
}
