import { isDoorClosed, showReference, type Ticket } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { EmptyState, Pill, Text, useTheme } from '../../components';
import { useFormat } from '../../locales/format';
import { useNow } from '../../provider/now';
import { EventStub } from './EventStub';
import { SPENT_LOOKS, spentAs } from './spentAs';

export function TicketFace({ ticket }: { ticket: Ticket }): ReactNode {
  const { t } = useTranslation('tickets');
  const { colors } = useTheme();
  const format = useFormat();
  const { event, checkedInAt, position, orderQty: total } = ticket;
  const now = useNow();
  // The door stays open after `event.endAt`, so an unused ticket keeps its code until it closes.
  const canCheckIn = ticket.state === 'valid' && !checkedInAt && !isDoorClosed(event, now);
  const spent = canCheckIn ? null : spentAs(ticket, now);
  return (
    <EventStub event={event} className="mx-4 grow">
      <View className="items-center gap-1">
        {spent ? (
          <EmptyState
            {...SPENT_LOOKS[spent]}
            title={t(`states.${spent}`)}
            body={t(ticket.state === 'valid' ? 'states.overBody' : 'states.voidBody')}
          />
        ) : (
          <View
            accessible
            role="img"
            aria-label={t('ticket.qr', { position, total })}
            className="mb-1 rounded-control bg-white p-5"
          >
            <QRCode
              value={ticket.code}
              size={208}
              color={colors.night}
              backgroundColor={colors.white}
            />
          </View>
        )}
        <Text variant="card" className="text-center">
          {total > 1
            ? t('ticket.position', { tier: ticket.tierName, position, total })
            : ticket.tierName}
        </Text>
        {ticket.isGuest && (
          <Text variant="label" className="text-center">
            {t('ticket.guest', { name: ticket.holderName })}
          </Text>
        )}
        {!spent && (
          <Text variant="caption" selectable className="text-center">
            {t('ticket.reference', { reference: showReference(ticket.reference) })}
          </Text>
        )}
        {checkedInAt && (
          <Pill
            tone="good"
            icon="check-circle"
            label={t('ticket.checkedIn', { time: format.time(checkedInAt, event.timeZone) })}
          />
        )}
        {ticket.claimToken !== null && !checkedInAt && !spent && (
          <Pill tone="warn" icon="link-variant" label={t('ticket.offered')} />
        )}
      </View>
    </EventStub>
  );
}
