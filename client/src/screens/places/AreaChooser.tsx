import type { AreaChoice } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorNotice } from '../../components';
import { useWrite } from '../../services/core/actions';
import { askForPosition } from '../../services/places/position';
import { CitySearch } from './CitySearch';

/** The device's position or a city, whichever the person prefers. */
export function AreaChooser({ save }: { save(choice: AreaChoice): Promise<unknown> }): ReactNode {
  const { t } = useTranslation('places');
  const choose = useWrite(
    async (cityId: string | null) => save(cityId ? { cityId } : await askForPosition()),
    { showsOwnError: true },
  );
  return (
    <View className="gap-3">
      <Button
        look="quiet"
        icon="crosshairs-gps"
        label={t(choose.isPending && choose.variables ? 'saving' : 'usePosition')}
        needsNetwork
        isBusy={choose.isPending}
        onPress={() => choose.mutate(null)}
      />
      <ErrorNotice error={choose.error} />
      <CitySearch onChoose={({ id }) => choose.mutate(id)} />
    </View>
  );
}
