import { DAY, dayIn, type TicketBundle } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Pill, Tappable, Text } from '../../components';
import { PHASE_LOOKS } from '../events/EventStatusPill';
import { useAppNavigation } from '../navigation';
import { EventStub } from './EventStub';
import { SPENT_LOOKS, spentAs } from './spentAs';

interface Props {
  bundle: TicketBundle;
  now: Date;
}

function Standing({ bundle: { event, tickets }, now }: Props): ReactNode {
  const { t } = useTranslation('tickets');
  const spent = spentAs(tickets.find(({ checkedInAt }) => checkedInAt) ?? tickets[0], now);
  if (spent) return <Pill {...SPENT_LOOKS[spent]} label={t(`states.${spent}`)} />;
  if (event.startAt <= now) return <Pill {...PHASE_LOOKS.running} label={t('mine.onNow')} />;
  const dayOf = (instant: Date): number => Date.parse(dayIn(instant, event.timeZone)) / DAY;
  const count = dayOf(event.startAt) - dayOf(now);
  return count === 0 ? (
    <Pill tone="accent-ink" label={t('mine.today')} />
  ) : (
    <Pill label={t('mine.inDays', { count })} />
  );
}

export function BundleCard({ bundle, now }: Props): ReactNode {
  const { t } = useTranslation('tickets');
  const navigation = useAppNavigation();
  const tierNames = new Set(bundle.tickets.map(({ tierName }) => tierName));
  return (
    <Tappable onPress={() => navigation.navigate('EventTickets', { eventId: bundle.id })}>
      <EventStub event={bundle.event}>
        <View className="flex-row items-center gap-3">
          <Icon name={bundle.isUpcoming ? 'qrcode' : 'ticket-outline'} size={28} tone="ink" />
          <View className="flex-1">
            <Text variant="strong">{t('count', { count: bundle.tickets.length })}</Text>
            <Text variant="caption">{[...tierNames].join(', ')}</Text>
          </View>
          <Standing bundle={bundle} now={now} />
        </View>
      </EventStub>
    </Tappable>
  );
}
