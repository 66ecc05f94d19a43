import type { DoorTicket } from '@footlight/domain';
import { useTranslation } from 'react-i18next';
import { errorText, useFormat } from '../../../locales/format';
import type { Scan } from '../../../services/door/scans';

interface ScanText {
  formatTitle(scan: Scan): string;
  formatDetail(scan: Scan): string;
  /** General · 1 of 2 · Guest list */
  formatTicket(ticket: DoorTicket): string;
}

export function useScanText(timeZone: string): ScanText {
  const { t } = useTranslation(['door', 'tickets']);
  const format = useFormat();
  const formatTicket: ScanText['formatTicket'] = ({
    tierName: tier,
    position,
    orderQty: total,
    isGuest,
  }) => {
    const label = total > 1 ? t('tickets:ticket.position', { tier, position, total }) : tier;
    return isGuest ? `${label} · ${t('guests.title')}` : label;
  };
  return {
    formatTicket,
    formatTitle({ outcome, ticket }) {
      if (outcome === 'refunded' && ticket?.isGuest) return t('outcome.offTheList');
      const time = ticket?.checkedInAt ? format.time(ticket.checkedInAt, timeZone) : '';
      return t(`outcome.${outcome}`, { time });
    },
    formatDetail({ outcome, ticket, error }) {
      if (error) return errorText(error);
      if (ticket) return formatTicket(ticket);
      const hasAdvice =
        outcome === 'otherEvent' || outcome === 'passedOn' || outcome === 'notATicket';
      return hasAdvice ? t(`advice.${outcome}`) : '';
    },
  };
}
