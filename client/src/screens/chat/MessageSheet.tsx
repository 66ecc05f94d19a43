import type { Message } from '@footlight/domain';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Picture, Sheet, toast, type IconName } from '../../components';

interface Props {
  message: Message;
  onClose(): void;
  extra?: { label: string; icon: IconName; onPress(): void };
}

export function MessageSheet({ message, onClose, extra }: Props): ReactNode {
  const { t } = useTranslation('chat');
  const closeAnd = (next: () => unknown) => () => {
    onClose();
    next();
  };
  return (
    <Sheet isOpen title={t(message.imageKey ? 'photo' : 'message')} onClose={onClose}>
      {message.imageKey && (
        <Picture
          mediaKey={message.imageKey}
          label={t('photo')}
          fit="contain"
          className="h-[420px] rounded-card"
        />
      )}
      {message.body ? (
        <Button
          look="quiet"
          icon="content-copy"
          label={t('copy')}
          onPress={closeAnd(() => setStringAsync(message.body).then(() => toast.done(t('copied'))))}
        />
      ) : null}
      {extra && <Button look="quiet" {...extra} onPress={closeAnd(extra.onPress)} />}
    </Sheet>
  );
}
