import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, EmptyState, Loaded, LongList, Segments, Skeleton } from '../../../components';
import { useNearbyEvents, type EventFilters } from '../../../services/events/nearby';
import type { SearchArea } from '../../../services/places/area';
import { useAppNavigation } from '../../navigation';
import { EventCard } from './EventCard';
import { EventMap } from './EventMap';
import { FilterBar } from './FilterBar';

const NO_FILTERS: EventFilters = { dates: null, category: null };
const VIEWS = ['list', 'map'] as const;

export function NearbyEvents({ area }: { area: SearchArea }): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [filters, setFilters] = useState(NO_FILTERS);
  const nearby = useNearbyEvents(area, filters);
  const city = area.city.name;
  const search = JSON.stringify([area.point, filters]);
  const empty =
    filters.dates || filters.category ? (
      <EmptyState
        icon="calendar-search"
        title={t('browse.noMatch.title')}
        body={t('browse.noMatch.body', { city })}
        action={{ label: t('browse.noMatch.action'), onPress: () => setFilters(NO_FILTERS) }}
      />
    ) : (
      <EmptyState
        icon="ticket-confirmation-outline"
        title={t('browse.none.title', { city })}
        body={t('browse.none.body')}
        action={{
          label: t('browse.none.action'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
        }}
      />
    );
  return (
    <>
      <View className="flex-row items-center gap-3 px-4">
        <View className="flex-1">
          <Segments
            options={VIEWS.map((value) => ({ value, label: t(`browse.${value}`) }))}
            value={view}
            onChange={(next) => setView(next)}
          />
        </View>
        <Chip
          icon="qrcode"
          label={t('browse.myTickets')}
          onPress={() => navigation.navigate('MyTickets')}
        />
      </View>
      <FilterBar filters={filters} timeZone={area.city.timeZone} onChange={setFilters} />
      <Loaded
        source={nearby}
        empty={empty}
        skeleton={<Skeleton className="px-4" heights={[260, 260]} />}
      >
        {(events) =>
          view === 'map' ? (
            <EventMap
              key={search}
              area={area}
              events={events}
              onMore={nearby.hasMore ? nearby.loadMore : undefined}
            />
          ) : (
            <LongList
              key={search}
              data={events}
              renderItem={({ item }) => <EventCard event={item} />}
              onEndReached={nearby.loadMore}
            />
          )
        }
      </Loaded>
    </>
  );
}
