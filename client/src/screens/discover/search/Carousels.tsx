import { LOOSENED_FILTERS, WIDEST_SEARCH_KM, type Point } from '@footlight/domain';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { EmptyState, Loaded, Skeleton, Tappable, Text } from '../../../components';
import { useAnswer } from '../../../services/core/actions';
import { RESULTS_FRESH_MS } from '../../../services/discover/search';
import { AreaSheet } from '../../places/AreaSheet';
import { ActStrip } from '../cards/ActStrip';
import type { FilterProps } from './filterState';

export function Carousels({
  near,
  filters: { radiusKm },
  onChange,
}: FilterProps & { near: Point }): ReactNode {
  const { t } = useTranslation('discover');
  const [isChoosingArea, setIsChoosingArea] = useState(false);
  const carousels = useAnswer(
    'discover',
    'browse',
    { near, radiusKm },
    { subscribed: useIsFocused(), staleTime: RESULTS_FRESH_MS },
  );
  const nextStep =
    radiusKm < WIDEST_SEARCH_KM
      ? {
          label: t('loosen.radius', { km: WIDEST_SEARCH_KM }),
          onPress: () => onChange(LOOSENED_FILTERS.radius),
        }
      : { label: t('browse.otherCity'), onPress: () => setIsChoosingArea(true) };
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerClassName="grow gap-3 px-4 pb-6"
    >
      <Loaded
        source={carousels}
        skeleton={<Skeleton heights={[32, 250, 32, 250]} />}
        empty={
          <EmptyState
            icon="map-search-outline"
            title={t('browse.emptyTitle')}
            body={t('browse.emptyBody', { km: radiusKm })}
            action={nextStep}
          />
        }
      >
        {(all) =>
          all.map(({ category, total, acts }) => (
            <View key={category}>
              <View className="flex-row items-center gap-3">
                <Text variant="section" className="flex-1">
                  {t(`browse.${category}`)}
                </Text>
                <Tappable
                  aria-label={`${t('browse.all', { total })}: ${t(`browse.${category}`)}`}
                  onPress={() => onChange({ category })}
                  className="min-h-11 justify-center"
                >
                  <Text variant="strong" tone="accent-ink">
                    {t('browse.all', { total })}
                  </Text>
                </Tappable>
              </View>
              <ActStrip acts={acts} />
            </View>
          ))
        }
      </Loaded>
      <AreaSheet isOpen={isChoosingArea} onClose={() => setIsChoosingArea(false)} />
    </ScrollView>
  );
}
