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
  const upcomingCents = sumAmounts(pending.filter(({ status }) => status === 'upcoming'));
  const owedCents = sumAmounts(pending) - upcomingCents;
  const sentCents = sumAmounts(months);
  const headline =
    sentCents > 0
      ? { label: t('earnings.paidOut', { months: CHART_MONTHS }), amountCents: sentCents }
      : { label: t('earnings.toCome'), amountCents: owedCents + upcomingCents };
  return (
    <Card>
      <View>
        <Text variant="caption">{headline.label}</Text>
        <Text variant="hero" tabular>
          {money(headline.amountCents, currency)}
        </Text>
      </View>
      {sentCents > 0 && (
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
      <AmountRow label={t('earnings.owed')} amount={money(owedCents, currency)} />
      {upcomingCents > 0 && (
        <AmountRow label={t('earnings.expected')} amount={money(upcomingCents, currency)} />
      )}
    </Card>
  );
}
