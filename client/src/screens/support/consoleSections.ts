import i18next from 'i18next';
import { useOpenReports, useSupportQueue } from '../../services/support/queues';
import type { ConsoleSection } from '../admin/ConsoleSection';
import { consoleSections as bookings } from '../bookings/consoleSections';
import { consoleSections as payments } from '../payments/consoleSections';
import { consoleSections as verification } from '../verification/consoleSections';
import { LookUpSection } from './LookUpSection';
import { overviewOf } from './Overview';
import { ReportsSection } from './ReportsSection';
import { SupportDesk } from './SupportDesk';

const queues: ConsoleSection[] = [
  {
    name: 'support',
    icon: 'face-agent',
    title: () => i18next.t('support:desk.title'),
    useWaiting: () => useSupportQueue('waiting').data?.length ?? 0,
    Body: SupportDesk,
  },
  {
    name: 'reports',
    icon: 'flag',
    title: () => i18next.t('support:reports.title'),
    useWaiting: () => useOpenReports().data?.length ?? 0,
    Body: ReportsSection,
  },
];

export const consoleSections: ConsoleSection[] = [
  {
    name: 'overview',
    icon: 'view-dashboard',
    title: () => i18next.t('support:overview.title'),
    Body: overviewOf([...verification, ...bookings, ...payments, ...queues]),
  },
  ...queues,
  {
    name: 'lookUp',
    icon: 'magnify',
    title: () => i18next.t('support:lookUp.title'),
    Body: LookUpSection,
  },
];
