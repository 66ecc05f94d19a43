import type { PaymentProgress } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow, Divider } from '../../components';
import { useFormat } from '../../locales/format';

export function itemLine({ qty, itemName }: Pick<PaymentProgress, 'qty' | 'itemName'>): string {
  return qty > 1 ? `${qty} × ${itemName}` : itemName;
}

export function BillLines({ bill }: { bill: PaymentProgress }): ReactNode {
  const { t } = useTranslation('payments');
  const { money } = useFormat();
  const { amountCents, feeCents, currency } = bill;
  return (
    <>
      <AmountRow label={itemLine(bill)} amount={money(amountCents - feeCents, currency)} />
      {feeCents > 0 && <AmountRow label={t('bill.fee')} amount={money(feeCents, currency)} />}
      <Divider />
      <AmountRow isTotal label={t('bill.total')} amount={money(amountCents, currency)} />
    </>
  );
}
