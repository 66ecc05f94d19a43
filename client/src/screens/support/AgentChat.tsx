import type { Conversation, Message } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Loaded, Pill, Text } from '../../components';
import { useConversation, useMessages } from '../../services/chat/conversations';
import { useOutbox } from '../../services/chat/outbox';
import { useAction, useCall } from '../../services/core/actions';
import { UNSAVED } from '../../services/core/live';
import { Composer } from '../chat/Composer';
import { MessageList } from '../chat/MessageList';
import { MessageSheet } from '../chat/MessageSheet';
import { useAppNavigation } from '../navigation';

const TONES = { waiting: 'warn', taken: 'trust', answered: 'good', closed: 'muted' } as const;

export function askerName({ people }: Conversation): string {
  return Object.values(people)[0]?.name ?? '';
}

export function CaseState({
  chat: { supportState, agentName },
}: {
  chat: Conversation;
}): ReactNode {
  const { t } = useTranslation('support');
  return (
    supportState && (
      <Pill tone={TONES[supportState]} label={t(`desk.${supportState}`, { name: agentName })} />
    )
  );
}

export function AgentChat({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation('support');
  const navigation = useAppNavigation();
  const call = useCall();
  const conversation = useConversation(conversationId, UNSAVED);
  const messages = useMessages(conversationId, UNSAVED);
  const outbox = useOutbox(conversationId, (message) =>
    call('support', 'reply', { ...message, conversationId }),
  );
  const take = useAction('support', 'take');
  const close = useAction('support', 'close');
  const [chosen, setChosen] = useState<Message | null>(null);
  const lookUp = (id?: string): void => navigation.push('Admin', { section: 'lookUp', id });

  return (
    <Loaded source={conversation}>
      {(chat) => (
        <>
          <Card className="mx-4 flex-row flex-wrap items-center">
            <View className="shrink grow gap-1">
              <Text variant="card">{askerName(chat)}</Text>
              <CaseState chat={chat} />
            </View>
            <View className="shrink flex-row flex-wrap gap-2">
              <Button
                look="quiet"
                label={t('desk.account')}
                onPress={() => lookUp(chat.participantIds[0])}
              />
              {chat.supportState !== 'closed' && (
                <Button
                  look="quiet"
                  label={t('desk.close')}
                  isBusy={close.isPending}
                  onPress={() => close.mutate({ conversationId })}
                />
              )}
              {chat.supportState === 'waiting' && (
                <Button
                  label={t('desk.take')}
                  isBusy={take.isPending}
                  onPress={() => take.mutate({ conversationId })}
                />
              )}
            </View>
          </Card>
          <MessageList
            messages={messages}
            outbox={outbox}
            empty={null}
            isMine={({ authorId }) => !chat.participantIds.includes(authorId)}
            pressOf={(message) => () => setChosen(message)}
          />
          <Card className="mx-4 mb-4">
            <Composer conversationId={conversationId} outbox={outbox} />
          </Card>
          {chosen && (
            <MessageSheet
              message={chosen}
              onClose={() => setChosen(null)}
              extra={
                chosen.link
                  ? {
                      label: t(`desk.open.${chosen.link.kind}`),
                      icon: 'magnify',
                      onPress: () => lookUp(chosen.link?.id),
                    }
                  : undefined
              }
            />
          )}
        </>
      )}
    </Loaded>
  );
}
