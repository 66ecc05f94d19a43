import { overlaps, type Booking, type LineupInvitation, type LiveEvent } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  askToConfirm,
  Avatar,
  IconButton,
  ListGroup,
  ListRow,
  Loaded,
  Skeleton,
} from '../../../components';
import { useAction } from '../../../services/core/actions';
import { useOpenLineupBookings, useSentInvitations } from '../../../services/events/lineup';
import { useAppNavigation } from '../../navigation';

const ONE_ROW = <Skeleton heights={[64]} />;

function standingOf(
  booking: Booking,
  event: LiveEvent,
): 'requested' | 'unpaid' | 'booking' | 'otherTime' {
  if (!overlaps(booking, event)) return 'otherTime';
  if (booking.state === 'requested') return 'requested';
  return booking.state === 'accepted' ? 'unpaid' : 'booking';
}

export function BookedActs({ event }: { event: LiveEvent }): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  return (
    <Loaded source={useOpenLineupBookings(event)} skeleton={ONE_ROW} empty={<></>}>
      {(bookings) => (
        <ListGroup title={t('lineup.bookings')}>
          {bookings.map((booking) => (
            <ListRow
              key={booking.id}
              leading={<Avatar name={booking.stageName} mediaKey={booking.actThumbKey} />}
              title={booking.stageName}
              subtitle={t(`lineup.states.${standingOf(booking, event)}`)}
              onPress={() => navigation.navigate('BookingDetail', { bookingId: booking.id })}
            />
          ))}
        </ListGroup>
      )}
    </Loaded>
  );
}

export function InvitedActs({ event }: { event: LiveEvent }): ReactNode {
  const { t } = useTranslation('events');
  const withdrawal = useAction('events', 'withdrawInvitation');
  const withdraw = async ({
    stageName: name,
    entertainerId: actId,
  }: LineupInvitation): Promise<void> => {
    const question = {
      title: t('lineup.withdrawTitle'),
      body: t('lineup.withdrawBody', { name }),
      confirmLabel: t('lineup.withdrawConfirm'),
    };
    if (await askToConfirm(question)) withdrawal.mutate({ eventId: event.id, actId });
  };
  return (
    <Loaded source={useSentInvitations(event)} skeleton={ONE_ROW} empty={<></>}>
      {(invitations) => (
        <ListGroup title={t('lineup.invitations')}>
          {invitations.map((invitation) => (
            <ListRow
              key={invitation.id}
              leading={<Avatar name={invitation.stageName} mediaKey={invitation.thumbKey} />}
              title={invitation.stageName}
              subtitle={t(
                `lineup.states.${invitation.state === 'accepted' ? 'invitation' : invitation.state}`,
              )}
              trailing={
                <IconButton
                  icon="close"
                  tone="muted"
                  label={t('lineup.withdraw', { name: invitation.stageName })}
                  onPress={() => void withdraw(invitation)}
                />
              }
            />
          ))}
        </ListGroup>
      )}
    </Loaded>
  );
}
