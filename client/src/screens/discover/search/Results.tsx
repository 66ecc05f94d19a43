import { ACT_SORTS, type Point } from '@footlight/domain';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded, LongList, Segments, Skeleton } from '../../../components';
import { useActSearch } from '../../../services/discover/search';
import { ActCard } from '../cards/ActCard';
import type { FilterProps } from './filterState';
import { MoreResults } from './MoreResults';
import { NoResults } from './NoResults';

interface Props extends FilterProps {
  near: Point;
  onReset(): void;
}

export function Results({
  near,
  filters: { listsAll, ...filters },
  onChange,
  onReset,
}: Props): ReactNode {
  const { t } = useTranslation('discover');
  const found = useActSearch({ ...filters, near }, useIsFocused());
  const sorts = (
    <View className="pb-3">
      <Segments
        options={ACT_SORTS.map((value) => ({ value, label: t(`sort.${value}`) }))}
        value={filters.sort}
        onChange={(sort) => onChange({ sort })}
      />
    </View>
  );
  return (
    <View
      aria-busy={found.isOutdated}
      className="flex-1"
      style={{ opacity: found.isOutdated ? 0.6 : 1 }}
    >
      <LongList
        // Another search starts at the top. The sort is chosen there, and keeps its focus.
        key={JSON.stringify({ ...filters, near, sort: null })}
        data={found.data}
        extraData={found.isOutdated}
        renderItem={({ item }) => (
          <ActCard act={item} day={found.isOutdated ? undefined : filters.day} />
        )}
        onEndReached={found.loadMore}
        ListHeaderComponent={found.data?.length === 0 ? null : sorts}
        ListFooterComponent={<MoreResults found={found} />}
        ListEmptyComponent={
          <Loaded source={found} skeleton={<Skeleton heights={[270, 270]} />}>
            {() => <NoResults loosen={found.loosen} onChange={onChange} onReset={onReset} />}
          </Loaded>
        }
      />
    </View>
  );
}
