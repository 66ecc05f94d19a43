import { getSupportRequester, type Conversation } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Loaded, Text } from '../../../components';
import { useConversation } from '../../../services/chat/conversations';
import { UNSAVED } from '../../../services/core/live';
import { useReplyOutbox } from '../../../services/support/replyOutbox';
import type { SectionProps } from '../../admin/ConsoleSection';
import { ListAndDetail } from '../../admin/ListAndDetail';
import { Composer } from '../../chat/Composer';
import { useAppNavigation } from '../../navigation';
import { AgentActions } from './AgentActions';
import { AgentMessages } from './AgentMessages';
import { SupportStatePill } from './SupportStatePill';
import { useSupportList } from './useSupportList';

function ChatHeader({ chat }: { chat: Conversation }): ReactNode {
  const { t } = useTranslation('support');
  const { navigate } = useAppNavigation();
  const { id, name } = getSupportRequester(chat);
  return (
    <Card className="mx-4 flex-row flex-wrap items-center">
      <View className="shrink grow gap-1">
        <Text variant="card">{name}</Text>
        <SupportStatePill chat={chat} />
      </View>
      <Button look="link" label={t('desk.account')} onPress={() => navigate('LookUp', { id })} />
      <AgentActions chat={chat} />
    </Card>
  );
}

function ChatPane({ conversationId }: { conversationId: string }): ReactNode {
  const outbox = useReplyOutbox(conversationId);
  return (
    <Loaded source={useConversation(conversationId, UNSAVED)}>
      {(chat) => (
        <>
          <ChatHeader chat={chat} />
          <AgentMessages chat={chat} outbox={outbox} />
          <Card className="mx-4 mb-4">
            <Composer conversationId={conversationId} outbox={outbox} />
          </Card>
        </>
      )}
    </Loaded>
  );
}

export function SupportSection(section: SectionProps): ReactNode {
  return (
    <ListAndDetail
      {...section}
      {...useSupportList()}
      detailScrolls={false}
      renderDetail={(id) => <ChatPane conversationId={id} />}
    />
  );
}
