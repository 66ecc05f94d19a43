import type { Booking } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Card,
  Fact,
  ListGroup,
  ListRow,
  Loaded,
  Pill,
  Skeleton,
  Tappable,
  Text,
  useTimeWords,
} from '../../../components';
import { useFormat } from '../../../locales/format';
import { useNow } from '../../../provider/now';
import { useSoonestGigs } from '../../../services/acts/ownAct';
import { useAppNavigation } from '../../navigation';

const REQUESTS_SHOWN = 3;

function RequestRow({ request }: { request: Booking }): ReactNode {
  const { t } = useTranslation('acts');
  const navigation = useAppNavigation();
  const format = useFormat();
  const left = useTimeWords().duration(Number(request.dueAt ?? request.startAt) - Number(useNow()));
  return (
    <ListRow
      leading={<Avatar name={request.customerName} size={40} />}
      title={request.customerName}
      subtitle={format.dateTime(request.startAt, request.timeZone)}
      trailing={
        <View className="items-end gap-0.5">
          <Text variant="strong" tabular>
            {format.money(request.payoutCents, request.currency)}
          </Text>
          <Text variant="caption" tone="warn">
            {t('home.timeLeft', { left })}
          </Text>
        </View>
      }
      onPress={() => navigation.navigate('BookingDetail', { bookingId: request.id })}
    />
  );
}

/** A listed act is told when there are none; one that is still setting up isn't. */
export function NewRequests({ isListed }: { isListed: boolean }): ReactNode {
  const { t } = useTranslation('acts');
  const navigation = useAppNavigation();
  const requests = useSoonestGigs('requested');
  if (!isListed && !requests.data?.length) return null;
  return (
    <Loaded source={requests} skeleton={<Skeleton heights={[110]} />}>
      {(all) => (
        <ListGroup title={t('home.requests')}>
          {all.length === 0 && (
            <ListRow
              icon="inbox-outline"
              title={t('home.noRequests')}
              subtitle={t('home.noRequestsHint')}
            />
          )}
          {all.slice(0, REQUESTS_SHOWN).map((request) => (
            <RequestRow key={request.id} request={request} />
          ))}
          {all.length > REQUESTS_SHOWN && (
            <ListRow
              tone="accent-ink"
              title={t('home.allRequests')}
              onPress={() => navigation.navigate('Bookings', { side: 'entertainer' })}
            />
          )}
        </ListGroup>
      )}
    </Loaded>
  );
}

export function NextGig(): ReactNode {
  const { t } = useTranslation('acts');
  const navigation = useAppNavigation();
  const format = useFormat();
  const { duration } = useTimeWords();
  const now = useNow();
  const gig = useSoonestGigs('paid').data?.find(({ endAt }) => endAt > now);
  if (!gig) return null;
  const countdown =
    gig.startAt > now
      ? t('home.toGo', { left: duration(Number(gig.startAt) - Number(now)) })
      : t('home.onNow');
  return (
    <>
      <Text variant="section">{t('home.nextGig')}</Text>
      <Tappable onPress={() => navigation.navigate('BookingDetail', { bookingId: gig.id })}>
        <Card>
          <View className="flex-row items-start gap-2">
            <View className="flex-1">
              <Text variant="card">{gig.serviceTitle}</Text>
              <Text variant="caption">{gig.customerName}</Text>
            </View>
            <Pill tone="good" label={countdown} />
          </View>
          <Fact icon="calendar" text={format.span(gig, gig.timeZone)} />
          <Fact icon="map-marker" text={gig.venueAddress} />
        </Card>
      </Tappable>
    </>
  );
}
