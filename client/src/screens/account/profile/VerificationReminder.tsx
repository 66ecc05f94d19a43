import type { TradingRole } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components';
import { useAccount } from '../../../provider/account';
import { useAppNavigation } from '../../navigation';

export function VerificationReminder({ role }: { role: TradingRole }): ReactNode {
  const { t } = useTranslation('account');
  const { navigate } = useAppNavigation();
  const { verification } = useAccount();
  if (verification === 'verified') return null;
  return (
    <ListGroup>
      <ListRow
        icon={verification === 'pending' ? 'timer-sand' : 'shield-alert'}
        tone="warn"
        title={t(`verification.reminder.${verification}`)}
        subtitle={t(`roles.${role}.gate`)}
        onPress={() => navigate('Verification')}
      />
    </ListGroup>
  );
}
