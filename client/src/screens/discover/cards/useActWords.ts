import type { ActSummary, Rate, Service } from '@footlight/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../locales/format';
import { useRuntime } from '../../../provider/runtime';

interface ActWords {
  /** DJ, MC */
  kinds(act: Pick<ActSummary, 'categories'>): string;
  /** 3 km, or the act's city when it is far away */
  place(act: ActSummary): string;
  price(cents: number): string;
  /** $100/h, or $1,200 */
  rate(rate: Rate): string;
  /** Sound and lights included · 2 hours or more */
  terms(service: Service): string;
  /** 4.9 */
  average(ratingAvg: number): string;
}

const FAR_KM = 150;

export function useActWords(): ActWords {
  const { t } = useTranslation(['discover', 'common']);
  const format = useFormat();
  const { currency } = useRuntime().settings;
  const price = (cents: number): string => format.price(cents, currency);
  return {
    kinds: ({ categories }) => categories.map((each) => t(`common:categories.${each}`)).join(', '),
    place({ distanceKm, cityName }) {
      if (distanceKm === null || distanceKm > FAR_KM) return cityName;
      return distanceKm < 1 ? t('underOneKm') : t('km', { km: Math.round(distanceKm) });
    },
    price,
    rate: ({ rateType, rateCents }) =>
      rateType === 'hourly' ? t('common:perHour', { price: price(rateCents) }) : price(rateCents),
    terms: ({ description, minHours }) =>
      [description, minHours && t('services.minimum', { count: minHours })]
        .filter(Boolean)
        .join(' · '),
    average: (ratingAvg) =>
      format.number(ratingAvg, { minimumFractionDigits: 1, maximumFractionDigits: 1 }),
  };
}
