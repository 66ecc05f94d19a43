import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Loaded, Notice, Screen, Skeleton } from '../../../components';
import { errorText } from '../../../locales/format';
import { useAction, useAnswer } from '../../../services/core/actions';
import { UNSAVED } from '../../../services/core/live';
import { isPassing } from '../../../services/core/refusals';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { DoorEventCard } from './DoorEventCard';

export function DoorInviteScreen({ route }: ScreenProps<'DoorInvite'>): ReactNode {
  const { t } = useTranslation('door');
  const navigation = useAppNavigation();
  const { eventId, token } = route.params;
  const invite = useAnswer('door', 'previewInvite', { eventId, token }, { meta: UNSAVED });
  const join = useAction('door', 'join');
  const isInvalid = invite.error !== null && !isPassing(invite.error);
  const accept = (): void =>
    join.mutate(
      { eventId, token },
      { onSuccess: () => navigation.replace('DoorScanner', { eventId }) },
    );

  return (
    <Screen
      title={t('join.title')}
      footer={
        invite.data &&
        !isInvalid && (
          <Button needsNetwork label={t('join.accept')} isBusy={join.isPending} onPress={accept} />
        )
      }
    >
      {isInvalid ? (
        <EmptyState
          icon="link-off"
          title={t('join.gone')}
          body={errorText(invite.error)}
          action={{ label: t('join.openShifts'), onPress: () => navigation.replace('DoorShifts') }}
        />
      ) : (
        <Loaded source={invite} skeleton={<Skeleton heights={[320, 72]} />}>
          {(event) => (
            <>
              <Notice
                icon="qrcode-scan"
                title={t('join.asks', { name: event.promoterName })}
                text={t('join.explains')}
              />
              <DoorEventCard event={event} />
            </>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
