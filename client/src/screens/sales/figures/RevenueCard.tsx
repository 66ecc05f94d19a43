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
import { View } from 'react-native';
import { Card, Chip, Text } from '../../../components';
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

const GRAINS = ['day', 'hour'] as const;

export function RevenueCard({ event, tiers, sales }: SalesProps): ReactNode {
  const { t } = useTranslation('sales');
  const { money, price, number } = useFormat();
  const { currency, timeZone } = event;
  const bars = useSalesBars(currency);
  const [grain, setGrain] = useState<(typeof GRAINS)[number]>('day');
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
            label={t(`chart.${grain}`)}
            formatValue={number}
            height={88}
            bars={
              grain === 'day'
                ? salesByDay([sales.days], dayIn(until, timeZone)).map(bars.ofDays)
                : salesByHour(minutes ?? {}, until, timeZone).map((hour) =>
                    bars.ofHour(hour, timeZone),
                  )
            }
          />
          <View className="-my-1.5 flex-row justify-center">
            {GRAINS.map((each) => (
              <Chip
                key={each}
                label={t(`by.${each}`)}
                isSelected={each === grain}
                disabled={!minutes && each === 'hour'}
                onPress={() => setGrain(each)}
              />
            ))}
          </View>
        </>
      ) : (
        <Text tone="muted">{isClosed ? t('noSales') : t('noSalesYet')}</Text>
      )}
    </Card>
  );
}
