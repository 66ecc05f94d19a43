import { MAX_TICKETS_A_RETURN, type Ticket } from '@footlight/domain';
import { useTranslation } from 'react-i18next';
import { askToConfirm, toast } from '../../components';
import { useFormat } from '../../locales/format';
import { useAction } from '../../services/core/actions';

/** States the refund, asks, and then returns the tickets. */
export function useGiveBack(): { giveBack(tickets: Ticket[]): Promise<void>; isPending: boolean } {
  const { t } = useTranslation('tickets');
  const format = useFormat();
  const { mutate, isPending } = useAction('tickets', 'returnTickets');

  async function giveBack(all: Ticket[]): Promise<void> {
    const tickets = all.slice(0, MAX_TICKETS_A_RETURN);
    if (!tickets[0]) return;
    const count = tickets.length;
    const cents = tickets.reduce((sum, { priceCents }) => sum + priceCents, 0);
    const total = format.money(cents, tickets[0].currency);
    const isConfirmed = await askToConfirm({
      title: t('giveBack.title', { count }),
      body: t(cents > 0 ? 'giveBack.paidBody' : 'giveBack.freeBody', { total }),
      confirmLabel: t('giveBack.confirm', { count }),
    });
    if (!isConfirmed) return;
    mutate(
      { ticketIds: tickets.map(({ id }) => id) },
      { onSuccess: () => toast.done(t('giveBack.done', { count })) },
    );
  }

  return { giveBack, isPending };
}
