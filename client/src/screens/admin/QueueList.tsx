import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Loaded, Skeleton, Tappable, Text } from '../../components';
import type { LivePages } from '../../services/core/livePages';
import { ConsolePage } from './ConsolePage';

interface Row {
  title: string;
  subtitle?: string;
  /** At the end of the first line: an age or an amount. */
  value?: string;
  leading?: ReactNode;
  badge?: ReactNode;
}

export interface QueueListProps<Item> {
  source: Pick<LivePages<Item>, 'data' | 'error' | 'refetch' | 'hasMore' | 'loadMore'>;
  /** Filters, shown above the rows. */
  header?: ReactNode;
  empty: ReactNode;
  rowOf(item: Item): Row;
  selectedId?: string;
  onSelect(id: string): void;
}

function QueueRow({
  row: { title, subtitle, value, leading, badge },
  isSelected,
  onPress,
}: {
  row: Row;
  isSelected: boolean;
  onPress(): void;
}): ReactNode {
  return (
    <Tappable
      aria-pressed={isSelected}
      onPress={onPress}
      className={`flex-row gap-3 rounded-card border-2 bg-surface p-3.5 ${isSelected ? 'border-accent-ink' : 'border-transparent'}`}
    >
      {leading}
      <View className="flex-1 gap-1">
        <View className="flex-row items-baseline gap-2">
          <Text variant="strong" className="flex-1">
            {title}
          </Text>
          {value ? (
            <Text variant="caption" tabular>
              {value}
            </Text>
          ) : null}
        </View>
        {subtitle ? (
          <Text variant="caption" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {badge}
      </View>
    </Tappable>
  );
}

export function QueueList<Item extends { id: string }>({
  source,
  header,
  empty,
  rowOf,
  selectedId,
  onSelect,
}: QueueListProps<Item>): ReactNode {
  const { t } = useTranslation();
  return (
    <ConsolePage>
      {header}
      <Loaded source={source} empty={empty} skeleton={<Skeleton heights={[76, 76, 76]} />}>
        {(items) => (
          <View className="gap-2">
            {items.map((item) => (
              <QueueRow
                key={item.id}
                row={rowOf(item)}
                isSelected={item.id === selectedId}
                onPress={() => onSelect(item.id)}
              />
            ))}
          </View>
        )}
      </Loaded>
      {source.hasMore && <Button look="quiet" label={t('showMore')} onPress={source.loadMore} />}
    </ConsolePage>
  );
}
