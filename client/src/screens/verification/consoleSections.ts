import i18next from 'i18next';
import { useCases } from '../../services/verification/submissions';
import type { ConsoleSection } from '../admin/ConsoleSection';
import { CaseQueue } from './console/CaseQueue';

export const consoleSections: ConsoleSection[] = [
  {
    name: 'verification',
    icon: 'card-account-details-outline',
    title: () => i18next.t('verification:queue.title'),
    useWaiting: () => useCases('pending').data?.length ?? 0,
    Body: CaseQueue,
  },
];
