import { distanceKm, type LiveEvent } from '@footlight/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../locales/format';
import { useSearchArea } from '../../services/places/area';

interface EventWords {
  /** $25, Free, or Sold out */
  price(offer: LiveEvent['offer'] | null, currency: string): string;
  /** The Kiln · 2 km */
  venue(event: LiveEvent): string;
}

/** Further off than this, the city says more than the distance. */
const NEARBY_KM = 100;

export function useEventWords(): EventWords {
  const { t } = useTranslation('events');
  const format = useFormat();
  const area = useSearchArea();
  return {
    price(offer, currency) {
      if (typeof offer === 'string') return t(`offer.${offer}`);
      return offer ? format.price(offer, currency) : t('free');
    },
    venue(event) {
      const km = area ? Math.max(1, Math.round(distanceKm(area.point, event))) : Infinity;
      const where = km <= NEARBY_KM ? t('km', { km }) : event.city.name;
      return [event.venueName, where].filter(Boolean).join(' · ');
    },
  };
}
