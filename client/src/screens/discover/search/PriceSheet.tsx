import { LOOSENED_FILTERS, typedPriceRangeSchema, type ActFilters } from '@footlight/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FormText, Sheet, Text } from '../../../components';
import { useFormat } from '../../../locales/format';
import { useRuntime } from '../../../provider/runtime';
import { useActWords } from '../cards/useActWords';
import type { FilterProps } from './filterState';

export function PriceSheet({
  filters,
  onChange,
  onClose,
}: FilterProps & { onClose(): void }): ReactNode {
  const { t } = useTranslation('discover');
  const { price } = useActWords();
  const { locale } = useFormat();
  const { currency } = useRuntime().settings;
  const typed = (cents?: number): string => (cents === undefined ? '' : price(cents));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(typedPriceRangeSchema(locale, currency)),
    defaultValues: { minCents: typed(filters.minCents), maxCents: typed(filters.maxCents) },
  });
  const apply = ({ minCents, maxCents }: Partial<ActFilters>): void => {
    onChange({ minCents, maxCents });
    onClose();
  };
  const submit = (): void => void handleSubmit(apply)();
  const footer = (
    <View className="flex-row gap-3">
      <Button
        className="flex-1"
        look="quiet"
        label={t('loosen.price')}
        onPress={() => apply(LOOSENED_FILTERS.price)}
      />
      <Button className="flex-1" label={t('filters.show')} onPress={submit} />
    </View>
  );
  return (
    <Sheet isOpen title={t('price.title')} onClose={onClose} footer={footer}>
      <Text tone="muted">{t('price.hint')}</Text>
      <View className="flex-row gap-3">
        {(['minCents', 'maxCents'] as const).map((name) => (
          <View key={name} className="flex-1">
            <FormText
              control={control}
              name={name}
              label={t(`price.${name}`)}
              placeholder={t('price.none')}
              inputMode="decimal"
              onSubmitEditing={submit}
              invalidText={t(
                formState.errors[name]?.type === 'custom'
                  ? 'errors.priceRangeReversed'
                  : 'price.invalid',
              )}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}
