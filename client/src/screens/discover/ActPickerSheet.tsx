import { WIDEST_SEARCH_KM, type ActSummary, type Point } from '@footlight/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  ListGroup,
  ListRow,
  Loaded,
  Notice,
  SearchField,
  Sheet,
  Skeleton,
  useDebounced,
} from '../../components';
import { useActSearch } from '../../services/discover/search';
import { Rating } from './cards/Rating';
import { StartingRate } from './cards/StartingRate';
import { useActWords } from './cards/useActWords';
import { MoreResults } from './search/MoreResults';

interface ChoiceProps {
  near: Point;
  onChoose(act: ActSummary): void;
}

function ActChoices({ near: { lat, lng }, onChoose }: ChoiceProps): ReactNode {
  const { t } = useTranslation('discover');
  const words = useActWords();
  const [typed, setTyped] = useState('');
  const found = useActSearch({
    near: { lat, lng },
    radiusKm: WIDEST_SEARCH_KM,
    text: useDebounced(typed.trim() || undefined),
  });
  return (
    <View className="min-h-[420px] gap-3">
      <SearchField
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        value={typed}
        onChangeText={setTyped}
      />
      <Loaded
        source={found}
        skeleton={<Skeleton heights={[280]} />}
        empty={
          <Notice
            icon="magnify-close"
            title={t('empty.title')}
            text={t('picker.empty', { km: WIDEST_SEARCH_KM })}
          />
        }
      >
        {(acts) => (
          <ListGroup>
            {acts.map((act) => (
              <ListRow
                key={act.id}
                leading={<Avatar name={act.stageName} mediaKey={act.thumbKey} />}
                title={act.stageName}
                subtitle={`${words.kinds(act)} · ${words.place(act)}`}
                trailing={
                  <View className="items-end">
                    <Rating act={act} />
                    <StartingRate act={act} />
                  </View>
                }
                onPress={() => onChoose(act)}
              />
            ))}
          </ListGroup>
        )}
      </Loaded>
      <MoreResults found={found} />
    </View>
  );
}

/** Closes itself after a choice. */
export function ActPickerSheet({
  isOpen,
  onClose,
  near,
  onChoose,
}: ChoiceProps & { isOpen: boolean; onClose(): void }): ReactNode {
  const { t } = useTranslation('discover');
  const choose = (act: ActSummary): void => {
    onClose();
    onChoose(act);
  };
  return (
    <Sheet title={t('picker.title')} isOpen={isOpen} onClose={onClose}>
      <ActChoices near={near} onChoose={choose} />
    </Sheet>
  );
}
