import type { SalesRow } from '@footlight/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider, Loaded, LongList, Skeleton } from '../../../components';
import { useNow } from '../../../provider/now';
import type { LivePages } from '../../../services/core/livePages';
import { SalesRowItem } from './SalesRowItem';

/** One long card of orders, loaded as it scrolls. */
export function SalesRowList({
  rows,
  empty,
}: {
  rows: LivePages<SalesRow>;
  empty: ReactNode;
}): ReactNode {
  const now = useNow();
  return (
    <Loaded
      source={rows}
      empty={empty}
      skeleton={<Skeleton className="px-4 pt-1" heights={[64, 64, 64, 64]} />}
    >
      {(data) => (
        <LongList
          data={data}
          onEndReached={rows.loadMore}
          ItemSeparatorComponent={null}
          renderItem={({ item, index }) => (
            <View
              className={`bg-surface px-4 ${index === 0 ? 'rounded-t-card' : ''} ${index === data.length - 1 ? 'rounded-b-card' : ''}`}
            >
              {index > 0 && <Divider />}
              <SalesRowItem row={item} now={now} />
            </View>
          )}
        />
      )}
    </Loaded>
  );
}
