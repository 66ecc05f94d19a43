import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Text } from '../../components';
import { useFormat } from '../../locales/format';
import { useAction } from '../../services/core/actions';
import { Bubble } from '../chat/Bubble';

/** Opens on a tap and never by itself, since each reading is logged. */
export function ChatEvidence(grounds: { reportId?: string; bookingId?: string }): ReactNode {
  const { t } = useTranslation('support');
  const format = useFormat();
  const { data, mutate, isPending } = useAction('support', 'readEvidence');
  if (!data)
    return (
      <Button
        look="quiet"
        icon="eye-outline"
        label={t('evidence.read')}
        isBusy={isPending}
        onPress={() => mutate(grounds)}
      />
    );
  const first = data.messages[0];
  return (
    <View className="rounded-card border border-slate p-4">
      <Text variant="card">{t(first ? 'evidence.title' : 'evidence.none')}</Text>
      {data.messages.map((message) => (
        <Bubble
          key={message.id}
          message={message}
          isMine={message.authorId !== first?.authorId}
          caption={`${data.people[message.authorId]?.name ?? ''} · ${format.dateTime(message.sentAt)}`}
        />
      ))}
    </View>
  );
}
