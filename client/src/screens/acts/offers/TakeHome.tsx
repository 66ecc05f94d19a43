import type { Rate } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AmountRow, Card, Divider, Text } from '../../../components';
import { useRateWords } from './useRateWords';

export function TakeHome(props: Rate): ReactNode {
  const { t } = useTranslation('acts');
  const { rate, commission, takeHome, total } = useRateWords()(props);
  return (
    <Card>
      <AmountRow label={t('service.yourRate')} amount={rate} />
      <AmountRow label={t('service.commission')} amount={commission} />
      <Divider />
      <AmountRow isTotal tone="good" label={t('service.takeHome')} amount={takeHome} />
      <Text variant="caption">{t('service.customerPays', { total })}</Text>
    </Card>
  );
}
