import { dayIn, type LiveEvent } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Notice } from '../../../components';
import { useAction } from '../../../services/core/actions';
import { ActPickerSheet } from '../../discover/ActPickerSheet';
import { useAppNavigation } from '../../navigation';
import { EditorPage } from './EditorPage';
import { BookedActs, InvitedActs } from './LineupLists';
import { useVerificationGate } from './useVerificationGate';

export function LineupStep({ event }: { event: LiveEvent }): ReactNode {
  const { t } = useTranslation('events');
  const navigation = useAppNavigation();
  const onceVerified = useVerificationGate();
  const invite = useAction('events', 'invite');
  const [purpose, setPurpose] = useState<'book' | 'invite' | null>(null);
  const eventId = event.id;
  const choose = ({ id: actId }: { id: string }): void => {
    setPurpose(null);
    const day = dayIn(event.startAt, event.timeZone);
    if (purpose === 'invite') invite.mutate({ eventId, actId });
    else navigation.navigate('BookingRequest', { actId, eventId, day });
  };
  return (
    <EditorPage step="lineup" event={event} isBusy={invite.isPending}>
      <Notice icon="check-decagram" title={t('lineup.ruleTitle')} text={t('lineup.rule')} />
      <ListGroup>
        <ListRow
          icon="calendar-check-outline"
          title={t('lineup.book')}
          subtitle={t('lineup.bookHint')}
          onPress={() => setPurpose('book')}
        />
        <ListRow
          icon="email-fast-outline"
          title={t('lineup.invite')}
          subtitle={t('lineup.inviteHint')}
          onPress={() => onceVerified(() => setPurpose('invite'))}
        />
      </ListGroup>
      <BookedActs event={event} />
      <InvitedActs event={event} />
      {purpose && (
        <ActPickerSheet
          isOpen
          near={{ lat: event.lat, lng: event.lng }}
          onChoose={choose}
          onClose={() => setPurpose(null)}
        />
      )}
    </EditorPage>
  );
}
