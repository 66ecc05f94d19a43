import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow, Card, Divider } from '../../components';
import { useFormat } from '../../locales/format';

interface Props {
  grossCents: number;
  refundedCents: number;
  currency: string;
}

export function NetCard({ grossCents, refundedCents, currency }: Props): ReactNode {
  const { t } = useTranslation('sales');
  const { money } = useFormat();
  return (
    <Card>
      <AmountRow label={t('gross')} amount={money(grossCents, currency)} />
      <AmountRow label={t('refunded')} amount={money(refundedCents, currency)} />
      <Divider />
      <AmountRow isTotal label={t('net')} amount={money(grossCents - refundedCents, currency)} />
    </Card>
  );
}
