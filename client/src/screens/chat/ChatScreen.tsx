import { otherParticipant, type Conversation, type Message } from '@footlight/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  askToConfirm,
  Button,
  EmptyState,
  IconButton,
  Loaded,
  Notice,
  Screen,
} from '../../components';
import { useAccount } from '../../provider/account';
import { useConversation, useMessages, useReadMark } from '../../services/chat/conversations';
import { useOutbox } from '../../services/chat/outbox';
import { useAction, useCall } from '../../services/core/actions';
import { useAppNavigation, type ScreenProps } from '../navigation';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { MessageSheet } from './MessageSheet';
import { PinnedBooking } from './PinnedBooking';

function OpenChat({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('chat');
  const me = useAccount();
  const navigation = useAppNavigation();
  const call = useCall();
  const conversationId = conversation.id;
  const messages = useMessages(conversationId);
  const outbox = useOutbox(conversationId, (message) =>
    call('chat', 'send', { ...message, conversationId }),
  );
  const blocking = useAction('chat', 'setBlocked');
  const [chosen, setChosen] = useState<Message | null>(null);
  useReadMark(conversation, useIsFocused());

  const userId = otherParticipant(conversation, me.id) ?? '';
  const name = conversation.people[userId]?.name ?? t('formerUser');
  const isBlocked = me.blockedUserIds.includes(userId);
  const theirLast = messages.data?.find(({ authorId }) => authorId === userId);
  const report = ({ id }: Message): void =>
    navigation.navigate('Report', { targetType: 'message', targetId: id, conversationId });
  const block = async (): Promise<void> => {
    if (
      await askToConfirm({
        title: t('block.title', { name }),
        body: t('block.body'),
        confirmLabel: t('block.action'),
      })
    ) {
      blocking.mutate({ userId, isBlocked: true });
    }
  };

  return (
    <Screen
      title={name}
      scrolls={false}
      actions={
        <>
          {theirLast && (
            <IconButton icon="flag-outline" label={t('report')} onPress={() => report(theirLast)} />
          )}
          {!isBlocked && (
            <IconButton icon="cancel" label={t('block.person', { name })} onPress={block} />
          )}
        </>
      }
      footer={
        isBlocked ? (
          <Button
            look="quiet"
            needsNetwork
            label={t('block.undo')}
            isBusy={blocking.isPending}
            onPress={() => blocking.mutate({ userId, isBlocked: false })}
          />
        ) : (
          <Composer conversationId={conversationId} outbox={outbox} />
        )
      }
    >
      <View className="gap-2 px-4 pb-1">
        {conversation.bookingId && <PinnedBooking bookingId={conversation.bookingId} />}
        {!isBlocked && messages.data?.slice(0, 3).some(({ wasMasked }) => wasMasked) && (
          <Notice icon="shield-lock" text={t('whyMasked')} />
        )}
      </View>
      {isBlocked ? (
        <EmptyState icon="cancel" title={t('block.done', { name })} body={t('block.body')} />
      ) : (
        <MessageList
          messages={messages}
          outbox={outbox}
          isMine={({ authorId }) => authorId === me.id}
          pressOf={(message) => (message.wasRemoved ? undefined : () => setChosen(message))}
          empty={
            <EmptyState
              icon="shield-lock"
              tone="trust"
              title={t('sayHello', { name })}
              body={t('whyMasked')}
            />
          }
        />
      )}
      {chosen && (
        <MessageSheet
          message={chosen}
          onClose={() => setChosen(null)}
          extra={
            chosen.authorId === userId
              ? { label: t('report'), icon: 'flag-outline', onPress: () => report(chosen) }
              : undefined
          }
        />
      )}
    </Screen>
  );
}

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactNode {
  const conversation = useConversation(route.params.conversationId);
  if (conversation.data)
    return <OpenChat key={conversation.data.id} conversation={conversation.data} />;
  return (
    <Screen>
      <Loaded source={conversation}>{() => null}</Loaded>
    </Screen>
  );
}
