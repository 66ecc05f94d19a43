import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorNotice } from '../../../components';
import type { FoundActs } from '../../../services/discover/search';

export function MoreResults({ found }: { found: FoundActs }): ReactNode {
  const { t } = useTranslation();
  if (!found.data || !found.hasMore) return null;
  return (
    <View className="gap-3 pt-3">
      <ErrorNotice error={found.error} />
      <Button
        look="quiet"
        needsNetwork
        label={t('showMore')}
        isBusy={found.isLoadingMore}
        onPress={found.loadMore}
      />
    </View>
  );
}
