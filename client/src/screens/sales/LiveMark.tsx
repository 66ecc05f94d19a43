import { DAY } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components';
import { useFormat } from '../../locales/format';
import { useNow } from '../../provider/now';
import type { Live } from '../../services/core/live';

export function LiveMark({ source }: { source: Live<unknown> }): ReactNode {
  const { t } = useTranslation('sales');
  const format = useFormat();
  const now = useNow();
  const { isLive, updatedAt } = source;
  if (isLive) return <Pill tone="good" icon="circle-medium" label={t('live')} />;
  if (!updatedAt) return null;
  const show = now.getTime() - updatedAt.getTime() < DAY ? format.time : format.date;
  return <Pill tone="warn" label={t('lastUpdated', { time: show(updatedAt) })} />;
}
