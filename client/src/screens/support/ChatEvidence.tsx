import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '../../components';
import { useFormat } from '../../locales/format';
import { useAction } from '../../services/core/actions';
import { Bubble } from '../chat/Bubble';

interface Props {
  reportId?: string;
  bookingId?: string;
  reportedMessageId?: string;
}

/** Opens on a tap and never by itself, since each reading is logged. */
export function ChatEvidence({ reportId, bookingId, reportedMessageId }: Props): ReactNode {
  const { t } = useTranslation('support');
  const format = useFormat();
  const { data, mutate, isPending } = useAction('support', 'readEvidence');
  if (!data)
    return (
      <Button
        needsNetwork
        look="quiet"
        icon="eye-outline"
        label={t('evidence.read')}
        isBusy={isPending}
        onPress={() => mutate({ reportId, bookingId })}
      />
    );
  const [firstMessage] = data.messages;
  return (
    <View className="rounded-card border border-slate p-4">
      <Text variant="card">{t(firstMessage ? 'evidence.title' : 'evidence.none')}</Text>
      {data.messages.map((message) => {
        const isReported = message.id === reportedMessageId;
        const byline = `${data.people[message.authorId]?.name ?? ''} · ${format.dateTime(message.sentAt)}`;
        return (
          <Bubble
            key={message.id}
            message={message}
            isMine={message.authorId !== firstMessage?.authorId}
            hasAlert={isReported}
            caption={isReported ? `${t('evidence.reported')} · ${byline}` : byline}
          />
        );
      })}
    </View>
  );
}
