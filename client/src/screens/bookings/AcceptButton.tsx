import { dayIn, findOverlappingBlocks } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../components';
import { useFormat } from '../../locales/format';
import { useDeleteActRecords } from '../../services/acts/edits';
import { useOwnAct, useOwnBlocks } from '../../services/acts/ownAct';
import { useAction } from '../../services/core/actions';
import type { BookingViewProps } from './BookingViewProps';

/** Accepts a request. If the act has since blocked its date, it offers to unblock that first. */
export function AcceptButton({ booking, now }: Omit<BookingViewProps, 'side'>): ReactNode {
  const { t } = useTranslation(['bookings', 'acts']);
  const format = useFormat();
  const accept = useAction('bookings', 'accept');
  const unblock = useDeleteActRecords('blockedDates');
  const timeZone = useOwnAct().data?.baseCity.timeZone ?? booking.timeZone;
  const upcomingBlocks = useOwnBlocks(dayIn(now, timeZone)).data ?? [];
  const blocks = findOverlappingBlocks(upcomingBlocks, booking, timeZone);

  if (blocks.length > 0)
    return (
      <>
        <Notice icon="calendar-remove" tone="warn" title={t('errors.dateBlocked')} />
        <Button
          needsNetwork
          look="quiet"
          label={t('acts:blocked.unblock', {
            days: blocks.map(({ date }) => format.day(date)).join(' – '),
          })}
          onPress={() => unblock.mutate(blocks.map(({ id }) => id))}
        />
      </>
    );
  return (
    <Button
      needsNetwork
      label={t('actions.accept', { amount: format.money(booking.payoutCents, booking.currency) })}
      isBusy={accept.isPending || unblock.isPending}
      onPress={() => accept.mutate({ bookingId: booking.id })}
    />
  );
}
