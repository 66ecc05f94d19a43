import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountRow,
  Button,
  Card,
  Divider,
  EmptyState,
  Field,
  Loaded,
  Notice,
  Pill,
  Skeleton,
  Text,
  toast,
} from '../../components';
import { useFormat } from '../../locales/format';
import { useAction } from '../../services/core/actions';
import { useFailedMoney, type FailedMoney } from '../../services/payments/failedMoney';
import { usePayment } from '../../services/payments/history';
import type { SectionProps } from '../admin/ConsoleSection';
import { ListAndDetail } from '../admin/ListAndDetail';
import { useAppNavigation } from '../navigation';
import { BillLines } from './BillLines';

function RefundedPayment({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('payments');
  return (
    <Loaded source={usePayment(id, { keepOffline: false })} skeleton={<Skeleton heights={[200]} />}>
      {(payment) => (
        <Card>
          <Text variant="card">
            {t('queue.payment', { title: payment.title || t('formerUser') })}
          </Text>
          <BillLines bill={payment} />
          <Field label={t('queue.reference')}>
            <Text selectable tone="muted">
              {payment.gatewayId}
            </Text>
          </Field>
        </Card>
      )}
    </Loaded>
  );
}

function FailedDetail({
  item,
  subject,
  onRetry,
}: {
  item: FailedMoney;
  subject: string;
  onRetry(): void;
}): ReactNode {
  const { t } = useTranslation('payments');
  const { money, dateTime, number } = useFormat();
  const navigation = useAppNavigation();
  const amount = money(item.amountCents, item.currency);
  const receiverId = item.kind === 'refund' ? item.payerId : item.payeeId;
  return (
    <>
      <Card>
        <Pill icon="alert-circle" tone="accent-ink" label={t(`queue.failed.${item.kind}`)} />
        <Text variant="hero" tabular>
          {amount}
        </Text>
        <Text variant="card">{subject}</Text>
        <Divider />
        <AmountRow
          label={t('queue.dueSince')}
          amount={dateTime(item.kind === 'payout' ? item.scheduledAt : item.createdAt)}
        />
        <AmountRow label={t('queue.tries')} amount={number(item.failures)} />
        <Field label={t('queue.key')}>
          <Text selectable tone="muted">
            {item.id}
          </Text>
        </Field>
        <Notice icon="shield-check" text={t('queue.safe')} />
        <Button needsNetwork label={t('queue.retry', { amount })} onPress={onRetry} />
        <Button
          look="quiet"
          label={t('queue.lookUp')}
          onPress={() => navigation.push('Admin', { section: 'lookUp', id: receiverId })}
        />
      </Card>
      {item.kind === 'refund' && <RefundedPayment id={item.paymentId} />}
    </>
  );
}

export function FailedMoneyQueue(selection: SectionProps): ReactNode {
  const { t } = useTranslation('payments');
  const { money, date } = useFormat();
  const retry = useAction('payments', 'retrySending');
  const subjectOf = (item: FailedMoney): string =>
    item.kind === 'refund' ? t(`causes.${item.cause}`) : item.title;
  const send = ({ kind, id }: FailedMoney): void =>
    retry.mutate(
      { kind, id },
      {
        onSuccess: ({ state }) =>
          state === 'sent'
            ? toast.done(t(`queue.sent.${kind}`))
            : toast.news(t(state === 'failed' ? 'queue.failedAgain' : 'queue.waits')),
      },
    );
  const renderDetail = (id: string, item?: FailedMoney): ReactNode => {
    if (retry.isPending && retry.variables.id === id) return <Skeleton heights={[380]} />;
    return item ? (
      <FailedDetail item={item} subject={subjectOf(item)} onRetry={() => send(item)} />
    ) : (
      <EmptyState
        icon="check"
        tone="good"
        title={t('queue.goneTitle')}
        body={t('queue.goneBody')}
      />
    );
  };
  return (
    <ListAndDetail
      {...selection}
      source={useFailedMoney()}
      empty={
        <EmptyState
          icon="cash-check"
          tone="good"
          title={t('queue.emptyTitle')}
          body={t('queue.emptyBody')}
        />
      }
      rowOf={(item) => ({
        title: t(`queue.failed.${item.kind}`),
        subtitle: `${subjectOf(item)} · ${date(item.createdAt)}`,
        value: money(item.amountCents, item.currency),
      })}
      renderDetail={renderDetail}
    />
  );
}
