import type { Conversation } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components';
import { useIsOnline } from '../../../provider/online';
import { useAction } from '../../../services/core/actions';

interface Props {
  chat: Conversation;
  onClosed?(): void;
}

export function AgentActions({
  chat: { id: conversationId, supportState },
  onClosed,
}: Props): ReactNode {
  const { t } = useTranslation('support');
  const isOnline = useIsOnline();
  const take = useAction('support', 'take');
  const close = useAction('support', 'close');
  return (
    <View className="flex-row gap-2">
      {supportState !== 'closed' && (
        <Button
          look="quiet"
          label={t('desk.close')}
          isBusy={close.isPending}
          disabled={!isOnline}
          onPress={() => close.mutate({ conversationId }, { onSuccess: () => onClosed?.() })}
        />
      )}
      {supportState === 'waiting' && (
        <Button
          label={t('desk.take')}
          isBusy={take.isPending}
          disabled={!isOnline}
          onPress={() => take.mutate({ conversationId })}
        />
      )}
    </View>
  );
}
