import { eventPhase, type EventPhase, type EventTiming } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill, type IconName, type Tone } from '../../components';
import { useNow } from '../../provider/now';

export const PHASE_LOOKS: Record<EventPhase, { tone: Tone; icon: IconName }> = {
  draft: { tone: 'muted', icon: 'pencil' },
  onSale: { tone: 'good', icon: 'ticket-confirmation' },
  paused: { tone: 'warn', icon: 'pause-circle' },
  running: { tone: 'accent-ink', icon: 'access-point' },
  ended: { tone: 'muted', icon: 'flag-checkered' },
  cancelled: { tone: 'accent-ink', icon: 'cancel' },
};

export function EventStatusPill({ event }: { event: EventTiming }): ReactNode {
  const { t } = useTranslation('events');
  const phase = eventPhase(event, useNow());
  return <Pill label={t(`phase.${phase}`)} {...PHASE_LOOKS[phase]} />;
}
