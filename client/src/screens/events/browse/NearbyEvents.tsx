import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, EmptyState, Loaded, Segments, Skeleton } from '../../../components';
import { useNearbyEvents, type EventFilters } from '../../../services/events/nearby';
import type { SearchArea } from '../../../services/places/area';
import { useAppNavigation } from '../../navigation';
import { EventList } from './EventList';
import { EventMap } from './EventMap';
import { FilterBar } from './FilterBar';

const NO_FILTERS: EventFilters = { dates: null, category: null };
const VIEWS = ['list', 'map'] as const;
/** The list loads more on scrolling. The map shows all its pins at once. */
const MIN_EVENT_COUNTS = { list: 6, map: 200 };

export function NearbyEvents({ area }: { area: SearchArea }): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const [view, setView] = useState<(typeof VIEWS)[number]>('list');
  const [filters, setFilters] = useState(NO_FILTERS);
  const isFocused = useIsFocused();
  const nearby = useNearbyEvents(area, filters, { minCount: MIN_EVENT_COUNTS[view], isFocused });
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
              onMore={nearby.hasMore && !nearby.isLoadingMore ? nearby.loadMore : undefined}
            />
          ) : (
            <EventList key={search} pages={nearby} />
          )
        }
      </Loaded>
    </>
  );
}
