import type { Message } from '@footlight/domain';
import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Picture, Sheet, toast, type IconName } from '../../components';

export interface MessageAction {
  label: string;
  icon: IconName;
  onPress(): void;
}

interface Props {
  message: Message;
  action?: MessageAction | null;
  onClose(): void;
}

export function MessageSheet({ message, action, onClose }: Props): ReactNode {
  const { t } = useTranslation('chat');

  const copyText = async (): Promise<void> => {
    onClose();
    await setStringAsync(message.body);
    toast.done(t('copied'));
  };
  const runAction = (): void => {
    onClose();
    action?.onPress();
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
        <Button look="quiet" icon="content-copy" label={t('copy')} onPress={copyText} />
      ) : null}
      {action && (
        <Button look="quiet" icon={action.icon} label={action.label} onPress={runAction} />
      )}
    </Sheet>
  );
}
