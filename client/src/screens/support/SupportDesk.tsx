import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, Segments, useTimeWords } from '../../components';
import { useNow } from '../../provider/now';
import { SUPPORT_QUEUES, useSupportQueue, type SupportQueue } from '../../services/support/queues';
import type { SectionProps } from '../admin/ConsoleSection';
import { ListAndDetail } from '../admin/ListAndDetail';
import { AgentChat, askerName, CaseState } from './AgentChat';

export function SupportDesk(section: SectionProps): ReactNode {
  const { t } = useTranslation(['support', 'chat']);
  const [queue, setQueue] = useState<SupportQueue>('waiting');
  const chats = useSupportQueue(queue);
  const words = useTimeWords();
  const now = useNow();
  return (
    <ListAndDetail
      {...section}
      source={chats}
      detailScrolls={false}
      header={
        <Segments
          value={queue}
          onChange={setQueue}
          options={SUPPORT_QUEUES.map((value) => ({ value, label: t(`desk.${value}`) }))}
        />
      }
      empty={
        <EmptyState
          icon="check-all"
          tone="good"
          title={t('desk.emptyTitle')}
          body={t('desk.emptyBody')}
        />
      }
      rowOf={(chat) => ({
        title: askerName(chat),
        subtitle: chat.lastBody || t('chat:photo'),
        value: words.ago(chat.waitingSince ?? chat.lastMessageAt, now),
        badge: <CaseState chat={chat} />,
      })}
      renderDetail={(id) => <AgentChat conversationId={id} />}
    />
  );
}

export function SupportInboxScreen(): ReactNode {
  const { t } = useTranslation('support');
  const [selectedId, setSelectedId] = useState<string>();
  return (
    <Screen title={t('desk.title')} scrolls={false}>
      <SupportDesk selectedId={selectedId} onSelect={setSelectedId} />
    </Screen>
  );
}
