import i18next from 'i18next';
import { useDisputes } from '../../services/bookings/bookings';
import type { ConsoleSection } from '../admin/ConsoleSection';
import { DisputesSection } from './console/DisputesSection';

export const consoleSections: ConsoleSection[] = [
  {
    name: 'disputes',
    icon: 'scale-balance',
    title: () => i18next.t('bookings:console.title'),
    useWaiting: () => useDisputes('open').data?.length ?? 0,
    Body: DisputesSection,
  },
];
