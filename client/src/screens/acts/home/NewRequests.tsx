import type { Booking } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  ListGroup,
  ListRow,
  Loaded,
  Skeleton,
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
