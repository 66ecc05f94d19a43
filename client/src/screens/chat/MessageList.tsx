import { dayIn, type Message } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Loaded, Skeleton, Text } from '../../components';
import { useFormat } from '../../locales/format';
import type { Outbox } from '../../services/chat/outbox';
import type { LivePages } from '../../services/core/livePages';
import { Bubble } from './Bubble';
import { MessageSheet, type MessageAction } from './MessageSheet';

interface Props {
  /** Newest first. */
  messages: LivePages<Message>;
  outbox: Outbox;
  empty?: ReactNode;
  isMine(message: Message): boolean;
  /** What a tapped message offers besides Copy. */
  getAction?(message: Message): MessageAction | null;
}

export function MessageList({ messages, outbox, empty, isMine, getAction }: Props): ReactNode {
  const { t } = useTranslation('chat');
  const format = useFormat();
  const [selected, setSelected] = useState<Message | null>(null);
  const getDay = (message?: Message): string | undefined =>
    message && dayIn(message.sentAt, format.timeZone);
  const unsent = outbox.outgoing.filter(
    ({ key }) => !messages.data?.some((stored) => stored.key === key),
  );

  const unsentBubbles = (
    <View>
      {unsent.map((message) => (
        <Bubble
          key={message.key}
          isMine
          message={message}
          hasAlert={message.hasFailed}
          caption={t(message.hasFailed ? 'failed' : 'sending')}
          onPress={message.hasFailed ? () => outbox.retry(message) : undefined}
        />
      ))}
    </View>
  );

  return (
    <View className="flex-1">
      <Loaded
        source={messages}
        empty={unsent.length === 0 && empty}
        skeleton={<Skeleton className="p-4" heights={[48, 64, 48]} />}
      >
        {(stored) => (
          <FlatList
            inverted
            tabIndex={0}
            data={stored}
            keyExtractor={({ id }) => id}
            onEndReached={messages.loadMore}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 8 }}
            ListHeaderComponent={unsentBubbles}
            renderItem={({ item, index }) => (
              <View>
                {getDay(item) !== getDay(stored[index + 1]) && (
                  <Text variant="label" tone="muted" className="py-3 text-center">
                    {format.date(item.sentAt)}
                  </Text>
                )}
                <Bubble
                  message={item}
                  isMine={isMine(item)}
                  caption={format.time(item.sentAt)}
                  onPress={item.wasRemoved ? undefined : () => setSelected(item)}
                />
              </View>
            )}
          />
        )}
      </Loaded>
      {selected && (
        <MessageSheet
          message={selected}
          action={getAction?.(selected)}
          onClose={() => setSelected(null)}
        />
      )}
    </View>
  );
}
