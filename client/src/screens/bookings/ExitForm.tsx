import {
  MAX_BOOKING_TEXT,
  splitCancellation,
  type Booking,
  type BookingSide,
} from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AmountRow, Button, Card, Divider, ErrorNotice, FormText, Text } from '../../components';
import { useFormat } from '../../locales/format';
import { useNow } from '../../provider/now';
import { useAction } from '../../services/core/actions';
import { OTHER_SIDE, usePartyName } from './usePartyName';

export const EXITS = ['decline', 'withdraw', 'cancel', 'dispute'] as const;
export type Exit = (typeof EXITS)[number];

interface Props {
  booking: Booking;
  side: BookingSide;
  exit: Exit;
  form: UseFormReturn<{ reason: string }>;
  onClose(): void;
}

/** States what leaving a booking this way will do and cost, and asks. */
export function ExitForm({ booking, side, exit, form, onClose }: Props): ReactNode {
  const { t } = useTranslation('bookings');
  const format = useFormat();
  const name = usePartyName()(booking, OTHER_SIDE[side]);
  const send = useAction('bookings', exit, { showsOwnError: true });
  const split = splitCancellation({
    quote: booking,
    startAt: booking.startAt,
    now: useNow(),
    by: side,
  });
  // The server's figure wins, since this device's clock may be wrong.
  const [correctedCents, setCorrectedCents] = useState<number>();
  const refundCents = correctedCents ?? split.refundCents;
  const money = (cents: number): string => format.money(cents, booking.currency);
  const isDispute = exit === 'dispute';

  const shown = { bookingId: booking.id, shownRefundCents: refundCents };
  const submit = form.handleSubmit(({ reason }) =>
    send.mutate(
      { ...shown, reason },
      {
        onSuccess: onClose,
        onError(refusal) {
          if (refusal.reason === 'refundChanged')
            setCorrectedCents(Number(refusal.details.refundCents));
        },
      },
    ),
  );

  return (
    <>
      <Text tone="muted">{t(`exits.${exit}.body`, { name })}</Text>
      {exit === 'cancel' && side === 'customer' && (
        <Card>
          <AmountRow label={t('price.paid')} amount={money(booking.totalCents)} />
          <AmountRow label={t('price.kept')} amount={money(refundCents - booking.totalCents)} />
          <Divider />
          <AmountRow isTotal label={t('price.yourRefund')} amount={money(refundCents)} />
        </Card>
      )}
      {exit === 'cancel' && side === 'entertainer' && (
        <Card>
          <AmountRow label={t('price.toCustomer')} amount={money(refundCents)} />
          <AmountRow isTotal label={t('price.payout')} amount={money(split.payoutCents)} />
        </Card>
      )}
      <FormText
        multiline
        control={form.control}
        name="reason"
        maxLength={MAX_BOOKING_TEXT}
        label={t(isDispute ? 'exits.dispute.label' : 'actions.message')}
        invalidText={t(isDispute ? 'exits.dispute.invalid' : 'actions.tooLong')}
      />
      <ErrorNotice error={send.error} />
      <Button
        needsNetwork
        isBusy={send.isPending}
        onPress={submit}
        label={
          exit === 'cancel' && refundCents === 0
            ? t('exits.cancel.confirmNoRefund')
            : t(`exits.${exit}.confirm`, { amount: money(refundCents) })
        }
      />
      {!isDispute && <Button look="quiet" label={t('actions.keep')} onPress={onClose} />}
    </>
  );
}
