import { LOOSENED_FILTERS, WIDEST_SEARCH_KM, type ActFilterName } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState } from '../../../components';
import type { FilterProps } from './filterState';

interface Props extends Pick<FilterProps, 'onChange'> {
  loosen: ActFilterName[];
  onReset(): void;
}

export function NoResults({ loosen, onChange, onReset }: Props): ReactNode {
  const { t } = useTranslation('discover');
  const [first] = loosen;
  return (
    <View>
      <EmptyState
        icon="magnify-close"
        title={t('empty.title')}
        body={t(`empty.${first ?? 'several'}`)}
        action={first ? undefined : { label: t('filters.reset'), onPress: onReset }}
      />
      <View className="-mt-4 gap-2 px-10">
        {loosen.map((name) => (
          <Button
            key={name}
            look="quiet"
            label={t(`loosen.${name}`, { km: WIDEST_SEARCH_KM })}
            onPress={() => onChange({ ...LOOSENED_FILTERS[name], listsAll: true })}
          />
        ))}
      </View>
    </View>
  );
}
