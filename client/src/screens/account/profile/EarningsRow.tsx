import { sumAmounts } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useRuntime } from '../../../provider/runtime';
import { usePendingEarnings } from '../../../services/payments/earnings';
import { usePayoutAccount } from '../../../services/payments/payoutAccount';
import { useAppNavigation } from '../../navigation';

export function EarningsRow(): ReactNode {
  const { t } = useTranslation('account');
  const { navigate } = useAppNavigation();
  const { currency } = useRuntime().settings;
  const format = useFormat();
  const dueCents = sumAmounts(usePendingEarnings(usePayoutAccount().standing).data ?? []);
  return (
    <ListRow
      icon="cash-multiple"
      title={t('menu.earnings')}
      value={dueCents > 0 ? t('menu.due', { amount: format.money(dueCents, currency) }) : undefined}
      onPress={() => navigate('Earnings')}
    />
  );
}
