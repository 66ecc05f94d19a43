import { getChatPartner, type Conversation, type Message } from '@footlight/domain';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, IconButton, Notice, Screen } from '../../components';
import { LoadedScreen } from '../../components/layout/LoadedScreen';
import { useAccount } from '../../provider/account';
import { useConversation, useMessages, useReadMark } from '../../services/chat/conversations';
import { useOutbox } from '../../services/chat/outbox';
import { useCall } from '../../services/core/actions';
import { useAppNavigation, type ScreenProps } from '../navigation';
import { BlockButton, UnblockButton } from './BlockButtons';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { PinnedAct, PinnedBooking } from './PinnedRows';

function OpenChat({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('chat');
  const account = useAccount();
  const { navigate } = useAppNavigation();
  const call = useCall();
  const { id: conversationId, bookingId } = conversation;
  const messages = useMessages(conversationId);
  const outbox = useOutbox(conversationId, (message) =>
    call('chat', 'send', { ...message, conversationId }),
  );
  useReadMark(conversation, useIsFocused());

  const partner = getChatPartner(conversation, account.id);
  const name = partner?.name ?? t('formerUser');
  const isMine = ({ authorId }: Message): boolean => authorId === account.id;
  const lastReceived = messages.data?.find((message) => !isMine(message) && !message.wasRemoved);
  const wasRecentlyMasked = messages.data?.slice(0, 3).some(({ wasMasked }) => wasMasked);
  const reportMessage = ({ id }: Message): void =>
    navigate('Report', { targetType: 'message', targetId: id, conversationId });
  const reportButton = lastReceived && (
    <IconButton
      icon="flag-outline"
      label={t('report')}
      onPress={() => reportMessage(lastReceived)}
    />
  );

  if (partner && account.blockedUserIds.includes(partner.id))
    return (
      <Screen
        title={name}
        actions={reportButton}
        footer={<UnblockButton look="quiet" userId={partner.id} />}
      >
        {bookingId && <PinnedBooking bookingId={bookingId} />}
        <EmptyState icon="cancel" title={t('block.done', { name })} body={t('block.body')} />
      </Screen>
    );

  return (
    <Screen
      title={name}
      scrolls={false}
      actions={
        <>
          {reportButton}
          {partner && <BlockButton userId={partner.id} name={name} />}
        </>
      }
      footer={
        partner ? (
          <Composer conversationId={conversationId} outbox={outbox} />
        ) : (
          <Notice icon="account-off-outline" tone="muted" text={t('partnerDeleted')} />
        )
      }
    >
      <View className="gap-2 px-4 pb-1">
        {bookingId ? (
          <PinnedBooking bookingId={bookingId} />
        ) : (
          partner?.isAct && <PinnedAct act={partner} />
        )}
        {wasRecentlyMasked && <Notice icon="shield-lock" text={t('whyMasked')} />}
      </View>
      <MessageList
        messages={messages}
        outbox={outbox}
        isMine={isMine}
        getAction={(message) =>
          isMine(message)
            ? null
            : { label: t('report'), icon: 'flag-outline', onPress: () => reportMessage(message) }
        }
        empty={
          <EmptyState
            icon="shield-lock"
            tone="trust"
            title={t('sayHello', { name })}
            body={t('whyMasked')}
          />
        }
      />
    </Screen>
  );
}

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactNode {
  const { t } = useTranslation('chat');
  return (
    <LoadedScreen title={t('title')} source={useConversation(route.params.conversationId)}>
      {(conversation) => <OpenChat key={conversation.id} conversation={conversation} />}
    </LoadedScreen>
  );
}
