import { getSupportRequester, type Conversation } from '@footlight/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, EmptyState, Segments, useTimeWords } from '../../../components';
import { useNow } from '../../../provider/now';
import {
  SUPPORT_QUEUES,
  useSupportQueue,
  type SupportQueue,
} from '../../../services/support/queues';
import type { QueueListProps } from '../../admin/QueueList';
import { SupportStatePill } from './SupportStatePill';

/** The list of support chats, shared by the console and the app's Support inbox. */
export function useSupportList(): Omit<QueueListProps<Conversation>, 'selectedId' | 'onSelect'> {
  const { t } = useTranslation(['support', 'chat']);
  const [queue, setQueue] = useState<SupportQueue>('waiting');
  const { ago } = useTimeWords();
  const now = useNow();
  return {
    source: useSupportQueue(queue),
    header: (
      <Segments
        value={queue}
        onChange={setQueue}
        options={SUPPORT_QUEUES.map((value) => ({ value, label: t(`desk.${value}`) }))}
      />
    ),
    empty: (
      <EmptyState
        icon="check-all"
        tone="good"
        title={t('desk.emptyTitle')}
        body={t('desk.emptyBody')}
      />
    ),
    rowOf(chat) {
      const { name, pictureKey } = getSupportRequester(chat);
      return {
        title: name,
        subtitle: chat.lastBody || t('chat:photo'),
        value: ago(chat.waitingSince ?? chat.lastMessageAt, now),
        leading: <Avatar name={name} mediaKey={pictureKey} />,
        badge: chat.supportState === 'taken' && <SupportStatePill chat={chat} />,
      };
    },
  };
}
