import type { LiveEvent, TicketTier } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Loaded, Skeleton } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useEventTiers } from '../../../services/events/events';
import { useEventWords } from '../useEventWords';

interface Props {
  event: LiveEvent;
  title?: string;
  empty: ReactNode;
  onEdit?(tier: TicketTier): void;
}

export function TierRows({ event, title, empty, onEdit }: Props): ReactNode {
  const { t } = useTranslation('events');
  const format = useFormat();
  const words = useEventWords();
  const factsOf = ({ quantity, sold, salesEndAt }: TicketTier): string =>
    [
      t('tiers.left', { left: format.number(quantity - sold), quantity: format.number(quantity) }),
      salesEndAt < event.endAt &&
        t('tiers.until', { time: format.dateTime(salesEndAt, event.timeZone) }),
    ]
      .filter(Boolean)
      .join(' · ');
  return (
    <Loaded source={useEventTiers(event.id)} skeleton={<Skeleton heights={[120]} />} empty={empty}>
      {(tiers) => (
        <ListGroup title={title}>
          {tiers.map((tier) => (
            <ListRow
              key={tier.id}
              title={`${tier.name} · ${words.price(tier.priceCents, tier.currency)}`}
              subtitle={factsOf(tier)}
              onPress={onEdit && (() => onEdit(tier))}
            />
          ))}
        </ListGroup>
      )}
    </Loaded>
  );
}
