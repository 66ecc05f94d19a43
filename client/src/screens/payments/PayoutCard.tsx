import { earningOf, type PayoutSource } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow, Card, Text } from '../../components';
import { useFormat } from '../../locales/format';
import { usePayoutFor } from '../../services/payments/earnings';
import { usePayoutAccount } from '../../services/payments/payoutAccount';
import { EarningStatus } from './EarningStatus';
import { LinkAccountButton, PayoutAccountRow } from './PayoutAccountRow';

/** For the payee of a booking or an event: the payout's state, and the account it goes to. */
export function PayoutCard({ source }: { source: PayoutSource }): ReactNode {
  const { t } = useTranslation('payments');
  const { money } = useFormat();
  const payout = usePayoutFor(source);
  const account = usePayoutAccount();
  return (
    <Card>
      <AmountRow
        isTotal
        label={t('payout.title')}
        amount={payout ? money(payout.amountCents, payout.currency) : ''}
      />
      {payout ? (
        <EarningStatus earning={earningOf(payout, account.standing)} />
      ) : (
        <Text tone="muted">{t(`payout.rule.${source.kind}`)}</Text>
      )}
      {account.data && <PayoutAccountRow account={account.data} />}
      {account.data === null && <LinkAccountButton look="quiet" />}
    </Card>
  );
}
