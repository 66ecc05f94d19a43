import type { LiveEvent } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState, SearchField, useDebounced } from '../../../components';
import { useSalesRows } from '../../../services/sales/rows';
import { SalesRowList } from './SalesRowList';

export function OrdersView({ event }: { event: LiveEvent }): ReactNode {
  const { t } = useTranslation('sales');
  const [typed, setTyped] = useState('');
  const name = useDebounced(typed.trim());
  const rows = useSalesRows(event, name);
  const lack = name ? 'noMatch' : 'empty';
  return (
    <>
      <View className="px-4 pb-2">
        <SearchField label={t('orders.search')} value={typed} onChangeText={setTyped} />
      </View>
      <SalesRowList
        rows={rows}
        empty={
          <EmptyState
            icon={name ? 'magnify-close' : 'receipt-text-outline'}
            title={t(`orders.${lack}.title`)}
            body={t(`orders.${lack}.body`)}
          />
        }
      />
    </>
  );
}
