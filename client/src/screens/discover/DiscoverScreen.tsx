import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, Screen, SearchField, useDebounced } from '../../components';
import { useSearchArea } from '../../services/places/area';
import { useAppNavigation } from '../navigation';
import { AreaButton } from '../places/AreaButton';
import { AreaPrompt } from '../places/AreaPrompt';
import { Carousels } from './search/Carousels';
import { FilterChips } from './search/FilterChips';
import { FilterSheet } from './search/FilterSheet';
import { changeFilters, isSearching, NO_FILTERS, type FilterState } from './search/filterState';
import { Results } from './search/Results';

export function DiscoverScreen(): ReactNode {
  const { t } = useTranslation(['discover', 'common']);
  const navigation = useAppNavigation();
  const area = useSearchArea();
  const [chosen, setChosen] = useState(NO_FILTERS);
  const [isFiltering, setIsFiltering] = useState(false);
  const filters = { ...chosen, text: useDebounced(chosen.text?.trim() || undefined) };
  const onChange = (change: Partial<FilterState>): void =>
    setChosen((last) => changeFilters(last, change));
  const onReset = (): void => setChosen(NO_FILTERS);
  const title = t('common:tabs.Discover');

  if (!area)
    return (
      <Screen isTab title={title}>
        <AreaPrompt />
      </Screen>
    );
  return (
    <Screen
      isTab
      scrolls={false}
      title={title}
      actions={<AreaButton radiusKm={filters.radiusKm} />}
    >
      <View className="flex-row items-center gap-2 px-4 pt-1">
        <View className="flex-1">
          <SearchField
            label={t('search.label')}
            placeholder={t('search.placeholder')}
            value={chosen.text ?? ''}
            onChangeText={(text) => onChange({ text })}
            trailing={
              <IconButton
                icon="tune"
                label={t('filters.title')}
                onPress={() => setIsFiltering(true)}
              />
            }
          />
        </View>
        <IconButton
          look="surface"
          icon="heart-outline"
          label={t('saved.title')}
          onPress={() => navigation.navigate('SavedActs')}
        />
      </View>
      <FilterChips filters={filters} onChange={onChange} />
      {isSearching(filters) ? (
        <Results near={area.point} filters={filters} onChange={onChange} onReset={onReset} />
      ) : (
        <Carousels near={area.point} filters={filters} onChange={onChange} />
      )}
      {isFiltering && (
        <FilterSheet
          filters={filters}
          onChange={onChange}
          onReset={onReset}
          onClose={() => setIsFiltering(false)}
        />
      )}
    </Screen>
  );
}
