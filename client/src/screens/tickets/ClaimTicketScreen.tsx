import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Button, EmptyState, Fact, Loaded, Screen, Skeleton, Text } from '../../components';
import { useAction, useAnswer } from '../../services/core/actions';
import { UNSAVED } from '../../services/core/live';
import { formatAddress } from '../events/directions';
import { useAppNavigation, type ScreenProps } from '../navigation';
import { EventStub } from './EventStub';

export function ClaimTicketScreen({ route }: ScreenProps<'ClaimTicket'>): ReactNode {
  const link = { ticketId: route.params.ticketId, token: route.params.token };
  const { t } = useTranslation('tickets');
  const navigation = useAppNavigation();
  const source = useAnswer('tickets', 'viewOffer', link, { meta: UNSAVED });
  const claim = useAction('tickets', 'claimTicket');
  const offer = source.data;
  const show = ({ eventId }: { eventId: string }): void =>
    navigation.replace('EventTickets', { eventId });

  const footer = offer && (
    <Button
      needsNetwork={!offer.isYours}
      label={offer.isYours ? t('order.show', { count: 1 }) : t('claim.action')}
      isBusy={claim.isPending}
      onPress={() => (offer.isYours ? show(offer) : claim.mutate(link, { onSuccess: show }))}
    />
  );
  return (
    <Screen title={t('claim.title')} footer={footer}>
      <Loaded
        source={source}
        skeleton={<Skeleton heights={[180, 260]} />}
        empty={
          <EmptyState
            icon="link-variant-off"
            title={t('claim.goneTitle')}
            body={t('claim.goneBody')}
            action={{
              label: t('findEvents'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Events' }),
            }}
          />
        }
      >
        {({ event, tierName, holderName, isYours }) => (
          <>
            <View className="items-center gap-2 px-4 py-5">
              <Avatar name={holderName} size={72} />
              <Text variant="title" className="max-w-[260px] text-center">
                {isYours ? t('claim.yours') : t('claim.from', { name: holderName })}
              </Text>
              {!isYours && (
                <Text tone="muted" className="text-center">
                  {t('claim.explained')}
                </Text>
              )}
            </View>
            <EventStub event={event}>
              <Fact icon="ticket-confirmation" text={`1 × ${tierName}`} />
              <Fact icon="map-marker" text={formatAddress(event)} />
            </EventStub>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
