import { formatVenue } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Fact, Pill, Tappable, Text, useTimeWords } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useNow } from '../../../provider/now';
import { useSoonestGigs } from '../../../services/acts/ownAct';
import { useAppNavigation } from '../../navigation';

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
          <Fact icon="map-marker" text={formatVenue(gig)} />
        </Card>
      </Tappable>
    </>
  );
}
