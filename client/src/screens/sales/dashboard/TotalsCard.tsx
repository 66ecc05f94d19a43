import {
  dayIn,
  salesByDay,
  salesTotalsOf,
  shiftDay,
  type EventSales,
  type LiveEvent,
} from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components';
import { BarChart } from '../../../components/chart/BarChart';
import { useFormat } from '../../../locales/format';
import { useNow } from '../../../provider/now';
import { useRuntime } from '../../../provider/runtime';
import { Headline } from '../Headline';
import { useSalesBars } from '../useSalesBars';

const CHART_DAYS = 14;

interface Props {
  sales: EventSales[];
  /** At least one. */
  events: LiveEvent[];
}

export function TotalsCard({ sales, events }: Props): ReactNode {
  const { t } = useTranslation('sales');
  const { money, price, number } = useFormat();
  const { currency } = useRuntime().settings;
  const bars = useSalesBars(currency);
  const daysOfEvents = sales.map(({ days = {} }) => days);
  const now = useNow();
  // Sales are counted by each venue's day, so today is the day at the venue furthest east.
  const today = [
    ...events.map(({ timeZone }) => dayIn(now, timeZone)),
    ...daysOfEvents.flatMap(Object.keys),
  ].reduce((latest, day) => (day > latest ? day : latest));
  const days = salesByDay(daysOfEvents, today, shiftDay(today, 1 - CHART_DAYS));
  const todayCents = days.at(-1)?.cents ?? 0;
  const { netCents, sold } = salesTotalsOf(...sales);
  return (
    <Card>
      <Headline
        label={t('netRevenue')}
        figure={money(netCents, currency)}
        gain={todayCents > 0 ? t('dashboard.today', { amount: price(todayCents, currency) }) : null}
        detail={
          sales.length > 0
            ? t('dashboard.across', { count: sales.length, sold: number(sold) })
            : t('noSalesYet')
        }
      />
      {days.some(({ tickets }) => tickets > 0) && (
        <BarChart
          label={t('chart.day')}
          height={72}
          bars={days.map(bars.ofDays)}
          formatValue={number}
        />
      )}
    </Card>
  );
}
