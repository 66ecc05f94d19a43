import type { DoorInvite, DoorShift, LiveEvent } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  askToConfirm,
  Avatar,
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  Loaded,
  Notice,
  Screen,
  Skeleton,
} from '../../../components';
import { useFormat } from '../../../locales/format';
import { useAction } from '../../../services/core/actions';
import { useDoorCrew } from '../../../services/door/staff';
import { useOwnEvent } from '../../../services/events/events';
import { WithEvent } from '../../events/WithEvent';
import type { ScreenProps } from '../../navigation';
import { useShare } from '../../useShare';
import { InviteForm } from './InviteForm';

function DoorStaff({ event }: { event: LiveEvent }): ReactNode {
  const { t } = useTranslation('door');
  const format = useFormat();
  const share = useShare();
  const shifts = useDoorCrew('doorShifts', event);
  const invites = useDoorCrew('doorInvites', event).data ?? [];
  const removal = useAction('door', 'removeStaff');
  const withdrawal = useAction('door', 'withdrawInvite');
  const { id: eventId, title } = event;

  const shareInvite = (token: string): Promise<void> =>
    share(t('staff.message', { title }), `/door/${eventId}/join/${token}`);
  const confirms = (deed: 'remove' | 'withdraw', name: string): Promise<boolean> =>
    askToConfirm({
      title: t(`staff.${deed}.title`, { name }),
      body: t(`staff.${deed}.body`),
      confirmLabel: t(`staff.${deed}.confirm`),
    });
  const remove = async ({ name, userId }: DoorShift): Promise<void> => {
    if (await confirms('remove', name)) removal.mutate({ eventId, userId });
  };
  const withdraw = async ({ label, id }: DoorInvite): Promise<void> => {
    if (await confirms('withdraw', label)) withdrawal.mutate({ eventId, token: id });
  };

  return (
    <Screen title={t('staff.titleAt', { title })}>
      <Notice icon="shield-account" text={t('staff.explains')} />
      <InviteForm event={event} onInvited={shareInvite} />
      {invites.length > 0 && (
        <ListGroup title={t('staff.invited')}>
          {invites.map((invite) => (
            <ListRow
              key={invite.id}
              icon="clock-outline"
              title={invite.label}
              subtitle={t('staff.waiting')}
              trailing={
                <View className="-mr-2 flex-row">
                  <IconButton
                    icon="export-variant"
                    label={t('staff.share', { name: invite.label })}
                    onPress={() => shareInvite(invite.id)}
                  />
                  <IconButton
                    icon="close"
                    label={t('staff.withdraw.label', { name: invite.label })}
                    onPress={() => withdraw(invite)}
                  />
                </View>
              }
            />
          ))}
        </ListGroup>
      )}
      <Loaded
        source={shifts}
        skeleton={<Skeleton heights={[120]} />}
        empty={
          <EmptyState
            icon="account-group"
            title={t('staff.empty.title')}
            body={t('staff.empty.body')}
          />
        }
      >
        {(staff) => (
          <ListGroup title={t('staff.onTheDoor')}>
            {staff.map((shift) => (
              <ListRow
                key={shift.id}
                leading={<Avatar name={shift.name} size={40} />}
                title={shift.name}
                subtitle={t('staff.since', { date: format.date(shift.createdAt) })}
                trailing={
                  <View className="-mr-2">
                    <IconButton
                      icon="account-remove-outline"
                      label={t('staff.remove.label', { name: shift.name })}
                      onPress={() => remove(shift)}
                    />
                  </View>
                }
              />
            ))}
          </ListGroup>
        )}
      </Loaded>
    </Screen>
  );
}

export function DoorStaffScreen({ route }: ScreenProps<'DoorStaff'>): ReactNode {
  const { t } = useTranslation('door');
  return (
    <WithEvent title={t('staff.title')} source={useOwnEvent(route.params.eventId)}>
      {(event) => <DoorStaff event={event} />}
    </WithEvent>
  );
}
