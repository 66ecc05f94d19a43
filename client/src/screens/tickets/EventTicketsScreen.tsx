import { bundleTickets, type TicketBundle } from '@footlight/domain';
import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  EmptyState,
  IconButton,
  Loaded,
  PageMarks,
  Pager,
  Screen,
  Skeleton,
} from '../../components';
import { useNow } from '../../provider/now';
import { useEventTickets } from '../../services/tickets/heldTickets';
import { useAppNavigation, type ScreenProps } from '../navigation';
import { ChangeNotice } from './ChangeNotice';
import { TicketActions } from './TicketActions';
import { TicketFace } from './TicketFace';

function Wallet({ tickets }: Pick<TicketBundle, 'tickets'>): ReactNode {
  const { t } = useTranslation('tickets');
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  // By id, so that the code on screen stays when a friend claims an earlier ticket.
  const [selectedId, setSelectedId] = useState<string>();
  const ticket = tickets.find(({ id }) => id === selectedId) ?? tickets[0];
  const index = tickets.indexOf(ticket);
  const setIndex = (nextIndex: number): void => setSelectedId(tickets[nextIndex]?.id);
  const total = tickets.length;
  return (
    <>
      <ChangeNotice tickets={tickets} />
      <Pager
        className="-mx-4"
        items={tickets}
        index={index}
        onIndexChange={setIndex}
        renderItem={(item) => <TicketFace ticket={item} />}
      />
      {total > 1 && (
        <View className="-my-2 flex-row items-center">
          <IconButton
            icon="chevron-left"
            label={t('ticket.previous')}
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <View className="flex-1">
            <PageMarks count={total} index={index} />
          </View>
          <IconButton
            icon="chevron-right"
            label={t('ticket.next')}
            disabled={index === total - 1}
            onPress={() => setIndex(index + 1)}
          />
        </View>
      )}
      <TicketActions ticket={ticket} />
    </>
  );
}

export function EventTicketsScreen({ route }: ScreenProps<'EventTickets'>): ReactNode {
  const { eventId, orderId } = route.params;
  const { t } = useTranslation('tickets');
  const navigation = useAppNavigation();
  const source = useEventTickets(eventId);
  const tickets = source.data?.filter((ticket) => !orderId || ticket.orderId === orderId);
  const [bundle] = bundleTickets(tickets ?? [], useNow());
  return (
    <Screen title={t('mine.title')} offlineText={t('mine.offline')}>
      <Loaded
        source={{ ...source, data: tickets }}
        skeleton={<Skeleton heights={[500, 104]} />}
        empty={
          <EmptyState
            icon="ticket-outline"
            title={t('mine.empty.event.title')}
            body={t('mine.empty.event.body')}
            action={{
              label: t('ticket.event'),
              onPress: () => navigation.navigate('EventDetail', { eventId }),
            }}
          />
        }
      >
        {() => bundle && <Wallet key={eventId} tickets={bundle.tickets} />}
      </Loaded>
    </Screen>
  );
}
