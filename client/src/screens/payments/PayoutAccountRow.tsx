import type { PayoutAccount } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListRow } from '../../components';
import { useLinkPayoutAccount } from '../../services/payments/payoutAccount';

export function LinkAccountButton({ look }: { look: 'main' | 'quiet' }): ReactNode {
  const { t } = useTranslation('payments');
  const link = useLinkPayoutAccount();
  return (
    <Button
      needsNetwork
      look={look}
      icon="bank"
      label={t('account.link')}
      isBusy={link.isPending}
      onPress={link.mutate}
    />
  );
}

export function PayoutAccountRow({ account }: { account: PayoutAccount }): ReactNode {
  const { t } = useTranslation('payments');
  const link = useLinkPayoutAccount();
  return (
    <ListRow
      icon="bank"
      title={account.label}
      subtitle={t('account.title')}
      value={t(link.isPending ? 'account.opening' : 'account.change')}
      onPress={() => link.isPending || link.mutate()}
    />
  );
}
