import { canTakeBookingStep, disputeSchema, partingSchema } from '@footlight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ListGroup, ListRow, Sheet } from '../../components';
import { useAppNavigation } from '../navigation';
import type { BookingViewProps } from './BookingViewProps';
import { ExitForm, EXITS, type Exit } from './ExitForm';

export type SheetView = 'menu' | Exit | null;

interface Props extends BookingViewProps {
  view: SheetView;
  onView(view: SheetView): void;
}

/** The menu and what it opens share a sheet, since iOS shows one modal at a time. */
export function BookingSheet({ booking, side, now, view, onView }: Props): ReactNode {
  const { t } = useTranslation('bookings');
  const { navigate } = useAppNavigation();
  // Held here, so that closing the sheet keeps what was typed.
  const form = useForm({
    resolver: zodResolver(view === 'dispute' ? disputeSchema : partingSchema),
    defaultValues: { reason: '' },
  });
  const close = (): void => onView(null);
  const leavingFor = (go: () => void) => (): void => {
    close();
    go();
  };
  const { id: bookingId, entertainerId: actId, eventId } = booking;
  if (!view) return null;
  if (view !== 'menu') {
    return (
      <Sheet isOpen title={t(`exits.${view}.title`)} onClose={close}>
        <ExitForm booking={booking} side={side} exit={view} form={form} onClose={close} />
      </Sheet>
    );
  }
  return (
    <Sheet isOpen title={t('detail.more')} onClose={close}>
      <ListGroup>
        {side === 'customer' && booking.stageName !== '' && (
          <ListRow
            icon="account-music"
            title={t('detail.profile')}
            onPress={leavingFor(() => navigate('ActProfile', { actId }))}
          />
        )}
        {side === 'customer' && eventId !== null && (
          <ListRow
            icon="ticket"
            title={t('detail.event')}
            onPress={leavingFor(() => navigate('EventOverview', { eventId }))}
          />
        )}
        <ListRow
          icon="face-agent"
          title={t('detail.support')}
          onPress={leavingFor(() => navigate('Support', { bookingId }))}
        />
        {EXITS.filter((exit) => canTakeBookingStep(booking, exit, side, now)).map((exit) => (
          <ListRow
            key={exit}
            tone="accent-ink"
            icon={exit === 'dispute' ? 'alert-circle-outline' : 'calendar-remove'}
            title={
              exit === 'withdraw' && booking.acceptedAt
                ? t('exits.withdraw.openAccepted')
                : t(`exits.${exit}.open`)
            }
            onPress={() => onView(exit)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
