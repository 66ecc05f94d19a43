import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, LongList } from '../../../components';
import { useIsOnline } from '../../../provider/online';
import type { NearbyEventPages } from '../../../services/events/nearby';
import { EventCard } from './EventCard';

export function EventList({ pages }: { pages: NearbyEventPages }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const refresh = (): void => {
    setIsRefreshing(true);
    void pages.refetch().finally(() => setIsRefreshing(false));
  };
  return (
    <LongList
      data={pages.data}
      renderItem={({ item }) => <EventCard event={item} />}
      onEndReached={pages.loadMore}
      onRefresh={refresh}
      // Offline, the refetch is paused until the connection returns.
      refreshing={isRefreshing && isOnline}
      ListFooterComponent={
        pages.hasMore ? (
          <Button
            needsNetwork
            look="link"
            label={t('showMore')}
            isBusy={pages.isLoadingMore}
            onPress={pages.loadMore}
          />
        ) : null
      }
    />
  );
}
