import {
  dayIn,
  isEventClosed,
  lastHourOfSales,
  salesByDay,
  salesByHour,
  salesTotalsOf,
  type EventSales,
  type LiveEvent,
  type TicketTier,
} from '@footlight/domain';
import { max } from 'date-fns/max';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '../../../components';
import { BarChart } from '../../../components/chart/BarChart';
import { useFormat } from '../../../locales/format';
import { useNow } from '../../../provider/now';
import { useSalesMinutes } from '../../../services/sales/figures';
import { Headline } from '../Headline';
import { useSalesBars } from '../useSalesBars';

export interface SalesProps {
  event: LiveEvent;
  tiers: TicketTier[];
  sales: EventSales | null;
}

export function RevenueCard({ event, tiers, sales }: SalesProps): ReactNode {
  const { t } = useTranslation('sales');
  const { money, price, number } = useFormat();
  const { currency, timeZone } = event;
  const bars = useSalesBars(currency);
  const [barInterval, setBarInterval] = useState<'day' | 'hour'>('day');
  const otherInterval = barInterval === 'day' ? 'hour' : 'day';
  const now = useNow();
  const isClosed = isEventClosed(event, now);
  const lastSaleAt = sales?.lastSaleAt ?? now;
  // A sale can be newer than this device's last look at its clock.
  const until = isClosed ? lastSaleAt : max([now, lastSaleAt]);
  const minutes = useSalesMinutes(event.id, until);

  const { netCents, sold } = salesTotalsOf(sales);
  const seats = tiers.reduce((sum, { quantity }) => sum + quantity, 0);
  const soldText = t('soldOf', { sold: number(sold), seats: number(seats) });
  const pace = minutes && !isClosed ? lastHourOfSales(minutes, until) : null;
  const gained =
    pace &&
    (pace.cents > 0
      ? price(pace.cents, currency)
      : t('tickets', { count: pace.tickets, number: number(pace.tickets) }));

  return (
    <Card>
      <Headline
        label={t('netRevenue')}
        figure={money(netCents, currency)}
        gain={pace?.tickets ? t('pace', { amount: gained }) : null}
        detail={pace?.tickets === 0 && sold > 0 ? `${soldText} · ${t('quietHour')}` : soldText}
      />
      {sales?.days ? (
        <>
          <BarChart
            label={t(`chart.${barInterval}`)}
            formatValue={number}
            height={88}
            bars={
              barInterval === 'day'
                ? salesByDay([sales.days], dayIn(until, timeZone)).map(bars.ofDays)
                : salesByHour(minutes ?? {}, until, timeZone).map((hour) =>
                    bars.ofHour(hour, timeZone),
                  )
            }
          />
          <Button
            look="link"
            className="absolute right-0 top-0"
            label={t(`by.${otherInterval}`)}
            disabled={!minutes && otherInterval === 'hour'}
            onPress={() => setBarInterval(otherInterval)}
          />
        </>
      ) : (
        <Text tone="muted">{isClosed ? t('noSales') : t('noSalesYet')}</Text>
      )}
    </Card>
  );
}
