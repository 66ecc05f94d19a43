import i18next from 'i18next';
import { useFailedMoney } from '../../services/payments/failedMoney';
import type { ConsoleSection } from '../admin/ConsoleSection';
import { FailedMoneyQueue } from './FailedMoneyQueue';

export const consoleSections: ConsoleSection[] = [
  {
    name: 'money',
    icon: 'cash-sync',
    title: () => i18next.t('payments:queue.title'),
    useWaiting: () => useFailedMoney().data?.length ?? 0,
    Body: FailedMoneyQueue,
  },
];
