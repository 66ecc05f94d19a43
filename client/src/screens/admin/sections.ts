import { DisputesSection } from '../bookings/console/DisputesSection';
import { FailedMoneyQueue } from '../payments/console/FailedMoneyQueue';
import { SupportSection } from '../support/inbox/SupportSection';
import { LookUpSection } from '../support/lookUp/LookUpSection';
import { ReportsSection } from '../support/reports/ReportsSection';
import { CaseQueue } from '../verification/console/CaseQueue';
import { AuditSection } from './AuditSection';
import type { ConsoleSection, QueueSection } from './ConsoleSection';

export const QUEUE_SECTIONS: QueueSection[] = [
  { name: 'support', icon: 'face-agent', Body: SupportSection },
  { name: 'verification', icon: 'card-account-details-outline', Body: CaseQueue },
  { name: 'disputes', icon: 'scale-balance', Body: DisputesSection },
  { name: 'reports', icon: 'flag-outline', Body: ReportsSection },
  { name: 'money', icon: 'cash-sync', Body: FailedMoneyQueue },
];

export const TOOL_SECTIONS: ConsoleSection[] = [
  { name: 'lookUp', icon: 'magnify', Body: LookUpSection },
  { name: 'audit', icon: 'history', Body: AuditSection },
];
