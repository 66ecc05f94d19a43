import { bookingStateAt } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components';
import { useFormat } from '../../locales/format';
import { useAction } from '../../services/core/actions';
import { useAppNavigation } from '../navigation';
import { AcceptButton } from './AcceptButton';
import type { BookingViewProps } from './BookingViewProps';
import { nextTask } from './nextTask';

interface Props extends BookingViewProps {
  onDecline(): void;
}

export function BookingFooter({ booking, side, now, onDecline }: Props): ReactNode {
  const { t } = useTranslation(['bookings', 'reviews']);
  const { money } = useFormat();
  const { navigate } = useAppNavigation();

  const complete = useAction('bookings', 'complete');
  const { id: bookingId, entertainerId: actId, serviceId, currency } = booking;
  const buttons = {
    pay: {
      label: t('actions.pay', { amount: money(booking.totalCents, currency) }),
      onPress: () => navigate('Checkout', { kind: 'booking', id: bookingId }),
    },
    complete: {
      label: t('actions.complete'),
      isBusy: complete.isPending,
      onPress: () => complete.mutate({ bookingId }),
    },
    review: {
      label: t('reviews:write.title'),
      onPress: () => navigate('WriteReview', { bookingId }),
    },
    again: {
      label: t('detail.again'),
      onPress: () => navigate('BookingRequest', { actId, serviceId }),
    },
  };
  const mayRebook =
    side === 'customer' && ['completed', 'expired'].includes(bookingStateAt(booking, now));
  const main = nextTask(booking, side, now) ?? (mayRebook ? 'again' : null);
  const chatButton = {
    look: 'quiet',
    label: t('detail.chat'),
    onPress: () => navigate('StartChat', { bookingId }),
  } as const;

  if (main === 'accept')
    return (
      <>
        <AcceptButton booking={booking} now={now} />
        <View className="flex-row gap-2.5">
          <Button className="flex-1" {...chatButton} />
          <Button
            look="danger"
            className="flex-1"
            label={t('exits.decline.confirm')}
            onPress={onDecline}
          />
        </View>
      </>
    );
  return (
    <View className="flex-row gap-2.5">
      <Button className={main ? 'min-w-20' : 'flex-1'} {...chatButton} />
      {main && <Button needsNetwork className="flex-1" {...buttons[main]} />}
    </View>
  );
}
