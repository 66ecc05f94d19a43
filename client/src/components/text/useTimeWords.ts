import { DAY, HOUR, MINUTE } from '@footlight/domain';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../locales/format';

interface TimeWords {
  /** 45 min, 22 h, 3 days */
  duration(milliseconds: number): string;
  /** just now, 5 min ago, 3 h ago, and then the date */
  ago(instant: Date, now: Date): string;
}

export function useTimeWords(): TimeWords {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    duration(milliseconds) {
      if (milliseconds < HOUR)
        return t('duration.minutes', { count: Math.max(1, Math.floor(milliseconds / MINUTE)) });
      if (milliseconds <= 2 * DAY)
        return t('duration.hours', { count: Math.floor(milliseconds / HOUR) });
      return t('duration.days', { count: Math.floor(milliseconds / DAY) });
    },
    ago(instant, now) {
      const elapsed = now.getTime() - instant.getTime();
      if (elapsed < MINUTE) return t('ago.now');
      if (elapsed < HOUR) return t('ago.minutes', { count: Math.floor(elapsed / MINUTE) });
      if (elapsed < DAY) return t('ago.hours', { count: Math.floor(elapsed / HOUR) });
      return format.date(instant, undefined, { day: 'numeric', month: 'short' });
    },
  };
}
