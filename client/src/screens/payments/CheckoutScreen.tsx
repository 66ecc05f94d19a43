import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import {
  Button,
  Card,
  ErrorNotice,
  Icon,
  Notice,
  Screen,
  Skeleton,
  Text,
  useTheme,
} from '../../components';
import { useFormat } from '../../locales/format';
import { useCheckout, type Checkout } from '../../services/payments/checkout';
import { useOrder } from '../../services/tickets/orders';
import { useAppNavigation, type ScreenProps } from '../navigation';
import { HoldCountdown } from '../tickets/HoldCountdown';
import { useReleaseOrder } from '../tickets/useReleaseOrder';
import { BillLines } from './BillLines';

/** A phase without a mark is still moving, and shows a spinner. */
const MARKS = {
  opening: null,
  waiting: null,
  paid: { name: 'check-bold', tone: 'good' },
  failed: { name: 'credit-card-off-outline', tone: 'accent-ink' },
  returned: { name: 'cash-refund', tone: 'warn' },
  stopped: { name: 'alert-circle-outline', tone: 'accent-ink' },
} as const;
type Phase = keyof typeof MARKS;

function phaseOf({ payment, error, isAway }: Checkout, hasReturned: boolean): Phase {
  if (payment?.state === 'paid') return payment.returnedBecause ? 'returned' : 'paid';
  if (isAway) return 'opening';
  if (payment) return payment.state === 'failed' ? 'failed' : 'waiting';
  if (error) return 'stopped';
  return hasReturned ? 'waiting' : 'opening';
}

function Progress({ phase, body }: { phase: Phase; body: string }): ReactNode {
  const { t } = useTranslation('payments');
  const { colors } = useTheme();
  const mark = MARKS[phase];
  return (
    <View aria-live="polite" className="items-center gap-2 px-4 py-6">
      <View className="mb-2 h-24 w-24 items-center justify-center rounded-full border-8 border-tint bg-surface">
        {mark ? (
          <Icon {...mark} size={38} />
        ) : (
          <ActivityIndicator aria-hidden size="large" color={colors['accent-ink']} />
        )}
      </View>
      <Text variant="section" className="text-center">
        {t(`checkout.${phase}.title`)}
      </Text>
      <Text tone="muted" className="max-w-[320px] text-center">
        {body}
      </Text>
    </View>
  );
}

export function CheckoutScreen({ route }: ScreenProps<'Checkout'>): ReactNode {
  const { kind, id, returned } = route.params;
  const { t } = useTranslation(['payments', 'tickets']);
  const { money } = useFormat();
  const navigation = useAppNavigation();
  const checkout = useCheckout({ kind, id }, returned);
  const { payment, error } = checkout;
  const phase = phaseOf(checkout, Boolean(returned));
  const isBooking = kind === 'booking';
  const order = useOrder(isBooking ? null : id).data;

  const leave = (): void =>
    isBooking
      ? navigation.popTo('BookingDetail', { bookingId: id })
      : navigation.popTo('Order', { orderId: id });
  // A failed order has lost its seats, so its own screen offers the retry.
  const isOver = phase === 'paid' || (phase === 'failed' && !isBooking);
  const finish = useEffectEvent(leave);
  useEffect(() => {
    if (isOver) finish();
  }, [isOver]);

  // Only offered, because Android also reports a dismissal while the buyer confirms in a banking app.
  const { confirmRelease } = useReleaseOrder(id);
  const canRelease = checkout.isAbandoned && order?.state === 'pending';

  const amount = payment && money(payment.amountCents, payment.currency);
  const payLabel = amount
    ? t(phase === 'failed' ? 'checkout.payAgain' : 'checkout.pay', { amount })
    : t(phase === 'stopped' ? 'checkout.retry' : 'checkout.reopen');
  const cause = payment?.returnedBecause ? t(`causes.${payment.returnedBecause}`) : '';
  const footer = (
    <>
      {payment?.state !== 'paid' && (
        <Button
          needsNetwork
          look={phase === 'waiting' ? 'quiet' : 'main'}
          label={phase === 'waiting' ? t('checkout.reopen') : payLabel}
          isBusy={phase === 'opening'}
          onPress={checkout.goToProvider}
        />
      )}
      {payment && phase === 'returned' && (
        <Button
          label={t('checkout.seeRefund')}
          onPress={() => navigation.replace('Receipt', { paymentId: payment.id })}
        />
      )}
      {canRelease ? (
        <Button
          look="link"
          label={t('tickets:hold.release')}
          onPress={() => void confirmRelease(leave)}
        />
      ) : (
        <Button
          look="link"
          label={t(isBooking ? 'checkout.backToBooking' : 'checkout.backToOrder')}
          onPress={leave}
        />
      )}
    </>
  );

  return (
    <Screen title={t('checkout.title')} onBack={leave} footer={footer}>
      <Progress phase={phase} body={t(`checkout.${phase}.body`, { amount, cause })} />
      <ErrorNotice error={error} />
      {order?.state === 'pending' && (
        <Card>
          <HoldCountdown order={order} />
        </Card>
      )}
      {payment && (
        <Card>
          <Text variant="card">{payment.title}</Text>
          <BillLines bill={payment} />
        </Card>
      )}
      {!payment && !error && <Skeleton heights={[164]} />}
      <Notice icon="lock" text={t('checkout.secure')} />
    </Screen>
  );
}
