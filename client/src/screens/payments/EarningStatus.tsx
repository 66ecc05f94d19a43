import type { Earning } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useFormat } from '../../locales/format';
import { EARNING_LOOKS } from './earningLooks';

/** Where the money is, and what happens next. */
export function EarningStatus({ earning: { status, payoutAt } }: { earning: Earning }): ReactNode {
  const { t } = useTranslation('payments');
  const date = useFormat().date(payoutAt);
  return (
    <Notice
      {...EARNING_LOOKS[status]}
      title={t(`status.${status}`, { date })}
      text={t(`explain.${status}`)}
    />
  );
}
