import { getSupportRequester, type Conversation } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Screen } from '../../../components';
import { LoadedScreen } from '../../../components/layout/LoadedScreen';
import { useConversation } from '../../../services/chat/conversations';
import { UNSAVED } from '../../../services/core/live';
import { useReplyOutbox } from '../../../services/support/replyOutbox';
import { AdminOnly } from '../../admin/AdminOnly';
import { Composer } from '../../chat/Composer';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { AgentActions } from './AgentActions';
import { AgentMessages } from './AgentMessages';
import { SupportStatePill } from './SupportStatePill';

function AgentChat({ chat }: { chat: Conversation }): ReactNode {
  const { t } = useTranslation('support');
  const navigation = useAppNavigation();
  const outbox = useReplyOutbox(chat.id);
  const { id, name } = getSupportRequester(chat);
  return (
    <Screen
      title={name}
      scrolls={false}
      actions={
        <IconButton
          icon="account-search-outline"
          label={t('desk.account')}
          onPress={() => navigation.navigate('LookUp', { id })}
        />
      }
      footer={<Composer conversationId={chat.id} outbox={outbox} />}
    >
      <View className="flex-row flex-wrap items-center justify-between gap-2 px-4 pb-1">
        <SupportStatePill chat={chat} />
        <AgentActions chat={chat} onClosed={() => navigation.popTo('SupportInbox')} />
      </View>
      <AgentMessages chat={chat} outbox={outbox} />
    </Screen>
  );
}

export function AgentChatScreen({ route }: ScreenProps<'AgentChat'>): ReactNode {
  const { t } = useTranslation('admin');
  const conversation = useConversation(route.params.conversationId, UNSAVED);
  return (
    <AdminOnly>
      <LoadedScreen title={t('sections.support')} source={conversation}>
        {(chat) => <AgentChat key={chat.id} chat={chat} />}
      </LoadedScreen>
    </AdminOnly>
  );
}
