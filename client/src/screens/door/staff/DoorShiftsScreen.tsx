import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Loaded, Screen, Skeleton } from '../../../components';
import { useAnswer } from '../../../services/core/actions';
import { useAppNavigation } from '../../navigation';
import { DoorEventCard } from './DoorEventCard';

export function DoorShiftsScreen(): ReactNode {
  const { t } = useTranslation('door');
  const navigation = useAppNavigation();
  const shifts = useAnswer('door', 'shifts', {});
  return (
    <Screen title={t('shifts.title')}>
      <Loaded
        source={shifts}
        skeleton={<Skeleton heights={[380]} />}
        empty={
          <EmptyState
            icon="door-open"
            title={t('shifts.empty.title')}
            body={t('shifts.empty.body')}
          />
        }
      >
        {(events) =>
          events.map((event) => (
            <DoorEventCard key={event.id} event={event}>
              <Button
                className="mt-2"
                icon="qrcode-scan"
                label={t('scanTickets')}
                onPress={() => navigation.navigate('DoorScanner', { eventId: event.id })}
              />
            </DoorEventCard>
          ))
        }
      </Loaded>
    </Screen>
  );
}
