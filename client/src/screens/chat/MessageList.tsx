import { dayIn, type Message } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Loaded, Skeleton, Text } from '../../components';
import { useFormat } from '../../locales/format';
import type { Outbox } from '../../services/chat/outbox';
import type { LivePages } from '../../services/core/livePages';
import { Bubble } from './Bubble';

interface Props {
  /** Newest first. */
  messages: LivePages<Message>;
  outbox: Outbox;
  empty: ReactNode;
  isMine(message: Message): boolean;
  /** What a tap on the message does, if anything. */
  pressOf(message: Message): (() => void) | undefined;
}

export function MessageList({ messages, outbox, empty, isMine, pressOf }: Props): ReactNode {
  const { t } = useTranslation('chat');
  const format = useFormat();
  const dayOf = (message?: Message): string | undefined =>
    message && dayIn(message.sentAt, format.timeZone);
  const unsent = outbox.outgoing.filter(
    ({ key }) => !messages.data?.some((stored) => stored.key === key),
  );
  return (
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
          onEndReached={messages.loadMore}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 8 }}
          ListHeaderComponent={
            <View>
              {unsent.map((message) => (
                <Bubble
                  key={message.key}
                  isMine
                  message={message}
                  hasFailed={message.hasFailed}
                  caption={t(message.hasFailed ? 'failed' : 'sending')}
                  onPress={message.hasFailed ? () => outbox.retry(message) : undefined}
                />
              ))}
            </View>
          }
          renderItem={({ item, index }) => (
            <View>
              {dayOf(item) !== dayOf(stored[index + 1]) && (
                <Text variant="label" tone="muted" className="py-3 text-center">
                  {format.date(item.sentAt)}
                </Text>
              )}
              <Bubble
                message={item}
                isMine={isMine(item)}
                caption={format.time(item.sentAt)}
                onPress={pressOf(item)}
              />
            </View>
          )}
        />
      )}
    </Loaded>
  );
}
