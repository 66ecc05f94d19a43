import { hasChangedSinceOrder, returnRefusal, type Ticket } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components';
import { useNow } from '../../provider/now';
import { useGiveBack } from './useGiveBack';

export function ChangeNotice({ tickets }: { tickets: Ticket[] }): ReactNode {
  const { t } = useTranslation('tickets');
  const now = useNow();
  const { giveBack, isPending } = useGiveBack();
  const affected = tickets.filter(
    (ticket) => hasChangedSinceOrder(ticket) && !returnRefusal(ticket, now),
  );
  if (affected.length === 0) return null;
  return (
    <Notice icon="calendar-alert" tone="warn" title={t('change.title')} text={t('change.body')}>
      <Button
        needsNetwork
        look="link"
        className="-mb-2 -ml-4 self-start"
        label={t(affected.length > 1 ? 'giveBack.all' : 'giveBack.confirm', {
          count: affected.length,
        })}
        isBusy={isPending}
        onPress={() => void giveBack(affected)}
      />
    </Notice>
  );
}
