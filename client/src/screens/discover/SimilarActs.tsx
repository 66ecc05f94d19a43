import { dayIn, type Booking } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Loaded, Notice, Skeleton, Text } from '../../components';
import { useFormat } from '../../locales/format';
import { useAnswer } from '../../services/core/actions';
import { ActStrip } from './cards/ActStrip';

/** Replacements, for the customer of a booking that fell through. */
export function SimilarActs({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('discover');
  const format = useFormat();
  const day = dayIn(booking.startAt, booking.timeZone);
  const similar = useAnswer('discover', 'similar', { bookingId: booking.id });
  return (
    <View className="gap-3">
      <Text variant="section">{t('similar.title', { day: format.day(day) })}</Text>
      <Loaded
        source={similar}
        skeleton={<Skeleton heights={[250]} />}
        empty={
          <Notice
            icon="calendar-search"
            title={t('similar.emptyTitle')}
            text={t('similar.emptyBody')}
          />
        }
      >
        {(acts) => <ActStrip acts={acts} day={day} eventId={booking.eventId ?? undefined} />}
      </Loaded>
    </View>
  );
}
