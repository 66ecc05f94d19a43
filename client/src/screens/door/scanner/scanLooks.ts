import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { IconName } from '../../../components';
import type { Scan } from '../../../services/door/scans';

const GOOD = {
  fill: 'bg-good-fill',
  tone: 'good',
  ink: 'white',
  haptic: NotificationFeedbackType.Success,
} as const;
const DOUBT = {
  fill: 'bg-warn-fill',
  tone: 'warn',
  ink: 'white',
  haptic: NotificationFeedbackType.Warning,
} as const;
const BAD = {
  fill: 'bg-accent-pressed',
  tone: 'accent-ink',
  ink: 'white',
  haptic: NotificationFeedbackType.Error,
} as const;
const QUIET = { fill: 'bg-tint', tone: 'muted', ink: 'ink', haptic: null } as const;

export const SCAN_LOOKS = {
  ready: { ...QUIET, icon: 'qrcode-scan' },
  offline: { ...DOUBT, icon: 'cloud-off-outline' },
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
} satisfies Record<Scan['outcome'] | 'ready' | 'offline', { icon: IconName }>;

export function playScanHaptic({ outcome }: Scan): void {
  const { haptic } = SCAN_LOOKS[outcome];
  if (haptic) void notificationAsync(haptic);
}
