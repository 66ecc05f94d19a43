import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, Loaded, Tappable, Text } from '../../components';
import { ConsolePage } from './ConsolePage';
import type { SectionProps } from './ConsoleSection';
import { useIsDesk } from './useIsDesk';

interface Row {
  title: string;
  subtitle?: string;
  /** At the end of the first line: an age or an amount. */
  value?: string;
  badge?: ReactNode;
}

interface Props<Item> extends SectionProps {
  source: {
    data: Item[] | undefined;
    error: Error | null;
    refetch(): unknown;
    hasMore?: boolean;
    loadMore?(): void;
  };
  /** Above the list: filters or a search field. */
  header?: ReactNode;
  empty: ReactNode;
  rowOf(item: Item): Row;
  /** Given the id, since a decided case leaves the list while it is still open. */
  renderDetail(id: string, item: Item | undefined): ReactNode;
  /** False for a detail that scrolls itself, as a chat does. */
  detailScrolls?: boolean;
}

function ListEntry({
  title,
  subtitle,
  value,
  badge,
  isOpen,
  onPress,
}: Row & { isOpen: boolean; onPress(): void }): ReactNode {
  return (
    <Tappable
      aria-pressed={isOpen}
      onPress={onPress}
      className={`gap-1 rounded-control border-2 bg-surface p-3 ${isOpen ? 'border-accent-ink' : 'border-transparent'}`}
    >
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
    </Tappable>
  );
}

/** Side by side on a desk, and one at a time in a narrow window. */
export function ListAndDetail<Item extends { id: string }>({
  source,
  header,
  empty,
  rowOf,
  renderDetail,
  detailScrolls = true,
  selectedId,
  onSelect,
}: Props<Item>): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const isDesk = useIsDesk();
  const detail =
    selectedId &&
    renderDetail(
      selectedId,
      source.data?.find(({ id }) => id === selectedId),
    );
  return (
    <View className="flex-1 flex-row">
      {(isDesk || !selectedId) && (
        <View className={isDesk ? 'w-[380px]' : 'flex-1'}>
          <ConsolePage>
            {header}
            <Loaded source={source} empty={empty}>
              {(items) => (
                <View className="gap-2">
                  {items.map((item) => (
                    <ListEntry
                      key={item.id}
                      {...rowOf(item)}
                      isOpen={item.id === selectedId}
                      onPress={() => onSelect(item.id)}
                    />
                  ))}
                </View>
              )}
            </Loaded>
            {source.hasMore && (
              <Button
                look="quiet"
                label={t('common:showMore')}
                onPress={() => source.loadMore?.()}
              />
            )}
          </ConsolePage>
        </View>
      )}
      {selectedId ? (
        <View key={selectedId} className="flex-1">
          {!isDesk && (
            <Button
              look="link"
              icon="arrow-left"
              className="self-start"
              label={t('backToList')}
              onPress={() => onSelect(undefined)}
            />
          )}
          {detailScrolls ? <ConsolePage>{detail}</ConsolePage> : detail}
        </View>
      ) : (
        isDesk &&
        Boolean(source.data?.length) && (
          <EmptyState
            icon="cursor-default-click-outline"
            tone="muted"
            title={t('choose.title')}
            body={t('choose.body')}
          />
        )
      )}
    </View>
  );
}
