import { bookingSideOf } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Loaded, Screen, Skeleton } from '../../components';
import { useAccount } from '../../provider/account';
import { useNow } from '../../provider/now';
import { useBooking } from '../../services/bookings/bookings';
import type { ScreenProps } from '../navigation';
import { BookingBody } from './BookingBody';
import { BookingFooter } from './BookingFooter';
import { BookingSheet, type SheetView } from './BookingSheet';
import { CaseFile } from './console/CaseFile';

export function BookingDetailScreen({ route }: ScreenProps<'BookingDetail'>): ReactNode {
  const { t } = useTranslation('bookings');
  const { id: uid, roles } = useAccount();
  // An agent's device keeps no copy of other people's bookings.
  const source = useBooking(route.params.bookingId, !roles.includes('admin'));
  const now = useNow(5000);
  const [view, setView] = useState<SheetView>(null);
  const side = source.data && bookingSideOf(source.data, uid);
  const own = source.data && side && { booking: source.data, side, now };
  const isOtherPartyThere = Boolean(own?.booking.customerName && own.booking.stageName);
  return (
    <Screen
      title={t('detail.title')}
      actions={
        own && (
          <IconButton
            icon="dots-horizontal"
            label={t('detail.more')}
            onPress={() => setView('menu')}
          />
        )
      }
      footer={
        own && isOtherPartyThere && <BookingFooter {...own} onDecline={() => setView('decline')} />
      }
    >
      <Loaded source={source} skeleton={<Skeleton heights={[156, 170, 126]} />}>
        {(booking) => (own ? <BookingBody {...own} /> : <CaseFile booking={booking} />)}
      </Loaded>
      {own && <BookingSheet key={own.booking.id} {...own} view={view} onView={setView} />}
    </Screen>
  );
}
