import { DOOR_LIMITS, nameSearchFor, type DoorTicket, type LiveEvent } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  ErrorNotice,
  ListGroup,
  ListRow,
  Loaded,
  Pill,
  SearchField,
  Sheet,
  Skeleton,
  Text,
  useDebounced,
} from '../../../components';
import { useFormat } from '../../../locales/format';
import { useAnswer, useWrite } from '../../../services/core/actions';
import { UNSAVED } from '../../../services/core/live';
import type { DoorScans } from '../../../services/door/scans';
import { useScanText } from './useScanText';

interface Props {
  event: LiveEvent;
  scans: DoorScans;
  onClose(): void;
}

/** Stays open after an admission, since a party arrives under one name. */
export function NameSearchSheet({ event, scans, onClose }: Props): ReactNode {
  const { t } = useTranslation('door');
  const format = useFormat();
  const scanText = useScanText(event.timeZone);
  const [typed, setTyped] = useState('');
  const name = useDebounced(typed);
  const enabled = nameSearchFor(name) !== null;
  const matches = useAnswer(
    'door',
    'search',
    { eventId: event.id, name },
    { enabled, gcTime: 0, meta: UNSAVED },
  );
  const change = useWrite(
    async (ticket: DoorTicket): Promise<string | null> => {
      const scan = await (ticket.checkedInAt
        ? scans.undo(ticket)
        : scans.checkOrThrow({ ticketId: ticket.id }));
      await matches.refetch({ cancelRefetch: false });
      return scan && scan.outcome !== 'admitted' ? scanText.formatTitle(scan) : null;
    },
    { showsOwnError: true },
  );

  const row = (ticket: DoorTicket): ReactNode => {
    const { id, holderName, state, checkedInAt } = ticket;
    const since =
      checkedInAt && t('checkedInAt', { time: format.time(checkedInAt, event.timeZone) });
    const trailing =
      state === 'valid' ? (
        <Button
          look={checkedInAt ? 'link' : 'quiet'}
          label={checkedInAt ? t('undo') : t('search.admit')}
          isBusy={change.isPending && change.variables.id === id}
          onPress={() => change.mutate(ticket)}
        />
      ) : (
        <Pill tone="accent-ink" label={t('search.void')} />
      );
    const subtitle = [scanText.formatTicket(ticket), since].filter(Boolean).join(' · ');
    return <ListRow key={id} title={holderName} subtitle={subtitle} trailing={trailing} />;
  };
  const note = (text: string): ReactNode => (
    <Text tone="muted" className="px-4 py-6 text-center">
      {text}
    </Text>
  );

  return (
    <Sheet isOpen title={t('search.title')} onClose={onClose}>
      <SearchField autoFocus label={t('search.label')} value={typed} onChangeText={setTyped} />
      <ErrorNotice error={change.error ?? change.data} />
      <View className="min-h-56">
        {enabled ? (
          <Loaded
            source={matches}
            skeleton={<Skeleton heights={[70, 70]} />}
            empty={note(t('search.nobody'))}
          >
            {(tickets) => (
              <>
                <ListGroup>{tickets.map(row)}</ListGroup>
                {tickets.length === DOOR_LIMITS.matches && note(t('search.narrow'))}
              </>
            )}
          </Loaded>
        ) : (
          note(t('search.prompt'))
        )}
      </View>
    </Sheet>
  );
}
