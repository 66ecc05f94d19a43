import { foldText, type LiveEvent } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components';
import { useRuntime } from '../../../provider/runtime';
import { useCall, useWrite } from '../../../services/core/actions';
import { fetchOrdersCsv } from '../../../services/sales/exportOrders';

export function ExportButton({ event }: { event: LiveEvent }): ReactNode {
  const { t, i18n } = useTranslation('sales');
  const { sharing } = useRuntime().platform;
  const call = useCall();
  const download = useWrite(async () => {
    const language = i18n.language === 'de' ? 'de' : 'en';
    const csv = await fetchOrdersCsv(call, event.id, language);
    const name = foldText(`${event.title} ${t('views.orders')}`).replace(/ /g, '-');
    await sharing.saveFile({ name: `${name}.csv`, contentType: 'text/csv', text: csv });
  });
  return (
    <Button
      needsNetwork
      look="quiet"
      icon="download"
      label={t('orders.export')}
      isBusy={download.isPending}
      onPress={download.mutate}
    />
  );
}
