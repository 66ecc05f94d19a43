import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useAccount } from '../../../provider/account';
import { useCall } from '../../../services/core/actions';
import { ReasonSheet } from './ReasonSheet';

interface Props {
  userId: string;
  name: string;
  onRevoked?(): void;
}

export function RevokeButton({ userId, name, onRevoked }: Props): ReactNode {
  const { t } = useTranslation('verification');
  const call = useCall();
  const isOwn = useAccount().id === userId;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        needsNetwork
        look="danger"
        icon="shield-off-outline"
        className="self-start"
        label={t('revoke.action')}
        disabled={isOwn && t('errors.ownCase')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ReasonSheet
          deed="revoke"
          name={name}
          decide={(reason) => call('verification', 'revoke', { userId, reason }).then(onRevoked)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
