import type { BookingState } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Pill, type Tone } from '../../components';

const TONES: Record<BookingState, Tone> = {
  requested: 'trust',
  accepted: 'warn',
  paid: 'good',
  completed: 'good',
  cancelled: 'muted',
  declined: 'muted',
  expired: 'muted',
  disputed: 'accent-ink',
};

export function BookingStatePill({ state }: { state: BookingState }): ReactNode {
  const { t } = useTranslation('bookings');
  return (
    <View testID="booking-state">
      <Pill label={t(`states.${state}`)} tone={TONES[state]} />
    </View>
  );
}
