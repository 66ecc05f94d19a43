import { supportConversationId } from '@footlight/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { IconButton, Notice, Pill, Screen, Sheet } from '../../components';
import { useAccount } from '../../provider/account';
import { useConversation, useMessages, useReadMark } from '../../services/chat/conversations';
import { useOutbox } from '../../services/chat/outbox';
import { useCall } from '../../services/core/actions';
import { Composer } from '../chat/Composer';
import { MessageList } from '../chat/MessageList';
import type { ScreenProps } from '../navigation';
import { CommonQuestions } from './CommonQuestions';

export function SupportScreen({ route }: ScreenProps<'Support'>): ReactNode {
  const { t } = useTranslation('support');
  const me = useAccount().id;
  const call = useCall();
  const id = supportConversationId(me);
  const conversation = useConversation(id).data;
  const messages = useMessages(id);
  const [isLinkSent, setIsLinkSent] = useState(false);
  const link = isLinkSent ? undefined : route.params;
  const outbox = useOutbox(
    id,
    (message) => call('support', 'ask', message).then(() => setIsLinkSent(true)),
    { bookingId: link?.bookingId, orderId: link?.orderId },
  );
  const [areQuestionsOpen, setAreQuestionsOpen] = useState(false);
  useReadMark(conversation, useIsFocused());

  return (
    <Screen
      title={t('title')}
      scrolls={false}
      actions={
        conversation !== null && (
          <IconButton
            icon="help-circle-outline"
            label={t('questions.title')}
            onPress={() => setAreQuestionsOpen(true)}
          />
        )
      }
      footer={
        <>
          {(link?.bookingId ?? link?.orderId) && (
            <Pill
              icon="paperclip"
              tone="trust"
              label={t(link?.bookingId ? 'attached.booking' : 'attached.order')}
            />
          )}
          <Composer conversationId={id} outbox={outbox} />
        </>
      }
    >
      {conversation !== undefined && (
        <View className="px-4 pb-1">
          <Notice
            icon="face-agent"
            text={t(`state.${conversation?.supportState ?? 'new'}`, {
              name: conversation?.agentName ?? t('title'),
            })}
          />
        </View>
      )}
      <MessageList
        messages={messages}
        outbox={outbox}
        isMine={({ authorId }) => authorId === me}

        empty={
          <ScrollView contentContainerClassName="p-4">
            <CommonQuestions title={t('questions.title')} />
          </ScrollView>
        }
      />
      <Sheet
        title={t('questions.title')}
        isOpen={areQuestionsOpen}
        onClose={() => setAreQuestionsOpen(false)}
      >
        <CommonQuestions />
      </Sheet>
    </Screen>
  );
}
