import { EVENT_LIMITS, type LiveEvent } from '@footlight/domain';
import { useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Notice } from '../../../components';
import { useEventTiers } from '../../../services/events/events';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { EditorPage } from './EditorPage';
import { TierRows } from './TierRows';
import { TierSheet } from './TierSheet';

const NEW_TIER_ID = 'new';

export function TicketsStep({ event }: { event: LiveEvent }): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  // In the route, so that a reload reopens the sheet.
  const openTierId = useRoute<ScreenProps<'EventEditor'>['route']>().params?.tierId;
  const setOpenTierId = (tierId?: string): void => navigation.setParams({ tierId });
  const tiers = useEventTiers(event.id).data;
  const openTier = tiers?.find(({ id }) => id === openTierId);
  const isEmpty = tiers?.length === 0;
  const addButton = (
    <Button
      look={isEmpty ? 'main' : 'quiet'}
      icon="plus"
      label={t('tiers.add')}
      disabled={
        tiers?.length === EVENT_LIMITS.tiers &&
        t('errors.tooManyTiers', { max: EVENT_LIMITS.tiers })
      }
      onPress={() => setOpenTierId(NEW_TIER_ID)}
    />
  );
  return (
    <EditorPage step="tickets" event={event} mainAction={isEmpty ? addButton : undefined}>
      <TierRows
        event={event}
        empty={
          <EmptyState
            icon="ticket-outline"
            title={t('tiers.noneTitle')}
            body={t('tiers.noneBody')}
          />
        }
        onEdit={({ id }) => setOpenTierId(id)}
      />
      {tiers && !isEmpty && addButton}
      <Notice
        icon="cash-check"
        tone="good"
        title={t('tiers.noFeesTitle')}
        text={t('tiers.noFees')}
      />
      {(openTier || openTierId === NEW_TIER_ID) && (
        <TierSheet event={event} tier={openTier} onClose={() => setOpenTierId(undefined)} />
      )}
    </EditorPage>
  );
}
