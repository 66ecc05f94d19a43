import { HOUR, quoteBooking, type Rate } from '@footlight/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../locales/format';
import { useRuntime } from '../../../provider/runtime';

type RateWords = Record<'price' | 'rate' | 'commission' | 'takeHome' | 'total', string>;

/** What a rate means for both sides: for one gig, or for one hour of it. */
export function useRateWords(): (rate: Rate) => RateWords {
  const { t } = useTranslation();
  const format = useFormat();
  const { currency } = useRuntime().settings;
  return ({ rateType, rateCents }) => {
    const { payoutCents, totalCents } = quoteBooking({
      rateType,
      rateCents,
      startAt: new Date(0),
      endAt: new Date(HOUR),
    });
    const each = (price: string): string =>
      rateType === 'hourly' ? t('perHour', { price }) : price;
    const exact = (cents: number): string => each(format.money(cents, currency));
    return {
      price: each(format.price(rateCents, currency)),
      rate: exact(rateCents),
      commission: exact(payoutCents - rateCents),
      takeHome: exact(payoutCents),
      total: exact(totalCents),
    };
  };
}
