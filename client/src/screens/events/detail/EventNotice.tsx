import type { EventPhase, LiveEvent } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';
import { useFormat } from '../../../locales/format';
import { PHASE_LOOKS } from '../EventStatusPill';

export function EventNotice({ event, phase }: { event: LiveEvent; phase: EventPhase }): ReactNode {
  const { t } = useTranslation('events');
  const format = useFormat();
  if (phase === 'running') return null;
  if (phase !== 'onSale')
    return (
      <Notice {...PHASE_LOOKS[phase]} title={t(`phase.${phase}`)} text={t(`detail.${phase}`)} />
    );
  return (
    event.changedAt && (
      <Notice
        icon="calendar-edit"
        tone="warn"
        title={t('detail.changed', { date: format.date(event.changedAt) })}
        text={t('detail.changedRefund')}
      />
    )
  );
}
