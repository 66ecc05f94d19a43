import type { City } from '@footlight/domain';
import { keepPreviousData } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  ListGroup,
  ListRow,
  Loaded,
  Notice,
  SearchField,
  Skeleton,
  Text,
  useDebounced,
} from '../../components';
import { useAnswer } from '../../services/core/actions';
import { UNSAVED } from '../../services/core/live';

interface Props {
  autoFocus?: boolean;
  onChoose(city: City): void;
}

export function CitySearch({ autoFocus, onChoose }: Props): ReactNode {
  const { t } = useTranslation('places');
  const [typed, setTyped] = useState('');
  const text = useDebounced(typed.trim(), 200);
  const matches = useAnswer(
    'places',
    'search',
    { text },
    {
      enabled: text !== '',
      staleTime: Infinity,
      placeholderData: keepPreviousData,
      meta: UNSAVED,
    },
  );
  return (
    <View className="gap-3">
      <SearchField
        label={t('search')}
        value={typed}
        onChangeText={setTyped}
        autoFocus={autoFocus}
      />
      {text === '' ? (
        <Text variant="caption">{t('searchHint')}</Text>
      ) : (
        <Loaded
          source={matches}
          skeleton={<Skeleton heights={[180]} />}
          empty={
            <Notice
              icon="map-search-outline"
              title={t('noMatch', { text })}
              text={t('searchHint')}
            />
          }
        >
          {(cities) => (
            <ListGroup>
              {cities.map((city) => (
                <ListRow
                  key={city.id}
                  icon="map-marker-outline"
                  title={city.name}
                  subtitle={city.region}
                  value={city.country}
                  onPress={() => onChoose(city)}
                />
              ))}
            </ListGroup>
          )}
        </Loaded>
      )}
    </View>
  );
}
