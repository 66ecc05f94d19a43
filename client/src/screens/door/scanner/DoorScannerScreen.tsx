import { isDoorClosed, type LiveEvent } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen } from '../../../components';
import { useNow } from '../../../provider/now';
import { useAttendance } from '../../../services/door/attendance';
import { useEvent } from '../../../services/events/events';
import { WithEvent } from '../../events/WithEvent';
import type { ScreenProps } from '../../navigation';
import { Door } from './Door';

function DoorIfOpen({ event }: { event: LiveEvent }): ReactNode {
  const { t } = useTranslation('door');
  const isClosed = isDoorClosed(event, useNow());
  const attendance = useAttendance(event.id);
  if (!isClosed && attendance.error?.reason !== 'notAllowed') {
    return <Door event={event} attendance={attendance.data} />;
  }
  const cause = isClosed ? 'closed' : 'notStaff';
  return (
    <Screen title={t('titleAt', { title: event.title })}>
      <EmptyState icon="door-closed-lock" title={t(`${cause}.title`)} body={t(`${cause}.body`)} />
    </Screen>
  );
}

export function DoorScannerScreen({ route }: ScreenProps<'DoorScanner'>): ReactNode {
  const { t } = useTranslation('door');
  return (
    <WithEvent title={t('title')} source={useEvent(route.params.eventId)}>
      {(event) => <DoorIfOpen key={event.id} event={event} />}
    </WithEvent>
  );
}
