import type { DoorTicket, SalesRow } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  ListGroup,
  ListRow,
  Loaded,
  Notice,
  Pill,
  Screen,
  Skeleton,
} from '../../../components';
import { LoadedScreen } from '../../../components/layout/LoadedScreen';
import { useFormat } from '../../../locales/format';
import { useIsOnline } from '../../../provider/online';
import { useAnswer } from '../../../services/core/actions';
import { useSalesRow } from '../../../services/sales/rows';
import { useAppNavigation, type ScreenProps } from '../../navigation';
import { NetCard } from '../NetCard';
import { useRefund } from './useRefund';

function SalesOrder({ row }: { row: SalesRow }): ReactNode {
  const { t } = useTranslation('sales');
  const format = useFormat();
  const navigation = useAppNavigation();
  const order = useAnswer('sales', 'orderTickets', { orderId: row.id });
  const isOnline = useIsOnline();
  const refund = useRefund(row);
  const kind = row.cents > 0 ? 'paid' : 'free';
  const name = row.buyerName ?? t('orders.formerUser');
  const valid = order.data?.tickets.filter(({ state }) => state === 'valid') ?? [];
  const isFinal = kind === 'paid' && order.data?.isPaidOut === true;

  const actionFor = (ticket: DoorTicket): ReactNode => {
    if (ticket.state !== 'valid') return <Pill label={t(`order.${kind}.void`)} />;
    if (isFinal) return undefined;
    return (
      <Button
        look="link"
        className="-mr-4"
        label={t(`order.${kind}.one`)}
        disabled={refund.isPending || !isOnline}
        onPress={() => refund.start([ticket])}
      />
    );
  };
  const standingOf = ({ state, checkedInAt, holderName }: DoorTicket): string =>
    [holderName, state === 'valid' && (checkedInAt ? t('order.checkedIn') : t('order.notIn'))]
      .filter(Boolean)
      .join(' · ');

  return (
    <Screen
      title={row.isGuest ? t('orders.guest') : t('order.title')}
      footer={
        valid.length > 0 &&
        !isFinal && (
          <Button
            needsNetwork
            look="danger"
            label={t(`order.${kind}.all`, { amount: refund.amountFor(valid) })}
            isBusy={refund.isPending}
            onPress={() => refund.start(valid)}
          />
        )
      }
    >
      <ListGroup>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={`${row.qty} × ${row.tierName} · ${format.dateTime(row.soldAt)}`}
        />
        {row.isGuest && valid.length > 0 && (
          <ListRow
            icon="send"
            title={t('order.send.title')}
            subtitle={t('order.send.body')}
            onPress={() =>
              navigation.navigate('EventTickets', { eventId: row.eventId, orderId: row.id })
            }
          />
        )}
      </ListGroup>
      {kind === 'paid' && (
        <NetCard grossCents={row.cents} refundedCents={row.refundedCents} currency={row.currency} />
      )}
      {isFinal && (
        <Notice
          icon="lock"
          tone="warn"
          title={t('order.final.title')}
          text={t('order.final.body')}
        />
      )}
      <Loaded source={order} skeleton={<Skeleton heights={[160]} />}>
        {({ tickets }) => (
          <ListGroup title={t('order.tickets')}>
            {tickets.map((ticket) => (
              <ListRow
                key={ticket.id}
                title={t('order.ticket', { number: ticket.position, total: row.qty })}
                subtitle={standingOf(ticket)}
                trailing={actionFor(ticket)}
              />
            ))}
          </ListGroup>
        )}
      </Loaded>
    </Screen>
  );
}

export function SalesOrderScreen({ route }: ScreenProps<'SalesOrder'>): ReactNode {
  const { t } = useTranslation('sales');
  return (
    <LoadedScreen title={t('order.title')} source={useSalesRow(route.params.orderId)}>
      {(row) => <SalesOrder row={row} />}
    </LoadedScreen>
  );
}
