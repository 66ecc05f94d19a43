import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from '../button/IconButton';
import { Icon } from '../text/Icon';
import { useTheme } from '../theme/theme';

interface Props extends TextInputProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
  trailing?: ReactNode;
}

export function SearchField({ label, trailing, ...input }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View className="flex-row items-center rounded-control bg-surface pl-3">
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.muted}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={80}
        className="min-h-12 min-w-0 flex-1 rounded-control px-2.5 font-regular text-[16px] text-ink"
        {...input}
      />
      {input.value !== '' && (
        <IconButton
          icon="close-circle"
          tone="muted"
          label={t('clear')}
          onPress={() => input.onChangeText('')}
        />
      )}
      {trailing}
    </View>
  );
}
