import type { Payment, Refund } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AmountRow,
  Card,
  Divider,
  ListGroup,
  ListRow,
  Loaded,
  Pill,
  Screen,
  Skeleton,
  Text,
} from '../../components';
import { useFormat } from '../../locales/format';
import { usePayment, useRefundsOf } from '../../services/payments/history';
import { useAppNavigation, type ScreenProps } from '../navigation';
import { BillLines } from './BillLines';

const LOOKS = {
  paid: { icon: 'check-circle', tone: 'good' },
  pending: { icon: 'timer-sand', tone: 'warn' },
  failed: { icon: 'alert-circle', tone: 'accent-ink' },
  partlyRefunded: { icon: 'cash-refund', tone: 'trust' },
  refunded: { icon: 'cash-refund', tone: 'trust' },
} as const;
const REFUND_ICONS = { sent: 'check-circle', sending: 'timer-sand', failed: 'face-agent' } as const;

function statusOf({ state, refundedCents, amountCents }: Payment): keyof typeof LOOKS {
  if (refundedCents === 0) return state;
  return refundedCents < amountCents ? 'partlyRefunded' : 'refunded';
}

function RefundRow({ refund }: { refund: Refund }): ReactNode {
  const { t } = useTranslation('payments');
  const format = useFormat();
  const date = format.date(refund.sentAt ?? refund.createdAt, undefined, { dateStyle: 'medium' });
  return (
    <ListRow
      icon={REFUND_ICONS[refund.state]}
      title={t(`causes.${refund.cause}`)}
      subtitle={t(`receipt.refund.${refund.state}`, { date })}
      trailing={
        <Text variant="strong" tabular tone={refund.state === 'sent' ? 'good' : 'warn'}>
          {format.money(refund.amountCents, refund.currency)}
        </Text>
      }
    />
  );
}

function Refunds({ paymentId }: { paymentId: string }): ReactNode {
  const { t } = useTranslation('payments');
  return (
    <Loaded source={useRefundsOf(paymentId)} skeleton={<Skeleton heights={[100]} />}>
      {(refunds) => (
        <ListGroup title={t('receipt.refunds')}>
          {refunds.map((refund) => (
            <RefundRow key={refund.id} refund={refund} />
          ))}
        </ListGroup>
      )}
    </Loaded>
  );
}

function Receipt({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation('payments');
  const { money, date } = useFormat();
  const { navigate } = useAppNavigation();
  const { purchase, amountCents, refundedCents, currency } = payment;
  const status = statusOf(payment);
  const isBooking = purchase.kind === 'booking';
  const [booking, order] = [{ bookingId: purchase.id }, { orderId: purchase.id }];
  return (
    <>
      <Card>
        <View className="items-center gap-1 py-2">
          <Pill {...LOOKS[status]} label={t(`receipt.status.${status}`)} />
          <Text variant="hero" tabular className="pt-1">
            {money(amountCents, currency)}
          </Text>
          <Text variant="card" className="text-center">
            {payment.title || t('formerUser')}
          </Text>
          <Text variant="caption">
            {date(payment.paidAt ?? payment.createdAt, undefined, {
              dateStyle: 'long',
              timeStyle: 'short',
            })}
          </Text>
        </View>
        <Divider />
        <BillLines bill={payment} />
        {refundedCents > 0 && (
          <AmountRow
            label={t('receipt.afterRefunds')}
            amount={money(amountCents - refundedCents, currency)}
          />
        )}
      </Card>
      {refundedCents + payment.refundDueCents > 0 && <Refunds paymentId={payment.id} />}
      <ListGroup>
        <ListRow
          icon={isBooking ? 'microphone-variant' : 'ticket-confirmation'}
          title={t(`open.${purchase.kind}`)}
          onPress={() =>
            isBooking ? navigate('BookingDetail', booking) : navigate('Order', order)
          }
        />
        <ListRow
          icon="face-agent"
          title={t('receipt.help')}
          onPress={() => navigate('Support', isBooking ? booking : order)}
        />
      </ListGroup>
    </>
  );
}

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactNode {
  const { t } = useTranslation('payments');
  return (
    <Screen title={t('receipt.title')}>
      <Loaded
        source={usePayment(route.params.paymentId)}
        skeleton={<Skeleton heights={[300, 104]} />}
      >
        {(payment) => <Receipt payment={payment} />}
      </Loaded>
    </Screen>
  );
}
