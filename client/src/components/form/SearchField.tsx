import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { IconButton } from '../button/IconButton';
import { Icon } from '../text/Icon';
import { MAX_FONT_SCALE } from '../text/Text';
import { useTheme } from '../theme/theme';

interface Props extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  value: string;
  onChangeText(text: string): void;
  trailing?: ReactNode;
}

export function SearchField({ label, trailing, ...input }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center rounded-control border-2 bg-surface pl-2.5 ${isFocused ? 'border-ink' : 'border-surface'}`}
    >
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        autoCorrect={false}
        returnKeyType="search"
        maxLength={80}
        className="min-h-11 min-w-0 flex-1 px-2.5 font-regular text-[16px] text-ink web:outline-none"
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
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
