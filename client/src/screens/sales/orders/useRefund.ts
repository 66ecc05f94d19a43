import type { DoorTicket, SalesRow } from '@footlight/domain';
import { useTranslation } from 'react-i18next';
import { askToConfirm, toast } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useAction } from '../../../services/core/actions';

interface Refunding {
  amountFor(tickets: DoorTicket[]): string;
  /** States the effect and asks first. */
  start(tickets: DoorTicket[]): Promise<void>;
  isPending: boolean;
}

export function useRefund(row: SalesRow): Refunding {
  const { t } = useTranslation('sales');
  const { money } = useFormat();
  const refund = useAction('sales', 'refund');
  const kind = row.cents > 0 ? 'paid' : 'free';
  const amountFor: Refunding['amountFor'] = (tickets) =>
    money((row.cents / row.qty) * tickets.length, row.currency);
  return {
    amountFor,
    isPending: refund.isPending,
    async start(tickets) {
      const words = {
        count: tickets.length,
        amount: amountFor(tickets),
        name: row.buyerName ?? t('orders.formerUser'),
      };
      const warning = tickets.some(({ checkedInAt }) => checkedInAt)
        ? ` ${t('order.alreadyIn')}`
        : '';
      const isConfirmed = await askToConfirm({
        title: t(`order.${kind}.question`, words),
        body: t(`order.${kind}.effect`, words) + warning,
        confirmLabel: t(`order.${kind}.confirm`, words),
      });
      if (!isConfirmed) return;
      refund.mutate(
        { orderId: row.id, ticketIds: tickets.map(({ id }) => id) },
        {
          onSuccess: ({ refundCents }) =>
            toast.done(t(`order.${kind}.done`, { amount: money(refundCents, row.currency) })),
        },
      );
    },
  };
}
