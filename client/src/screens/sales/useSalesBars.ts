import type { DaysTakings, Takings } from '@footlight/domain';
import { useTranslation } from 'react-i18next';
import type { Bar } from '../../components/chart/BarChart';
import { useFormat } from '../../locales/format';

interface SalesBars {
  ofDays(takings: DaysTakings): Bar;
  ofHour(takings: Takings & { startAt: Date }, timeZone: string): Bar;
}

export function useSalesBars(currency: string): SalesBars {
  const { t } = useTranslation('sales');
  const format = useFormat();
  const shortDay = (day: string): string => format.day(day, { day: 'numeric', month: 'short' });
  const valued = (when: string, { tickets, cents }: Takings): Pick<Bar, 'value' | 'text'> => ({
    value: tickets,
    text: [
      when,
      t('tickets', { count: tickets, number: format.number(tickets) }),
      format.price(cents, currency),
    ].join(' · '),
  });
  return {
    ofDays({ firstDay, lastDay, ...takings }) {
      const when =
        firstDay === lastDay ? format.day(lastDay) : `${shortDay(firstDay)} – ${shortDay(lastDay)}`;
      return { key: lastDay, label: shortDay(lastDay), ...valued(when, takings) };
    },
    ofHour: ({ startAt, ...takings }, timeZone) => ({
      key: startAt.toISOString(),
      label: format.date(startAt, timeZone, { hour: 'numeric' }),
      ...valued(format.time(startAt, timeZone), takings),
    }),
  };
}
