import type { DoorTicket } from '@footlight/domain';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components';
import { errorText, useFormat } from '../../../locales/format';
import type { Scan } from '../../../services/door/scans';

const GOOD = {
  fill: 'bg-good-fill',
  tone: 'good',
  ink: 'white',
  buzz: NotificationFeedbackType.Success,
} as const;
const DOUBT = {
  fill: 'bg-warn-fill',
  tone: 'warn',
  ink: 'white',
  buzz: NotificationFeedbackType.Warning,
} as const;
const BAD = {
  fill: 'bg-accent-pressed',
  tone: 'accent-ink',
  ink: 'white',
  buzz: NotificationFeedbackType.Error,
} as const;
const QUIET = { fill: 'bg-tint', tone: 'muted', ink: 'ink', buzz: null } as const;

export const SCAN_LOOKS = {
  ready: { ...QUIET, icon: 'qrcode-scan' },
  checking: { ...QUIET, icon: 'timer-sand' },
  undone: { ...QUIET, icon: 'undo-variant' },
  admitted: { ...GOOD, icon: 'check-circle' },
  alreadyIn: { ...DOUBT, icon: 'alert-circle' },
  failed: { ...DOUBT, icon: 'cloud-alert' },
  otherEvent: { ...BAD, icon: 'calendar-remove' },
  refunded: { ...BAD, icon: 'cash-refund' },
  cancelled: { ...BAD, icon: 'cancel' },
  passedOn: { ...BAD, icon: 'account-arrow-right' },
  notATicket: { ...BAD, icon: 'close-circle' },
} satisfies Record<Scan['outcome'] | 'ready', { icon: IconName }>;

export function buzzFor({ outcome }: Scan): void {
  const { buzz } = SCAN_LOOKS[outcome];
  if (buzz) void notificationAsync(buzz);
}

interface ScanWords {
  title(scan: Scan): string;
  detail(scan: Scan): string;
  /** General, or General · Guest list */
  kind(ticket: DoorTicket): string;
}

export function useScanWords(timeZone: string): ScanWords {
  const { t } = useTranslation('door');
  const format = useFormat();
  const kind: ScanWords['kind'] = ({ tierName, isGuest }) =>
    isGuest ? `${tierName} · ${t('guests.title')}` : tierName;
  return {
    kind,
    title({ outcome, ticket }) {
      if (outcome === 'refunded' && ticket?.isGuest) return t('outcome.offTheList');
      const time = ticket?.checkedInAt ? format.time(ticket.checkedInAt, timeZone) : '';
      return t(`outcome.${outcome}`, { time });
    },
    detail({ outcome, ticket, error }) {
      if (error) return errorText(error);
      if (ticket) return `${kind(ticket)} · ${ticket.holderName}`;
      const isExplained =
        outcome === 'otherEvent' || outcome === 'passedOn' || outcome === 'notATicket';
      return isExplained ? t(`advice.${outcome}`) : '';
    },
  };
}
