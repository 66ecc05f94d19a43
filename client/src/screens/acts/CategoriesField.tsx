import { ACT_CATEGORIES, ACT_LIMITS, type ActCategory } from '@footlight/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, Field } from '../../components';

interface Props {
  value: ActCategory[];
  isInvalid: boolean;
  onChange(categories: ActCategory[]): void;
}

export function CategoriesField({ value, isInvalid, onChange }: Props): ReactNode {
  const { t } = useTranslation(['acts', 'common']);
  const rule = t('profile.categoriesRule', { limit: ACT_LIMITS.categories });
  return (
    <Field label={t('profile.categories')} hint={rule} error={isInvalid ? rule : undefined}>
      <View className="flex-row flex-wrap gap-x-2">
        {ACT_CATEGORIES.map((category) => {
          const isSelected = value.includes(category);
          return (
            <Chip
              key={category}
              label={t(`common:categories.${category}`)}
              isSelected={isSelected}
              disabled={!isSelected && value.length >= ACT_LIMITS.categories}
              onPress={() =>
                onChange(
                  isSelected ? value.filter((each) => each !== category) : [...value, category],
                )
              }
            />
          );
        })}
      </View>
    </Field>
  );
}
