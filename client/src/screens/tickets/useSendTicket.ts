import type { Ticket } from '@footlight/domain';
import { useTranslation } from 'react-i18next';
import { useCall, useWrite, type Write } from '../../services/core/actions';
import { useShare } from '../useShare';

/** Shares the ticket's claim link, and creates the link first if it has none. */
export function useSendTicket({ id: ticketId, claimToken, event }: Ticket): Write {
  const { t } = useTranslation('tickets');
  const call = useCall();
  const share = useShare();
  return useWrite(async () => {
    const token = claimToken ?? (await call('tickets', 'offerTicket', { ticketId })).token;
    await share(t('send.message', { title: event.title }), `/claim/${ticketId}/${token}`);
  });
}
