import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AmountRow,
  Button,
  Card,
  Divider,
  EmptyState,
  ErrorNotice,
  Field,
  ListGroup,
  ListRow,
  Loaded,
  Notice,
  Pill,
  Skeleton,
  Text,
} from '../../../components';
import { useFormat } from '../../../locales/format';
import { useAction } from '../../../services/core/actions';
import { UNSAVED } from '../../../services/core/live';
import type { FailedMoney } from '../../../services/payments/failedMoney';
import { usePayment } from '../../../services/payments/history';
import { useAppNavigation } from '../../navigation';
import { BillLines } from '../BillLines';

export function describeFailedMoney(item: FailedMoney, t: TFunction<'payments'>): string {
  return item.kind === 'refund' ? t(`causes.${item.cause}`) : item.title;
}

function RefundedPayment({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('payments');
  return (
    <Loaded source={usePayment(id, UNSAVED)} skeleton={<Skeleton heights={[200]} />}>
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

function FailureCard({ item, onRetry }: { item: FailedMoney; onRetry(): void }): ReactNode {
  const { t } = useTranslation('payments');
  const { money, dateTime, number } = useFormat();
  const amount = money(item.amountCents, item.currency);
  return (
    <Card>
      <Pill icon="alert-circle" tone="accent-ink" label={t(`queue.failed.${item.kind}`)} />
      <Text variant="hero" tabular>
        {amount}
      </Text>
      <Text variant="card">{describeFailedMoney(item, t)}</Text>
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
    </Card>
  );
}

/** `item` is undefined while a retry runs, and once it has left the queue. */
export function FailedMoneyDetail({ item }: { item: FailedMoney | undefined }): ReactNode {
  const { t } = useTranslation('payments', { keyPrefix: 'queue' });
  const { navigate } = useAppNavigation();
  const retry = useAction('payments', 'retrySending');

  if (retry.isPending) return <Skeleton heights={[380]} />;
  if (retry.isSuccess && retry.data.state === 'sent')
    return (
      <EmptyState
        icon="check"
        tone="good"
        title={t(`sent.${retry.variables.kind}`)}
        body={t('goneBody')}
      />
    );
  if (retry.isSuccess && retry.data.state !== 'failed')
    return <EmptyState icon="timer-sand" tone="warn" title={t('goneTitle')} body={t('waits')} />;
  if (!item)
    return <EmptyState icon="check" tone="good" title={t('goneTitle')} body={t('goneBody')} />;

  const recipientId = item.kind === 'refund' ? item.payerId : item.payeeId;
  return (
    <>
      {retry.isSuccess && <ErrorNotice error={t('failedAgain')} />}
      <FailureCard item={item} onRetry={() => retry.mutate({ kind: item.kind, id: item.id })} />
      <ListGroup>
        <ListRow
          icon="account-search-outline"
          title={t('lookUp')}
          onPress={() => navigate('LookUp', { id: recipientId })}
        />
      </ListGroup>
      {item.kind === 'refund' && <RefundedPayment id={item.paymentId} />}
    </>
  );
}
