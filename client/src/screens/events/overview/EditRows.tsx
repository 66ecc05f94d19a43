import type { LiveEvent } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow } from '../../../components';
import { useAppNavigation } from '../../navigation';
import { useEventWords } from '../useEventWords';

export function EditRows({ event }: { event: LiveEvent }): ReactNode {
  const { t } = useTranslation('events');
  const words = useEventWords();
  const navigation = useAppNavigation();
  const { fromPriceCents: cents, currency } = event;
  const price = `${cents ? `${t('from')} ` : ''}${words.price(cents, currency)}`;
  const rows = [
    { step: 'details', icon: 'pencil-outline', value: t(`categories.${event.category}`) },
    { step: 'venue', icon: 'map-marker-outline', value: event.venueName || t('overview.noVenue') },
    {
      step: 'lineup',
      icon: 'microphone-variant',
      value: t('overview.confirmed', { count: event.lineup.length }),
    },
    {
      step: 'tickets',
      icon: 'ticket-outline',
      value: cents === null ? t('overview.noTiers') : price,
    },
  ] as const;
  return (
    <ListGroup title={t('overview.edit')}>
      {rows.map(({ step, ...row }) => (
        <ListRow
          key={step}
          {...row}
          title={t(`steps.${step}`)}
          onPress={() => navigation.navigate('EventEditor', { eventId: event.id, step })}
        />
      ))}
    </ListGroup>
  );
}
