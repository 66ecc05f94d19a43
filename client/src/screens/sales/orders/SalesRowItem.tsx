import type { SalesRow } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Pill, Text, useTimeWords } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useAppNavigation } from '../../navigation';

export function SalesRowItem({ row, now }: { row: SalesRow; now: Date }): ReactNode {
  const { t } = useTranslation('sales');
  const { money } = useFormat();
  const { ago } = useTimeWords();
  const navigation = useAppNavigation();
  const kind = row.cents > 0 ? 'paid' : 'free';
  const isVoid = row.refundedQty === row.qty;
  const facts = [
    `${row.qty} × ${row.tierName}`,
    row.refundedQty > 0 && !isVoid && t(`order.${kind}.someVoid`, { number: row.refundedQty }),
    ago(row.soldAt, now),
  ];

  const worth = (): ReactNode => {
    if (isVoid) return <Pill label={t(`order.${kind}.void`)} />;
    if (kind === 'free')
      return <Pill tone="trust" label={row.isGuest ? t('orders.guest') : t('orders.free')} />;
    return (
      <Text variant="strong" tone="good" tabular>
        +{money(row.cents - row.refundedCents, row.currency)}
      </Text>
    );
  };

  return (
    <ListRow
      title={row.buyerName ?? t('orders.formerUser')}
      subtitle={facts.filter(Boolean).join(' · ')}
      trailing={worth()}
      onPress={() => navigation.navigate('SalesOrder', { orderId: row.id })}
    />
  );
}
