import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useFailedMoney } from '../../../services/payments/failedMoney';
import type { SectionProps } from '../../admin/ConsoleSection';
import { ListAndDetail } from '../../admin/ListAndDetail';
import { describeFailedMoney, FailedMoneyDetail } from './FailedMoneyDetail';

export function FailedMoneyQueue(selection: SectionProps): ReactNode {
  const { t } = useTranslation('payments');
  const { money, date } = useFormat();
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
        subtitle: `${describeFailedMoney(item, t)} · ${date(item.createdAt)}`,
        value: money(item.amountCents, item.currency),
      })}
      renderDetail={(_id, item) => <FailedMoneyDetail item={item} />}
    />
  );
}
