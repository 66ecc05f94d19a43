import type { LineupInvitation } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { askToConfirm, Button, Card, Pill, Text } from '../../../components';
import { useIsOnline } from '../../../provider/online';
import { useAction } from '../../../services/core/actions';
import { EventSummary } from '../EventSummary';

export function InvitationCard({ invitation }: { invitation: LineupInvitation }): ReactNode {
  const { t } = useTranslation('events');
  const isOnline = useIsOnline();
  const answer = useAction('events', 'answerInvitation');
  const { eventId, state, title, promoterName: name } = invitation;
  const isSending = (accepts: boolean): boolean =>
    answer.isPending && answer.variables.accepts === accepts;
  const decline = async (): Promise<void> => {
    const question = {
      title: t('invitations.leaveTitle'),
      body: t('invitations.leaveBody', { title, name }),
      confirmLabel: t('invitations.leave'),
    };
    if (state === 'invited' || (await askToConfirm(question)))
      answer.mutate({ eventId, accepts: false });
  };
  return (
    <Card>
      <EventSummary event={invitation} place={invitation.place} />
      {state === 'invited' && <Text variant="caption">{t('invitations.terms', { name })}</Text>}
      {state === 'accepted' && <Pill tone="good" icon="check" label={t('invitations.accepted')} />}
      {state === 'declined' && <Pill icon="close" label={t('lineup.states.declined')} />}
      <View className="flex-row gap-3">
        {state !== 'declined' && (
          <Button
            disabled={!isOnline}
            look="quiet"
            className="flex-1"
            label={t(state === 'accepted' ? 'invitations.leave' : 'invitations.decline')}
            isBusy={isSending(false)}
            onPress={() => void decline()}
          />
        )}
        {state !== 'accepted' && (
          <Button
            disabled={!isOnline}
            look={state === 'invited' ? 'main' : 'quiet'}
            className="flex-1"
            label={t(state === 'invited' ? 'invitations.accept' : 'invitations.acceptAfterAll')}
            isBusy={isSending(true)}
            onPress={() => answer.mutate({ eventId, accepts: true })}
          />
        )}
      </View>
    </Card>
  );
}
