import {
  disputeDecisionSchema,
  MAX_BOOKING_TEXT,
  splitRefund,
  type Booking,
} from '@footlight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { askToConfirm, Button, Card, FormText, Segments, Text } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useAction } from '../../../services/core/actions';
import { SplitRows } from './SplitRows';

const USUAL_PERCENTS = ['0', '25', '50', '100'];

const typedPercent = z
  .string()
  .regex(/^\s*\d{1,3}\s*%?\s*$/)
  .transform((text) => parseInt(text, 10))
  .pipe(disputeDecisionSchema.shape.refundPercent);
const formSchema = disputeDecisionSchema.extend({ refundPercent: typedPercent });

export function DecisionForm({ booking }: { booking: Booking }): ReactNode {
  const { t } = useTranslation('bookings', { keyPrefix: 'console' });
  const { money } = useFormat();
  const decide = useAction('bookings', 'decideDispute');
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { refundPercent: '', note: '' },
  });
  const typed = useWatch({ control, name: 'refundPercent' });
  const percent = typedPercent.safeParse(typed).data;

  const submit = handleSubmit(async (decision) => {
    const { refundCents, payoutCents } = splitRefund(booking, decision.refundPercent);
    const isConfirmed = await askToConfirm({
      title: t('confirmTitle'),
      body: t('confirmBody', {
        refund: money(refundCents, booking.currency),
        payout: money(payoutCents, booking.currency),
      }),
      confirmLabel: t('confirm'),
    });
    if (isConfirmed) decide.mutate({ ...decision, bookingId: booking.id });
  });

  return (
    <Card>
      <Text variant="card">{t('decision')}</Text>
      <Segments
        options={USUAL_PERCENTS.map((value) => ({ value, label: t('share', { percent: value }) }))}
        value={typed}
        onChange={(value) => setValue('refundPercent', value, { shouldValidate: true })}
      />
      <FormText
        control={control}
        name="refundPercent"
        inputMode="numeric"
        label={t('percent')}
        invalidText={t('percentInvalid')}
      />
      {percent !== undefined && <SplitRows booking={booking} refundPercent={percent} />}
      <FormText
        multiline
        control={control}
        name="note"
        maxLength={MAX_BOOKING_TEXT}
        label={t('note')}
        invalidText={t('noteInvalid')}
      />
      <Button needsNetwork label={t('decide')} isBusy={decide.isPending} onPress={submit} />
    </Card>
  );
}
