import { eventCopyOf, type LiveEvent } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, ListGroup, ListRow, Text } from '../../../components';
import { DirectionsRow } from '../DirectionsRow';

export function EventAbout({ event }: { event: LiveEvent }): ReactNode {
  const { t } = useTranslation('events');
  const isVerified = event.status === 'published' && !event.salesStopped;
  return (
    <>
      <Text variant="section">{t('detail.about')}</Text>
      {event.description !== '' && (
        <Card>
          <Text selectable>{event.description}</Text>
        </Card>
      )}
      <ListGroup>
        <DirectionsRow
          event={eventCopyOf(event)}
          title={event.venueName || t('overview.noVenue')}
        />
        <ListRow
          icon="bullhorn-variant-outline"
          title={event.promoterName || t('detail.formerUser')}
          subtitle={t(isVerified ? 'detail.checkedPromoter' : 'detail.promoter')}
          trailing={isVerified && <Icon name="check-decagram" tone="trust" />}
        />
        <ListRow
          icon="shield-check-outline"
          title={t('detail.promise')}
          subtitle={t('detail.promiseTerms')}
        />
      </ListGroup>
    </>
  );
}
