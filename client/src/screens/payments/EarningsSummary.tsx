import { sumAmounts } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AmountRow, Card, Divider, Text } from '../../components';
import { BarChart } from '../../components/chart/BarChart';
import { useFormat } from '../../locales/format';
import { useRuntime } from '../../provider/runtime';
import { CHART_MONTHS, type Earnings } from '../../services/payments/earnings';

export function EarningsSummary({ pending, months }: Earnings): ReactNode {
  const { t } = useTranslation('payments');
  const { money, price, day } = useFormat();
  const { currency } = useRuntime().settings;
  const upcoming = sumAmounts(pending.filter(({ status }) => status === 'upcoming'));
  const sent = sumAmounts(months);
  return (
    <Card>
      <View>
        <Text variant="caption">{t('earnings.paidOut', { months: CHART_MONTHS })}</Text>
        <Text variant="hero" tabular>
          {money(sent, currency)}
        </Text>
      </View>
      {sent > 0 && (
        <BarChart
          label={t('earnings.chart')}
          formatValue={(cents) => price(cents, currency)}
          bars={months.map(({ month, amountCents }) => ({
            key: month,
            label: day(month, { month: 'short' }),
            value: amountCents,
            text: `${day(month, { month: 'long', year: 'numeric' })} · ${money(amountCents, currency)}`,
          }))}
        />
      )}
      <Divider />
      <AmountRow
        label={t('earnings.owed')}
        amount={money(sumAmounts(pending) - upcoming, currency)}
      />
      {upcoming > 0 && (
        <AmountRow label={t('earnings.expected')} amount={money(upcoming, currency)} />
      )}
    </Card>
  );
}
