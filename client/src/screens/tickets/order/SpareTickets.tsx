import { ticketIdsOf, transferRefusal, type Order, type Ticket } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ListGroup, ListRow, Pill, Text } from '../../../components';
import { useNow } from '../../../provider/now';
import { useSendTicket } from '../useSendTicket';

function SendButton({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation('tickets');
  const send = useSendTicket(ticket);
  return (
    <Button
      look="link"
      className="-my-2.5 -mr-4"
      label={t(ticket.claimToken ? 'spare.resend' : 'spare.send')}
      isBusy={send.isPending}
      onPress={send.mutate}
    />
  );
}

interface Props {
  order: Order;
  /** The order's tickets that the buyer still holds. The others were claimed. */
  heldTickets: Ticket[];
}

/** Lists every ticket of an order but the first, which the buyer is assumed to keep. */
export function SpareTickets({ order, heldTickets }: Props): ReactNode {
  const { t } = useTranslation('tickets');
  const now = useNow();
  const rows = ticketIdsOf(order)
    .map((id, index) => ({
      title: t('spare.ticket', { position: index + 1, total: order.qty }),
      ticket: heldTickets.find((ticket) => ticket.id === id),
    }))
    .slice(1)
    .filter(({ ticket }) => !ticket || !transferRefusal(ticket, now));
  if (rows.length === 0) return null;
  return (
    <>
      <View className="gap-0.5">
        <Text variant="section">{t('spare.title')}</Text>
        <Text variant="caption">{t('spare.explained')}</Text>
      </View>
      <ListGroup>
        {rows.map(({ title, ticket }) => (
          <View key={title} role="group" aria-label={title}>
            <ListRow
              icon="ticket-confirmation-outline"
              title={title}
              subtitle={ticket?.claimToken ? t('spare.unclaimed') : undefined}
              trailing={
                ticket ? (
                  <SendButton ticket={ticket} />
                ) : (
                  <Pill tone="good" icon="check" label={t('spare.claimed')} />
                )
              }
            />
          </View>
        ))}
      </ListGroup>
    </>
  );
}
