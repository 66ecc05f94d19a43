import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { askToConfirm, Button, IconButton } from '../../components';
import { useAction } from '../../services/core/actions';

export function BlockButton({ userId, name }: { userId: string; name: string }): ReactNode {
  const { t } = useTranslation('chat', { keyPrefix: 'block' });
  const setBlocked = useAction('chat', 'setBlocked');
  const confirmBlock = async (): Promise<void> => {
    const isConfirmed = await askToConfirm({
      title: t('title', { name }),
      body: t('body'),
      confirmLabel: t('action'),
    });
    if (isConfirmed) setBlocked.mutate({ userId, isBlocked: true });
  };
  return <IconButton icon="cancel" label={t('person', { name })} onPress={confirmBlock} />;
}

export function UnblockButton({
  userId,
  look,
}: {
  userId: string;
  look: 'quiet' | 'link';
}): ReactNode {
  const { t } = useTranslation('chat');
  const setBlocked = useAction('chat', 'setBlocked');
  return (
    <Button
      look={look}
      label={t('block.undo')}
      isBusy={setBlocked.isPending}
      onPress={() => setBlocked.mutate({ userId, isBlocked: false })}
    />
  );
}
