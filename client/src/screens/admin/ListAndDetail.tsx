import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '../../components';
import { ConsolePage } from './ConsolePage';
import type { SectionProps } from './ConsoleSection';
import { QueueList, type QueueListProps } from './QueueList';
import { useIsDesk } from './useIsDesk';

interface Props<Item> extends Omit<QueueListProps<Item>, keyof SectionProps>, SectionProps {
  /** `item` is undefined once a decided case has left the list. */
  renderDetail(id: string, item: Item | undefined): ReactNode;
  /** False for a detail that scrolls itself, as a chat does. */
  detailScrolls?: boolean;
}

/** Side by side in a wide window, and one at a time in a narrow one. */
export function ListAndDetail<Item extends { id: string }>({
  renderDetail,
  detailScrolls = true,
  ...list
}: Props<Item>): ReactNode {
  const { t } = useTranslation('admin');
  const isDesk = useIsDesk();
  const { source, selectedId } = list;
  const items = source.data ?? [];

  const renderPane = (id: string): ReactNode => {
    const detail = renderDetail(
      id,
      items.find((item) => item.id === id),
    );
    return (
      <View key={id} className="flex-1">
        {detailScrolls ? <ConsolePage>{detail}</ConsolePage> : detail}
      </View>
    );
  };

  if (!isDesk) return selectedId ? renderPane(selectedId) : <QueueList {...list} />;
  return (
    <View className="flex-1 flex-row">
      <View className="w-[352px]">
        <QueueList {...list} />
      </View>
      {selectedId ? renderPane(selectedId) : null}
      {!selectedId && items.length > 0 && (
        <EmptyState
          icon="cursor-default-click-outline"
          tone="muted"
          title={t('choose.title')}
          body={t('choose.body')}
        />
      )}
    </View>
  );
}
