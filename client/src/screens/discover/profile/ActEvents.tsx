import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Picture } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useNow } from '../../../provider/now';
import { useEventsPlayedBy } from '../../../services/discover/profile';
import { useAppNavigation } from '../../navigation';

export function ActEvents({ actId }: { actId: string }): ReactNode {
  const { t } = useTranslation('discover');
  const format = useFormat();
  const navigation = useAppNavigation();
  const events = useEventsPlayedBy(actId, useNow());
  if (events.length === 0) return null;
  return (
    <ListGroup title={t('profile.events')}>
      {events.map(({ id, title, posterKey, startAt, timeZone, venueName }) => (
        <ListRow
          key={id}
          leading={<Picture mediaKey={posterKey} className="h-14 w-[72px] rounded-control" />}
          title={title}
          subtitle={`${format.date(startAt, timeZone)} · ${venueName}`}
          onPress={() => navigation.navigate('EventDetail', { eventId: id })}
        />
      ))}
    </ListGroup>
  );
}
