import type { LiveEvent, TicketTier } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice } from '../../../components';
import { EditorPage } from './EditorPage';
import { TierRows } from './TierRows';
import { TierSheet } from './TierSheet';

export function TicketsStep({ event }: { event: LiveEvent }): ReactNode {
  const { t } = useTranslation('events');
  const [editing, setEditing] = useState<{ tier?: TicketTier } | null>(null);
  return (
    <EditorPage step="tickets" event={event}>
      <TierRows
        event={event}
        empty={
          <EmptyState
            icon="ticket-outline"
            title={t('tiers.noneTitle')}
            body={t('tiers.noneBody')}
          />
        }
        onEdit={(tier) => setEditing({ tier })}
      />
      <Button look="quiet" icon="plus" label={t('tiers.add')} onPress={() => setEditing({})} />
      <Notice
        icon="cash-check"
        tone="good"
        title={t('tiers.noFeesTitle')}
        text={t('tiers.noFees')}
      />
      {editing && <TierSheet event={event} tier={editing.tier} onClose={() => setEditing(null)} />}
    </EditorPage>
  );
}
