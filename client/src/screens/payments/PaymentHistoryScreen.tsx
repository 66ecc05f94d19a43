import type { Payment } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  EmptyState,
  Loaded,
  LongList,
  Pill,
  Screen,
  Skeleton,
  Tappable,
  Text,
} from '../../components';
import { IconBadge } from '../../components/text/IconBadge';
import { useFormat } from '../../locales/format';
import { usePaymentHistory } from '../../services/payments/history';
import { useAppNavigation } from '../navigation';
import { itemLine } from './BillLines';

function PaymentRow({ payment }: { payment: Payment }): ReactNode {
  const { t } = useTranslation('payments');
  const { money, date } = useFormat();
  const navigation = useAppNavigation();
  const { id, purchase, title, amountCents, refundedCents, refundDueCents, currency } = payment;
  const paidOn = date(payment.paidAt ?? payment.createdAt, undefined, { dateStyle: 'medium' });
  return (
    <Tappable onPress={() => navigation.navigate('Receipt', { paymentId: id })}>
      <Card className="flex-row">
        <IconBadge
          name={purchase.kind === 'booking' ? 'microphone-variant' : 'ticket-confirmation'}
        />
        <View className="flex-1 gap-1">
          <View className="flex-row gap-3">
            <Text variant="strong" className="flex-1">
              {title || t('formerUser')}
            </Text>
            <Text variant="strong" tabular>
              {money(amountCents, currency)}
            </Text>
          </View>
          <Text variant="caption">{`${itemLine(payment)} · ${paidOn}`}</Text>
          {refundedCents > 0 && (
            <Pill
              tone="good"
              icon="cash-refund"
              label={t('history.refunded', { amount: money(refundedCents, currency) })}
            />
          )}
          {refundDueCents > 0 && (
            <Pill
              tone="warn"
              icon="timer-sand"
              label={t('history.refundDue', { amount: money(refundDueCents, currency) })}
            />
          )}
        </View>
      </Card>
    </Tappable>
  );
}

export function PaymentHistoryScreen(): ReactNode {
  const { t } = useTranslation('payments');
  const navigation = useAppNavigation();
  const history = usePaymentHistory();
  const empty = (
    <EmptyState
      icon="receipt-text-outline"
      title={t('history.emptyTitle')}
      body={t('history.emptyBody')}
      action={{
        label: t('history.findAct'),
        onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
      }}
    />
  );
  return (
    <Screen title={t('history.title')} scrolls={false}>
      <Loaded
        source={history}
        empty={empty}
        skeleton={<Skeleton className="px-4" heights={[76, 76, 76]} />}
      >
        {(payments) => (
          <LongList
            data={payments}
            onEndReached={history.loadMore}
            renderItem={({ item }) => <PaymentRow payment={item} />}
          />
        )}
      </Loaded>
    </Screen>
  );
}
