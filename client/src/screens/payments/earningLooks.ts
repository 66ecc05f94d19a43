import type { Earning } from '@footlight/domain';
import type { IconName, Tone } from '../../components';

export const EARNING_LOOKS: Record<Earning['status'], { icon: IconName; tone: Tone }> = {
  upcoming: { icon: 'calendar-clock', tone: 'muted' },
  scheduled: { icon: 'clock-outline', tone: 'trust' },
  sending: { icon: 'bank-transfer-out', tone: 'trust' },
  sent: { icon: 'check-circle', tone: 'good' },
  account: { icon: 'bank-off-outline', tone: 'warn' },
  verification: { icon: 'shield-alert-outline', tone: 'warn' },
  held: { icon: 'pause-circle', tone: 'warn' },
  failed: { icon: 'alert-circle', tone: 'accent-ink' },
  void: { icon: 'cancel', tone: 'muted' },
};
